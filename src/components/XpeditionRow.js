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
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {xpedition.title}
          </Text>
          {isInProgress && (
            <Text variant="label" color="blue">
              {percent}%
            </Text>
          )}
        </View>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        {isInProgress && <ProgressBar percent={percent} label="Progress" style={styles.bar} />}
      </View>
      {isCompleted && <DoneMark />}
      {!isStarted && <Icon icon={ChevronRight} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  bar: { marginTop: 6 },
});
