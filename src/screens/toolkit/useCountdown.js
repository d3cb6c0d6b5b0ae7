import { useEffect, useState } from 'react';

import {
  advanceCountdown,
  createCountdown,
  pauseCountdown,
  startCountdown,
} from '../../domain/countdown';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';

const TICK_INTERVAL_MS = 250;

/**
 * A countdown that follows the clock, so time in the background counts. `status` is 'idle',
 * 'running', 'paused' or 'finished'.
 */
export function useCountdown(durationSec) {
  const { clock } = useServices();
  const [countdown, setCountdown] = useState(() => createCountdown(durationSec));
  const { remainingMs, lastTickMs } = countdown;
  const isRunning = lastTickMs !== null;

  useAppStateChange(() => setCountdown(advanceCountdown(countdown, clock.now())));
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      const nowMs = clock.now();
      setCountdown((current) => advanceCountdown(current, nowMs));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function getStatus() {
    if (isRunning) return 'running';
    if (remainingMs === 0) return 'finished';
    return remainingMs < durationSec * 1000 ? 'paused' : 'idle';
  }

  return {
    status: getStatus(),
    remainingSec: Math.ceil(remainingMs / 1000),
    start: () => setCountdown(startCountdown(countdown, clock.now())),
    pause: () => setCountdown(pauseCountdown(countdown, clock.now())),
    reset: () => setCountdown(createCountdown(durationSec)),
  };
}
