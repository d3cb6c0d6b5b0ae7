import { createContext, useContext } from 'react';

export const RestartContext = createContext(null);

/** Returns `restartApp()`, which discards every store and screen and starts as at launch. */
export function useRestartApp() {
  return useContext(RestartContext);
}
