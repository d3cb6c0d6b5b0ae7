import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** False in the background, and on iOS also in the app switcher and under a system prompt. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.getCurrent) === 'active';
}
