import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, SPACING } from '../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { Button } from './Button';

/** The bottom padding that keeps a list's last row clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 66;

// Fixes the button's height, which `FLOATING_BUTTON_CLEARANCE` and the toast's offset assume.
const LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
};

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  return (
    <Button
      labelProps={LABEL_PROPS}
      style={[styles.button, { bottom: insets.bottom + SPACING.card }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    maxWidth: '88%',
    boxShadow: FLOATING_SHADOW,
  },
});
