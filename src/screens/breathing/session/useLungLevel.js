import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getKeyframes, getRoundSec } from '../../../domain/breathing';

/** Returns a shared value from 0 (empty) to 1 (full) that follows `timer` on the UI thread. */
export function useLungLevel({ pattern, totalSec, timer, isRunning }) {
  const elapsedSec = useSharedValue(0);
  const roundSec = getRoundSec(pattern);
  const { timesSec, levels } = getKeyframes(pattern);

  useEffect(() => {
    if (!isRunning) return undefined;
    const startMs = timer.getElapsedMs();
    elapsedSec.set(startMs / 1000);
    elapsedSec.set(
      withTiming(totalSec, {
        duration: totalSec * 1000 - startMs,
        easing: Easing.linear,
        // By default Reanimated jumps to the end value when Reduce Motion is on.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(elapsedSec);
  }, [elapsedSec, isRunning, timer, totalSec]);

  return useDerivedValue(() => {
    const linearLevel = interpolate(elapsedSec.get() % roundSec, timesSec, levels);
    return (1 - Math.cos(linearLevel * Math.PI)) / 2;
  });
}
