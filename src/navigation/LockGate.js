import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsLocked } from '../hooks/useIsLocked';
import { LockScreen } from '../screens/lock/LockScreen';
import { RestrictedNavigator } from './RestrictedNavigator';

/**
 * Shows the lock screen instead of `children` while the app is locked. `children` mount at the
 * first unlock and then stay mounted, so that a draft or a running restore survives locking.
 */
export function LockGate({ children }) {
  const isLocked = useIsLocked();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <RestrictedNavigator name="Lock" component={LockScreen} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard native state, such as scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
