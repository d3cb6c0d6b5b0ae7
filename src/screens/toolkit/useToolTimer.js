import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../hooks/useServices';
import { createTimer } from '../../stores/createTimer';

/**
 * Returns a timer on the wall clock, so that time in the background counts, with its state. It
 * keeps the screen awake while it is running and visible.
 */
export function useToolTimer(totalSec) {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [timer] = useState(() => createTimer({ totalSec, getNowMs: clock.now }));
  const { status, elapsedSec } = useStore(timer);

  useEffect(() => timer.reset, [timer]);
  useAppStateChange(timer.tick);
  useKeepAwake(status === 'running' && isFocused && !isLocked);

  return { timer, status, elapsedSec };
}
