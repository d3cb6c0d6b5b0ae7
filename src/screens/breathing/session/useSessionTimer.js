import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { createTimer } from '../../../stores/createTimer';

/**
 * Starts a timer on the monotonic clock, with the arguments of the first render. It pauses when the
 * app or the screen loses focus, and keeps the screen awake while it runs.
 */
export function useSessionTimer(totalSec, onEnd) {
  const navigation = useNavigation();
  const [timer] = useState(() =>
    createTimer({ totalSec, getNowMs: () => performance.now(), onEnd }),
  );
  const { status, elapsedSec } = useStore(timer);
  const isRunning = status === 'running';

  useEffect(() => {
    timer.start();
    return timer.reset;
  }, [timer]);

  useEffect(() => navigation.addListener('blur', timer.pause), [navigation, timer]);

  useAppStateChange((appState) => {
    if (appState !== 'active') timer.pause();
  });

  useKeepAwake(isRunning);

  return { timer, isRunning, elapsedSec };
}
