import { useIsFocused } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { HelpButton } from '../../components/HelpButton';
import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/ThemeProvider';
import { LakeBackground } from './LakeBackground';

const ILLUSTRATION_HEIGHT_RATIO = 0.19;

function getMessage(unlockResult, hasUnreadableSettings) {
  if (unlockResult === 'unavailable') {
    return 'This phone no longer has a passcode, so Tarn can’t lock. Everything is still here. Set a passcode, then turn the lock back on in Settings.';
  }
  if (unlockResult === 'failed') {
    return 'Your phone couldn’t confirm it’s you. Try again, or use your passcode.';
  }
  return hasUnreadableSettings
    ? 'Your settings couldn’t be read, so Tarn has locked itself to be safe.'
    : 'Your words are safe here.';
}

function exitApp() {
  BackHandler.exitApp();
  return true;
}

export function LockScreen() {
  const { lock, settings } = useStores();
  const { isAuthenticating, shouldPrompt, unlockResult } = useStore(lock);
  const hasUnreadableSettings = useStore(settings, ({ problem }) => problem !== null);
  const { isDark } = useTheme();
  const { height } = useWindowDimensions();
  const isAppActive = useIsAppActive();
  // False under Crisis Help, which no prompt may interrupt.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (shouldPrompt && isAppActive && isFocused) lock.unlock();
  }, [isAppActive, isFocused, lock, shouldPrompt]);

  // Keeps Back from the hidden navigator. The newest listener runs first, so this one is added
  // again after each prompt, in case a hidden screen has opened a dialog meanwhile.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, [isAuthenticating, isFocused]);

  const isUnavailable = unlockResult === 'unavailable';
  const action = isUnavailable
    ? { label: 'Continue', onPress: lock.continueWithoutLock }
    : { label: 'Unlock', icon: LockOpen, onPress: lock.unlock };
  const header = (
    <TopBar>
      <HelpButton variant="pill" />
    </TopBar>
  );
  return (
    <LakeBackground header={header}>
      <SpotIllustration name="lock" size={Math.round(height * ILLUSTRATION_HEIGHT_RATIO)} />
      <Text role="heading" variant="display" color="onHeader" align="center" style={styles.title}>
        {isUnavailable ? 'The lock is off' : 'Tarn is locked'}
      </Text>
      <Text aria-live="polite" color="onHeader" align="center" style={styles.message}>
        {getMessage(unlockResult, hasUnreadableSettings)}
      </Text>
      <Button variant={isDark ? 'primary' : 'surface'} style={styles.button} {...action} />
    </LakeBackground>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', marginTop: 8 },
  message: { width: '100%', maxWidth: 320, marginTop: -4 },
  button: { width: '100%', maxWidth: 280, marginTop: 12 },
});
