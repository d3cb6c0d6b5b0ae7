/** 20000 becomes "20,000". */
export function formatNumber(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 entry", "1,200 entries". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds `durationSec` to whole minutes, at least one: "3 min". */
export function formatMinutes(durationSec) {
  return `${Math.max(1, Math.round(durationSec / 60))} min`;
}

/** 95 becomes "1:35". */
export function formatClockDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
