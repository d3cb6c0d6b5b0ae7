import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '../../components/Footer';
import { ScrollBody } from '../../components/ScrollBody';

/** The body of one step of a `Screen`: scrolling `children` above the pinned `footer`. */
export function StepLayout({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which `Footer` has already added.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <ScrollBody isAboveBar={Boolean(footer)}>{children}</ScrollBody>
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
