import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { GroupRow } from '../../components/RowGroup';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;
const TIMING = { duration: ANIMATION_DURATION_MS };

function Toggle({ isOn, isDisabled }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, TIMING) }],
  }));
  const backgroundColor = isOn ? colors.primary : colors.outline;
  return (
    <View style={[styles.track, { backgroundColor }, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
    </View>
  );
}

/**
 * A `GroupRow` that is one switch, for touch and for screen readers. Disabling it dims only the
 * toggle, because `caption` then gives the reason.
 */
export function SwitchRow({ label, caption, value, onValueChange, isDisabled = false, ...props }) {
  return (
    <GroupRow
      accessible
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-disabled={isDisabled}
      accessibilityHint={caption}
      label={label}
      caption={caption}
      trailing={<Toggle isOn={value} isDisabled={isDisabled} />}
      onPress={isDisabled ? undefined : () => onValueChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.full },
  disabled: { opacity: 0.35 },
});
