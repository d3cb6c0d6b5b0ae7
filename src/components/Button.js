import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'blueTint', foreground: 'blue' },
  surface: { background: 'surface', foreground: 'blue' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  text: { foreground: 'blue' },
};

/** A pill button, 54 high, or 44 with `isCompact`. `variant` is a key of `VARIANT_COLORS`. */
export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  icon,
  trailingIcon,
  labelProps,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        color={foreground}
        align="center"
        style={styles.label}
        {...labelProps}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADII.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  label: { flexShrink: 1 },
});
