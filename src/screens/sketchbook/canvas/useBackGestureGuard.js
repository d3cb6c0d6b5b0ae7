import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Returns `setIgnoresNextBack(boolean)`. Android cancels a touch that starts in its back gesture
 * area, whose width is a system setting, and sends Back when the finger lifts.
 */
export function useBackGestureGuard() {
  const [ignoresNextBack, setIgnoresNextBack] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android' || !ignoresNextBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIgnoresNextBack(false);
      return true;
    });
    return () => subscription.remove();
  }, [ignoresNextBack]);

  return setIgnoresNextBack;
}
