import { formatId } from '../../src/stores/ids';
import { DAY_MS, NOW_MS } from './seedData';

/** Returns a valid session that ended `daysAgo` days before `NOW_MS`. */
export function buildBreathingSession({ daysAgo = 0, ...fields } = {}) {
  const nowMs = NOW_MS - daysAgo * DAY_MS;
  return {
    id: formatId(nowMs, 'test'),
    at: new Date(nowMs).toISOString(),
    patternId: 'breathing-even',
    rounds: 5,
    durationSec: 50,
    feeling: null,
    ...fields,
  };
}

/** Returns the monthly records that hold `sessions`, to seed as `data.breathingSessions`. */
export function buildBreathingMonths(sessions) {
  const months = new Set(sessions.map((session) => session.at.slice(0, 7)));
  return [...months].map((month) => ({
    id: month,
    events: sessions.filter((session) => session.at.startsWith(month)),
    updatedAt: new Date(NOW_MS).toISOString(),
  }));
}
