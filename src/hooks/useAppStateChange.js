import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `listener` with 'active', 'inactive' or 'background' on each change. */
export function useAppStateChange(listener) {
  const { appState } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(() => appState.subscribe((state) => handleChange(state)), [appState]);
}
