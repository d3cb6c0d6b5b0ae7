import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { HorizontalGradient } from './HorizontalGradient';

/** `percent` is an integer from 0 to 100. */
export function ProgressBar({ percent, label, style }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }, style]}
    >
      <HorizontalGradient
        colors={colors.progressGradient}
        style={[styles.fill, { width: `${percent}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: 8, borderRadius: 4 },
});
