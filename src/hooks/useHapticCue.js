import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Returns `playCue(cue)`, which does nothing while the haptics setting is off. */
export function useHapticCue() {
  const { haptics } = useServices();
  const [isEnabled] = useSetting('haptics');
  return function playCue(cue) {
    if (isEnabled) haptics.play(cue);
  };
}
