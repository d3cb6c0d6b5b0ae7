import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, FLOATING_SHADOW, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
// Clears the tab bar, a pinned footer and the floating button.
const BOTTOM_OFFSET = 88;
const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);

const ToastContext = createContext(null);

function Toast({ message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FADE_IN}
      style={[
        styles.toast,
        { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.toast },
      ]}
    >
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <LinkButton label={actionLabel} color="toastAction" onPress={onAction} />
      ) : null}
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.actionLabel ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onAction={runAction} />}
    </ToastContext>
  );
}

/** Returns `showToast({ message, actionLabel, onAction })`. `message` must hold no user text. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 18,
    borderRadius: SPACING.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
});
