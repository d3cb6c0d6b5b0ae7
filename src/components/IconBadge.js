import { StyleSheet, View } from 'react-native';

import { RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

/** An icon in a tinted rounded square. `accent` is one of the theme's accents. */
export function IconBadge({ icon, accent = 'blue', size = 44 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${accent}Tint`];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={size / 2} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.badge },
});
