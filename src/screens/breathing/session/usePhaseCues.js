import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PHASE_LABELS } from '../../../domain/breathing';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';

/** Announces the phase, and plays its haptic cue, when it starts and when the session resumes. */
export function usePhaseCues({ roundIndex, phaseIndex, kind }, isRunning) {
  const { haptics } = useServices();
  const [hasHaptics] = useSetting('haptics');

  const playCues = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(PHASE_LABELS[kind]);
    if (hasHaptics) haptics.play(kind);
  });

  useEffect(() => {
    if (isRunning) playCues();
  }, [isRunning, roundIndex, phaseIndex]);
}
