import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../theme/layout';

/**
 * A scrolling row that extends over its parent's gutters to the screen edges. Gesture Handler's
 * ScrollView is required for the row to scroll inside a bottom sheet on Android.
 */
export function HorizontalList({ gap = 8, ...props }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={[styles.content, { gap }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
