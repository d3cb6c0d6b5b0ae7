import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useServices } from '../../../hooks/useServices';
import { createSessionTimer } from '../../../stores/createSessionTimer';

/**
 * Starts a `createSessionTimer` with the arguments of the first render. It pauses when the app or
 * the screen loses focus, and keeps the screen awake while it runs.
 */
export function useSessionTimer(totalSec, onEnd) {
  const navigation = useNavigation();
  const { keepAwake } = useServices();
  const [timer] = useState(() => createSessionTimer(totalSec, onEnd));
  const { status, elapsedSec } = useStore(timer);
  const isRunning = status === 'running';

  useEffect(() => {
    timer.resume();
    return timer.pause;
  }, [timer]);

  useEffect(() => navigation.addListener('blur', timer.pause), [navigation, timer]);

  useAppStateChange((appState) => {
    if (appState !== 'active') timer.pause();
  });

  useEffect(() => {
    if (!isRunning) return undefined;
    keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [isRunning, keepAwake]);

  return { timer, isRunning, elapsedSec };
}
