import { formatCount } from './formatting';
import { isOptionalRating, isString } from './validation';

export const MIN_ROUNDS = 1;
export const MAX_ROUNDS = 20;
export const DEFAULT_ROUNDS = 5;

export const PHASE_LABELS = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };

export function isValidRoundCount(rounds) {
  return Number.isInteger(rounds) && rounds >= MIN_ROUNDS && rounds <= MAX_ROUNDS;
}

export function isValidSession({ patternId, rounds, durationSec, feeling }) {
  return (
    isString(patternId) &&
    isValidRoundCount(rounds) &&
    Number.isInteger(durationSec) &&
    durationSec > 0 &&
    isOptionalRating(feeling)
  );
}

export function getRoundSec(pattern) {
  return pattern.phases.reduce((totalSec, phase) => totalSec + phase.seconds, 0);
}

export function getTotalSec(pattern, rounds) {
  return rounds * getRoundSec(pattern);
}

/**
 * Returns the position in a session after `elapsedSec` whole seconds. `remainingSec` counts down
 * from the length of the phase to 1.
 */
export function getSessionPosition(pattern, elapsedSec) {
  const roundSec = getRoundSec(pattern);
  let offsetSec = elapsedSec % roundSec;
  let phaseIndex = 0;
  while (offsetSec >= pattern.phases[phaseIndex].seconds) {
    offsetSec -= pattern.phases[phaseIndex].seconds;
    phaseIndex += 1;
  }
  const { kind, seconds } = pattern.phases[phaseIndex];
  return {
    roundIndex: Math.floor(elapsedSec / roundSec),
    phaseIndex,
    kind,
    remainingSec: seconds - offsetSec,
  };
}

/** Returns the phase boundaries of one round, each with a lung level: 0 is empty and 1 is full. */
export function getKeyframes(pattern) {
  const timesSec = [0];
  const levels = [0];
  for (const { kind, seconds } of pattern.phases) {
    timesSec.push(timesSec.at(-1) + seconds);
    levels.push({ inhale: 1, hold: levels.at(-1), exhale: 0 }[kind]);
  }
  return { timesSec, levels };
}

/** "Box · 4-4-4-4", or "4-7-8" for a pattern that is named after its counts. */
export function formatPatternName({ shortTitle, phases }) {
  const counts = phases.map((phase) => phase.seconds).join('-');
  return shortTitle === counts ? counts : `${shortTitle} · ${counts}`;
}

/** "32 sec", "1 min 20 sec", "2 min". */
export function formatSessionTime(durationSec) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} sec`]
    .filter(Boolean)
    .join(' ');
}

export function formatRounds(rounds) {
  return formatCount(rounds, 'round');
}
