import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TopicBanner } from '../../components/TopicBanner';
import { formatXpeditionCaption } from '../../domain/xpeditions';
import { SPACING } from '../../theme/layout';

export function XpeditionCard({ xpedition, onPress }) {
  const { title, topic, summary } = xpedition;
  const caption = formatXpeditionCaption(xpedition);
  return (
    <Card aria-label={`${title}, ${caption}, ${summary}`} onPress={onPress} style={styles.card}>
      <TopicBanner topic={topic}>
        <Text variant="captionStrong" color="onHeader">
          {caption}
        </Text>
        <Text variant="title" color="onHeader">
          {title}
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
