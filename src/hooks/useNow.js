import { useEffect, useState } from 'react';

import { formatDay } from '../domain/dates';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns `format(epochMs)` for the current time, checked each minute and on app state changes. */
export function useNow(format) {
  const { clock } = useServices();
  const [value, setValue] = useState(() => format(clock.now()));

  useAppStateChange(() => setValue(format(clock.now())));
  useEffect(() => {
    const timer = setInterval(() => setValue(format(clock.now())), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, format]);

  return value;
}

/** Returns the current local day as `YYYY-MM-DD`. */
export function useToday() {
  return useNow(formatDay);
}
