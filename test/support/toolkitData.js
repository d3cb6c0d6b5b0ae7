import { TOOLS } from '../../src/data/content';
import { BACKPACK_LIMIT } from '../../src/domain/toolkit';
import { formatId } from '../../src/stores/ids';
import { DAY_MS, NOW_MS } from './seedData';

/** Returns the value of the `toolkit` key. My toolkit defaults to the tools of the Backpack. */
export function buildToolkit({ backpackIds = [], toolIds = backpackIds } = {}) {
  return { toolIds, backpackIds, updatedAt: new Date(NOW_MS - DAY_MS).toISOString() };
}

/** Returns a `customTools` record created `daysAgo` days before `NOW_MS`. */
export function buildCustomTool({ daysAgo = 1, ...fields } = {}) {
  const timeMs = NOW_MS - daysAgo * DAY_MS;
  const createdAt = new Date(timeMs).toISOString();
  return {
    id: formatId(timeMs, 'tool'),
    title: 'Tea on the step',
    steps:
      'Put the kettle on.\nLeave the phone inside.\nSit on the back step until the mug is empty.',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

/** Returns a `toolUses` event from `daysAgo` days before `NOW_MS`. */
export function buildToolUse({ daysAgo = 1, toolId = 'tool-five-senses' } = {}) {
  const timeMs = NOW_MS - daysAgo * DAY_MS;
  return { id: formatId(timeMs, 'use'), at: new Date(timeMs).toISOString(), toolId };
}

/** Returns the `toolUses:<month>` records that hold `events`. */
export function buildToolUseMonths(events) {
  const months = [...new Set(events.map(({ at }) => at.slice(0, 7)))];
  return months.map((month) => ({
    id: month,
    events: events.filter(({ at }) => at.startsWith(month)),
    updatedAt: new Date(NOW_MS).toISOString(),
  }));
}

/** Returns a toolkit whose Backpack is full, without the first tool, "Five senses". */
export function buildFullToolkit() {
  return buildToolkit({ backpackIds: TOOLS.slice(1, BACKPACK_LIMIT + 1).map(({ id }) => id) });
}
