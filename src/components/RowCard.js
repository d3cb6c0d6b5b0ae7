import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/layout';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A pressable card with a badge, a title, a caption and `trailing` (a chevron by default). */
export function RowCard({ icon, accent, title, caption, trailing, style, ...props }) {
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      style={[styles.row, style]}
      {...props}
    >
      <IconBadge icon={icon} accent={accent} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing ?? <Icon icon={ChevronRight} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: 14 },
  texts: { flex: 1, gap: 2 },
});
