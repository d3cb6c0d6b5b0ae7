import { createContext, useContext } from 'react';

export const RestrictedContext = createContext(false);

/** True inside a `RestrictedNavigator`, where a screen must show and open nothing personal. */
export function useIsRestricted() {
  return useContext(RestrictedContext);
}
