/** `lastTickMs` is the time at which `remainingMs` was computed, or null while not running. */
export function createCountdown(durationSec) {
  return { remainingMs: durationSec * 1000, lastTickMs: null };
}

export function startCountdown(countdown, nowMs) {
  return { ...countdown, lastTickMs: nowMs };
}

/** Subtracts the time since the last tick, and stops at zero. An earlier `nowMs` subtracts none. */
export function advanceCountdown(countdown, nowMs) {
  if (countdown.lastTickMs === null) return countdown;
  const elapsedMs = Math.max(0, nowMs - countdown.lastTickMs);
  const remainingMs = Math.max(0, countdown.remainingMs - elapsedMs);
  return { remainingMs, lastTickMs: remainingMs > 0 ? nowMs : null };
}

export function pauseCountdown(countdown, nowMs) {
  return { ...advanceCountdown(countdown, nowMs), lastTickMs: null };
}
