import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/layout';

/** Pins `children` to the bottom of a screen, clear of the home bar. */
export function Footer({ isRow = false, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.footer, isRow && styles.row, { paddingBottom: insets.bottom + SPACING.gap }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 6, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
});
