import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { FLOATING_SHADOW, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const BURST_DURATION_MS = 250;
const STARS = [
  { x: -84, y: -26, size: 20 },
  { x: -62, y: 42, size: 12 },
  { x: -46, y: -62, size: 11 },
  { x: 58, y: -56, size: 16 },
  { x: 86, y: 8, size: 22 },
  { x: 64, y: 50, size: 10 },
];

function BurstStar({ x, y, size, progress }) {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: x * progress.get() }, { translateY: y * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.star, animatedStyle]}>
      <Icon icon={Star} size={size} color="star" fill="star" />
    </Animated.View>
  );
}

/** The end of a guided journal, a breathing session or an Xpedition; `children` follow the text. */
export function Completion({ icon, accent = 'primary', title, message, children }) {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: BURST_DURATION_MS }));
  }, [progress]);

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.burst, isShortWindow && styles.smallBurst]}>
        {STARS.map((star) => (
          <BurstStar key={star.x} {...star} progress={progress} />
        ))}
        <View style={[styles.badge, { backgroundColor: colors[accent] }]}>
          <Icon icon={icon} size={44} color="onPrimary" />
        </View>
      </View>
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap },
  burst: { height: 140, alignItems: 'center', justifyContent: 'center' },
  smallBurst: { height: 88, transform: [{ scale: 0.7 }] },
  star: { position: 'absolute' },
  badge: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    boxShadow: FLOATING_SHADOW,
    transform: [{ rotate: '-8deg' }],
  },
  message: { marginTop: -4, marginBottom: 8 },
});
