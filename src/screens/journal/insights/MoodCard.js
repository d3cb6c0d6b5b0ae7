import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { MoodFace } from '../../../components/illustrations/MoodFace';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/formatting';
import { getMoodLabel } from '../../../domain/moods';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { MoodChart } from './MoodChart';

const MIN_MOOD_DAY_COUNT = 3;

function MoodCount({ mood, dayCount }) {
  const days = formatCount(dayCount, 'day');
  return (
    <View accessible role="img" aria-label={`${getMoodLabel(mood)}: ${days}`} style={styles.count}>
      <MoodFace mood={mood} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.countLabel}
      >
        {getMoodLabel(mood)}
      </Text>
      <Text
        variant="tileCaption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {days}
      </Text>
    </View>
  );
}

/** `insights` is the result of `computeInsights`; `unit` is the period of one chart point. */
export function MoodCard({ insights, unit }) {
  const { colors } = useTheme();
  if (insights.moodDayCount < MIN_MOOD_DAY_COUNT) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="insights"
          title="Your moods will show here"
          message="Add a mood to your entries on three different days and a picture starts to form. There’s no rush."
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="heading">
          How you’ve felt
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
        >{`Each dot is a ${unit}. Ups and downs both belong.`}</Text>
      </View>
      <MoodChart points={insights.moodPoints} unit={unit} />
      <View style={[styles.counts, { borderColor: colors.border }]}>
        {insights.moodCounts.map(({ mood, dayCount }) => (
          <MoodCount key={mood} mood={mood} dayCount={dayCount} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  counts: { flexDirection: 'row', paddingTop: 14, borderTopWidth: 1 },
  count: { flex: 1, alignItems: 'center' },
  countLabel: { marginTop: 4 },
});
