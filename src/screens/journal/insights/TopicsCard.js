import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HorizontalGradient } from '../../../components/HorizontalGradient';
import { TopicThumbnail } from '../../../components/illustrations/TopicThumbnail';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/formatting';
import { TOPIC_LABELS } from '../../../domain/topics';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

/** `topics` is an array of `{ topic, entryCount }`, most used first. */
export function TopicsCard({ topics }) {
  const { colors } = useTheme();
  const maxEntryCount = topics[0].entryCount;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        What you’ve written about
      </Text>
      {topics.map(({ topic, entryCount }) => (
        <View key={topic} accessible style={styles.row}>
          <TopicThumbnail topic={topic} size={44} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <Text variant="control">{TOPIC_LABELS[topic]}</Text>
              <Text variant="caption" color="textSecondary">
                {formatCount(entryCount, 'entry', 'entries')}
              </Text>
            </View>
            <HorizontalGradient
              colors={colors.progressGradient}
              style={[styles.bar, { width: `${(100 * entryCount) / maxEntryCount}%` }]}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});
