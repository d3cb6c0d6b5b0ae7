import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Overlay } from './Overlay';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['92%'];

// The library's handle and background are screen-reader stops that have no action.
function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

function SheetBackground({ style }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, colorStyle]} />;
}

/**
 * A bottom sheet, open while mounted. It is as tall as `children`, which scroll below `title` and
 * `action`. With `renderList(listProps)` it is nearly full height and shows the returned
 * `BottomSheetFlatList` instead.
 */
export function Sheet({ title, action, onClose, renderList, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const contentContainerStyle = [styles.content, { paddingBottom: insets.bottom + SPACING.gutter }];
  const heading = (
    <View style={styles.heading}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!renderList}
        snapPoints={renderList ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.gap}
        // With Reduce Motion the library can leave the sheet off screen. The sheet starts in
        // position instead, and fades in with the overlay.
        animateOnMount={!isMotionReduced}
        overrideReduceMotion={ReduceMotion.Never}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        {renderList ? (
          <>
            <View style={styles.pinnedHeading}>{heading}</View>
            {renderList({ contentContainerStyle })}
          </>
        ) : (
          <BottomSheetScrollView contentContainerStyle={contentContainerStyle}>
            {heading}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // The border separates the sheet from the scrim in the dark theme.
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: 2,
    opacity: 0.5,
  },
  heading: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: SPACING.gap,
  },
  pinnedHeading: { paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
  title: { flexShrink: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: 4 },
});
