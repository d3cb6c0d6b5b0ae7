export const MAX_SENDS_PER_HOUR = 30;

const HOUR_MS = 3_600_000;

// A longer interval between two sends ends a period of continuous use.
const MAX_IDLE_MS = 15 * 60_000;

/**
 * `sendTimesMs` holds the time of each request in the last hour, oldest first. `periodStartMs` is
 * when continuous use began, or when the last break reminder was shown.
 */
export const EMPTY_USAGE = { sendTimesMs: [], periodStartMs: 0 };

export function isValidUsage({ sendTimesMs, periodStartMs }) {
  return sendTimesMs.every(Number.isFinite) && Number.isFinite(periodStartMs);
}

function getRecentSendTimes({ sendTimesMs }, nowMs) {
  return sendTimesMs.filter((timeMs) => timeMs > nowMs - HOUR_MS);
}

/** Moves times after `nowMs` to `nowMs`, so a clock set backwards blocks for at most an hour. */
export function clampUsage(usage, nowMs) {
  if (usage.sendTimesMs.every((timeMs) => timeMs <= nowMs)) return usage;
  return {
    sendTimesMs: usage.sendTimesMs.map((timeMs) => Math.min(timeMs, nowMs)),
    periodStartMs: Math.min(usage.periodStartMs, nowMs),
  };
}

export function recordSend(usage, nowMs) {
  const sendTimesMs = getRecentSendTimes(usage, nowMs);
  const isContinuous = sendTimesMs.some((timeMs) => nowMs - timeMs <= MAX_IDLE_MS);
  return {
    sendTimesMs: [...sendTimesMs, nowMs],
    periodStartMs: isContinuous ? usage.periodStartMs : nowMs,
  };
}

/** Returns when sending resumes, or null while the hourly limit allows a send. */
export function getResumeTime(usage, nowMs) {
  const sendTimesMs = getRecentSendTimes(usage, nowMs);
  if (sendTimesMs.length < MAX_SENDS_PER_HOUR) return null;
  return sendTimesMs[sendTimesMs.length - MAX_SENDS_PER_HOUR] + HOUR_MS;
}

/** True when the latest send came an hour or more after `periodStartMs`. */
export function isBreakDue({ sendTimesMs, periodStartMs }) {
  return sendTimesMs.some((timeMs) => timeMs - periodStartMs >= HOUR_MS);
}
