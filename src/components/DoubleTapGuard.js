import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Blocks touches on `children` for `DOUBLE_TAP_INTERVAL_MS` after mounting and after each change
 * of `stepIndex`, so that a double tap cannot press the button that replaces the pressed one.
 */
export function DoubleTapGuard({ stepIndex = 0, style, children }) {
  const [enabledStepIndex, setEnabledStepIndex] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledStepIndex(stepIndex), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [stepIndex]);

  return (
    <View collapsable={false} style={[style, enabledStepIndex !== stepIndex && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
