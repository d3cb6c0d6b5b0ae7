import { Portal, PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ANIMATION_DURATION_MS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';

const HOST_NAME = 'overlay';
const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS).reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.duration(ANIMATION_DURATION_MS).reduceMotion(ReduceMotion.Never);

const OverlayCountContext = createContext(null);

/**
 * Draws overlays above `children`, and hides `children` from screen readers while one is open.
 * Overlays are ordinary views, not native modals, so that the lock and the app-switcher cover
 * hide them too.
 */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        <PortalHost name={HOST_NAME} />
      </PortalProvider>
    </OverlayCountContext>
  );
}

/**
 * A scrim with `children` above it, open while mounted. The children render in the provider, so
 * they cannot use the screen's navigation context. Screen readers announce `label` on opening.
 */
export function Overlay({ label, onClose, children }) {
  const { colors } = useTheme();
  const setOverlayCount = useContext(OverlayCountContext);
  const overlayId = useId();
  useAnnouncement(label);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal hostName={HOST_NAME}>
      <Animated.View
        // `PortalHost` adds no keys, so an overlay would take over the state of one that closed.
        key={overlayId}
        entering={FADE_IN}
        exiting={FADE_OUT}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
