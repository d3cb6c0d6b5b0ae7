import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An inline text action with no padding, so that it aligns with the text around it. */
export function LinkButton({ label, icon, color = 'blue', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.link, style]} {...props}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
