import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Feather from 'lucide-react-native/icons/feather';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconBadge } from '../../../components/IconBadge';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../domain/formatting';
import { countEntryWords } from '../../../domain/journalInsights';
import { useSlicedScan } from '../../../hooks/useSlicedScan';
import { SPACING } from '../../../theme/layout';

/** `count` is null while it is being computed. */
function TotalCard({ icon, accent, count, caption }) {
  const value = count === null ? '…' : formatNumber(count);
  return (
    <Card
      accessible
      role="img"
      aria-label={`${value} ${caption}`}
      aria-busy={count === null}
      style={styles.card}
    >
      <IconBadge icon={icon} accent={accent} size={36} />
      <View>
        <Text variant="title">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

export function WritingTotals({ entries, dayCount }) {
  const { values: wordCounts, isComplete } = useSlicedScan(entries, countEntryWords);
  const wordCount = isComplete ? wordCounts.reduce((sum, count) => sum + count, 0) : null;
  return (
    <View style={styles.totals}>
      <TotalCard
        icon={CalendarDays}
        accent="teal"
        count={dayCount}
        caption={dayCount === 1 ? 'day written' : 'days written'}
      />
      <TotalCard
        icon={Feather}
        accent="violet"
        count={wordCount}
        caption={wordCount === 1 ? 'word' : 'words'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  card: {
    minWidth: '46%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
});
