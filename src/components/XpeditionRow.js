import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/layout';
import { Card } from './Card';
import { DoneMark } from './DoneMark';
import { Icon } from './Icon';
import { TopicThumbnail } from './illustrations/TopicThumbnail';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** `progress` is the result of `summarizeProgress`; `caption` is optional. */
export function XpeditionRow({ xpedition, progress, caption, onPress }) {
  const { percent, isStarted, isCompleted } = progress;
  const isInProgress = isStarted && !isCompleted;
  const labelParts = [
    xpedition.title,
    caption,
    isInProgress && `${percent}% complete`,
    isCompleted && 'Completed',
  ];
  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <TopicThumbnail topic={xpedition.topic} size={44} />
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="label">{xpedition.title}</Text>
            {caption ? (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            ) : null}
          </View>
          {isInProgress && <Text variant="label" color="blue">{`${percent}%`}</Text>}
        </View>
        {isInProgress && <ProgressBar percent={percent} label="Progress" />}
      </View>
      {isCompleted && <DoneMark />}
      {!isStarted && <Icon icon={ChevronRight} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  texts: { flex: 1, gap: 2 },
  content: { flex: 1, gap: 8 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
});
