import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { BackButton } from './BackButton';
import { HelpButton } from './HelpButton';
import { TopBar } from './TopBar';

/**
 * A focused screen on the pale gradient, which shrinks to stay above the keyboard. The top bar has
 * `leading` (a back button by default), `center`, Crisis Help and `actions`.
 */
export function ExerciseScreen({ leading, isClose, center, actions, children }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={colors.exerciseGradient} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which `Footer` has already added.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <TopBar statusBarStyle={isDark ? 'light' : 'dark'}>
          {leading ?? <BackButton variant="surface" isClose={isClose} />}
          <View style={styles.center}>{center}</View>
          <HelpButton variant="surface" />
          {actions}
        </TopBar>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  center: { flex: 1, alignItems: 'center' },
});
