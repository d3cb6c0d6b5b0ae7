import { StyleSheet, View } from 'react-native';

import { PAPER_COLOR } from '../../domain/sketch';
import { useTheme } from '../../theme/ThemeProvider';

/** The page behind `children`. The dark theme dims paper and ink together, on screen only. */
export function Paper({ style, children, ...props }) {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.paper, style]} {...props}>
      {children}
      {isDark && (
        <View
          style={[StyleSheet.absoluteFill, styles.dimmer, { backgroundColor: colors.orangeTint }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', backgroundColor: PAPER_COLOR },
  dimmer: { opacity: 0.13, pointerEvents: 'none' },
});
