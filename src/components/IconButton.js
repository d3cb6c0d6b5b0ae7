import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  header: { background: 'headerControl', foreground: 'onHeader' },
  surface: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { foreground: 'textSecondary' },
};

/** A round 44-point button. `label` is its accessibility label. */
export function IconButton({ icon, label, variant = 'plain', color, fill, style, ...props }) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...props}
    >
      <Icon icon={icon} size={22} color={color ?? foreground} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
