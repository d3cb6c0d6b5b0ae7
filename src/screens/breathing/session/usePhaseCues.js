import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { PHASE_LABELS } from '../../../domain/breathing';
import { useHapticCue } from '../../../hooks/useHapticCue';

/** Announces the phase, and plays its haptic cue, when it starts and when the session resumes. */
export function usePhaseCues({ roundIndex, phaseIndex, kind }, isRunning) {
  const playHapticCue = useHapticCue();

  const playCues = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(PHASE_LABELS[kind]);
    playHapticCue(kind);
  });

  useEffect(() => {
    if (isRunning) playCues();
  }, [isRunning, roundIndex, phaseIndex]);
}
