import { useStore } from 'zustand';

import { isLockOn } from '../stores/lockStore';
import { useStores } from './useStores';

/** True while the lock screen hides the app. */
export function useIsLocked() {
  const { lock, settings } = useStores();
  const isOn = useStore(settings, isLockOn);
  const isAuthenticated = useStore(lock, (state) => state.isAuthenticated);
  return isOn && !isAuthenticated;
}
