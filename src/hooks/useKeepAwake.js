import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while `isActive`. The service has one lock, so callers must not overlap. */
export function useKeepAwake(isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [isActive, keepAwake]);
}
