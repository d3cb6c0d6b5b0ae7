import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A translucent labelled button for a header. */
export function HeaderPill({ label, icon, trailingIcon, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.pill, { backgroundColor: colors.headerControl }]}
      {...props}
    >
      {icon && <Icon icon={icon} size={18} color="onHeader" />}
      <Text
        variant="control"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color="onHeader" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
