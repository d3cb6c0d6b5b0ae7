import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const { Light, Medium, Heavy } = ImpactFeedbackStyle;
const PULSE_INTERVAL_MS = 160;

async function playPulses([firstStyle, ...remainingStyles]) {
  await impactAsync(firstStyle);
  for (const style of remainingStyles) {
    await new Promise((resolve) => setTimeout(resolve, PULSE_INTERVAL_MS));
    await impactAsync(style);
  }
}

// The breathing cues differ in pulse count, because many Android motors have a single amplitude.
const PLAYER_BY_CUE = {
  inhale: () => playPulses([Light, Heavy]),
  hold: () => playPulses([Medium]),
  exhale: () => playPulses([Heavy, Medium, Light]),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHapticsService() {
  return {
    /** Never rejects: a failed vibration must not interrupt the action that it accompanies. */
    play: (cue) => PLAYER_BY_CUE[cue]().catch(() => {}),
  };
}
