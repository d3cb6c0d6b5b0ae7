const FRAME_INTERVAL_MS = 16;

let isFrameRunning = false;

/**
 * Replaces the `requestAnimationFrame` of react-native-worklets, which runs an animation 1,000
 * times per second of fake time. The first frame is still immediate, so `advanceTime()` runs it;
 * a frame requested by another frame follows at 60 Hz.
 */
export function requestFrame(callback) {
  function runFrame() {
    isFrameRunning = true;
    try {
      callback(performance.now());
    } finally {
      isFrameRunning = false;
    }
  }
  return setTimeout(runFrame, isFrameRunning ? FRAME_INTERVAL_MS : 0);
}
