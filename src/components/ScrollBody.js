import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/layout';

/**
 * Returns the content style of a screen's scroll view or list. `isAboveBar` is true above the tab
 * bar or a `Footer`, which already cover the bottom inset.
 */
export function useBodyStyle({ isAboveBar = false, extraBottomPadding = 0 } = {}) {
  const insets = useSafeAreaInsets();
  const bottomInset = isAboveBar ? 0 : insets.bottom;
  return [styles.content, { paddingBottom: bottomInset + SPACING.gutter + extraBottomPadding }];
}

/** The scrolling body of a screen, with gutters and the standard gap between children. */
export function ScrollBody({ isAboveBar, contentContainerStyle, ...props }) {
  const bodyStyle = useBodyStyle({ isAboveBar });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyle, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.card,
  },
});
