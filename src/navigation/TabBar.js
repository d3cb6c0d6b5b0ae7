import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { HorizontalGradient } from '../components/HorizontalGradient';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { ANIMATION_DURATION_MS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { TABS } from './tabs';

const TIMING = { duration: ANIMATION_DURATION_MS };
const PRESSED_SCALE = 0.92;

function TabButton({ label, icon, isSelected, onPress }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = isSelected ? 'blue' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, TIMING))}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      style={styles.tab}
    >
      <Animated.View style={[styles.tabContent, animatedStyle]}>
        <Icon icon={icon} size={24} color={color} />
        <Text variant="tileCaption" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const selectedIndex = state.index;
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * tabWidthPercent}%`, TIMING),
  }));

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="tablist" style={[styles.bar, colorStyle, { paddingBottom: insets.bottom }]}>
      <Animated.View style={[styles.track, { width: `${tabWidthPercent}%` }, indicatorStyle]}>
        <HorizontalGradient colors={colors.progressGradient} style={styles.indicator} />
      </Animated.View>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === selectedIndex}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  track: { position: 'absolute', top: 0, alignItems: 'center' },
  indicator: { width: 36, height: 4, borderBottomLeftRadius: 3, borderBottomRightRadius: 3 },
  tab: { flex: 1, paddingTop: 11, paddingBottom: 5 },
  tabContent: { alignItems: 'center', gap: 2 },
});
