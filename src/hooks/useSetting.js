import { useStore } from 'zustand';

import { useStores } from './useStores';

/** Returns `[value, setValue]` for the setting `name`. */
export function useSetting(name) {
  const { settings } = useStores();
  const value = useStore(settings, (state) => state.value[name]);
  return [value, (nextValue) => settings.change({ [name]: nextValue })];
}
