import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { TopicThumbnail } from '../../components/illustrations/TopicThumbnail';
import { Text } from '../../components/Text';
import { TOPIC_LABELS } from '../../domain/topics';
import { SPACING } from '../../theme/layout';

const TOPIC_DESCRIPTIONS = {
  anxiety: 'Worry and “what ifs” may be taking up a lot of room.',
  fear: 'Something scary may be getting between you and what you want.',
  happiness: 'You might be ready for more of what makes a day good.',
  sadness: 'Things may have felt heavy or low lately.',
  anger: 'Something may feel unfair, and hard to let go of.',
  relationships: 'The people in your life seem to be on your mind.',
  trauma: 'Something from the past may still be with you. You set the pace.',
  bestSelf: 'You might be working out who you are and what matters to you.',
};

export function TopicSummary({ topics }) {
  return (
    <Card style={styles.card}>
      {topics.map((topic) => (
        <View key={topic} style={styles.row}>
          <TopicThumbnail topic={topic} />
          <View style={styles.texts}>
            <Text variant="label">{TOPIC_LABELS[topic]}</Text>
            <Text variant="caption" color="textSecondary">
              {TOPIC_DESCRIPTIONS[topic]}
            </Text>
          </View>
        </View>
      ))}
      <Text>
        {topics.length > 0
          ? 'This is a place to start, not a diagnosis.'
          : 'Maybe things are okay, or maybe the questions missed it. Either way, here are two gentle places to start.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
});
