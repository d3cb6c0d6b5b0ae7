import { useEffect } from 'react';

import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Loads the value store `store` and returns its state, updated while the screen is focused. */
export function useLoadedStore(store) {
  useEffect(() => {
    store.load();
  }, [store]);
  return useStoreWhileFocused(store);
}
