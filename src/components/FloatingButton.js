import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, SPACING } from '../theme/layout';
import { Button } from './Button';

/** The bottom padding that keeps a list's last row clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 66;

export function FloatingButton(props) {
  const insets = useSafeAreaInsets();
  return <Button style={[styles.button, { bottom: insets.bottom + SPACING.card }]} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.gutter,
    maxWidth: '88%',
    boxShadow: FLOATING_SHADOW,
  },
});
