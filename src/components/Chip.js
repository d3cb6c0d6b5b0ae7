import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A pill. With `isSelected` it is a choice, with the radio role unless `role` is 'checkbox';
 * without, it is a button.
 */
export function Chip({ label, isSelected, leading, style, ...props }) {
  const { colors } = useTheme();
  const choiceProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, colorStyle, style]}
      {...choiceProps}
      {...props}
    >
      {leading}
      <Text
        variant="control"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
