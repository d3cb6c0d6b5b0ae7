const TIME_LENGTH = 9;
const RANDOM_BYTE_COUNT = 5;

/** Builds an id that sorts by `timeMs`. */
export function formatId(timeMs, suffix) {
  return `${timeMs.toString(36).padStart(TIME_LENGTH, '0')}-${suffix}`;
}

/**
 * Returns `createId(previousId?)`. Its ids sort by creation time, and after `previousId` even when
 * the clock was set backwards.
 */
export function createIdGenerator({ clock, crypto }) {
  return function createId(previousId = '') {
    const previousTimeMs = parseInt(previousId.slice(0, TIME_LENGTH), 36) || 0;
    const suffix = Array.from(crypto.getRandomBytes(RANDOM_BYTE_COUNT), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
    return formatId(Math.max(clock.now(), previousTimeMs + 1), suffix);
  };
}
