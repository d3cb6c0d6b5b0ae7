import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { BubbleFrame } from './Bubble';

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_DURATION_MS = 480;

function Dot({ delayMs }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);

  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, animatedStyle]} />
  );
}

export function TypingIndicator() {
  return (
    <BubbleFrame
      accessible
      author="bot"
      role="progressbar"
      aria-label="Tarn is typing"
      style={styles.indicator}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  indicator: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginTop: SPACING.gap,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
