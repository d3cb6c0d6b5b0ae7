import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { TopicBanner } from './TopicBanner';
import { XpeditionRow } from './XpeditionRow';
import { formatXpeditionCaption } from '../domain/xpeditions';
import { SPACING } from '../theme/layout';

/** The artwork and summary of an Xpedition, or a row with its progress once it has started. */
export function XpeditionCard({ xpedition, progress, onPress }) {
  const { title, topic, summary } = xpedition;
  const caption = formatXpeditionCaption(xpedition);
  if (progress.isStarted) {
    return (
      <XpeditionRow xpedition={xpedition} progress={progress} caption={caption} onPress={onPress} />
    );
  }
  return (
    <Card aria-label={`${title}, ${caption}, ${summary}`} onPress={onPress} style={styles.card}>
      <TopicBanner topic={topic}>
        <Text variant="title" color="onHeader">
          {title}
        </Text>
        <Text variant="captionStrong" color="onHeader">
          {caption}
        </Text>
      </TopicBanner>
      <View style={styles.body}>
        <Text color="textSecondary" style={styles.summary}>
          {summary}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: SPACING.card },
  summary: { flex: 1 },
});
