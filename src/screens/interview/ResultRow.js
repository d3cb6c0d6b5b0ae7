import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { TopicThumbnail } from '../../components/illustrations/TopicThumbnail';
import { Text } from '../../components/Text';
import { formatDay, formatLongDay } from '../../domain/dates';
import { formatResultTitle, getRecommendedXpedition } from '../../domain/interview';
import { SPACING } from '../../theme/layout';

export function ResultRow({ result, today, onPress }) {
  const title = formatResultTitle(result);
  const date = formatLongDay(formatDay(result.createdAt), today);
  return (
    <Card aria-label={`${title}, ${date}`} onPress={onPress} style={styles.row}>
      <TopicThumbnail topic={getRecommendedXpedition(result).topic} size={48} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
