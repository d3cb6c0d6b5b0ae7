import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

/** Returns the result of `createStores`. Subscribe to one store with zustand's `useStore`. */
export function useStores() {
  return useContext(StoresContext);
}
