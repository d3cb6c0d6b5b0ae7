import { getContentItem } from '../../src/data/content';
import { buildEntry } from './seedData';

/** Returns a guided entry with `answerTexts` as its first answers, stopped at the next step. */
export function buildUnfinishedGuidedEntry({ answerTexts, ...fields }) {
  const entry = buildEntry({ prompt: getContentItem('guided-check-a-thought'), ...fields });
  const answers = entry.answers.map((answer, index) => ({
    ...answer,
    text: answerTexts[index] ?? '',
  }));
  return { ...entry, answers, stepIndex: answerTexts.length };
}

/** Returns `count` entries, one a day up to today. `getFields(daysAgo)` gives each its fields. */
export function buildDailyEntries(count, getFields) {
  return Array.from({ length: count }, (_, daysAgo) =>
    buildEntry({ daysAgo, ...getFields(daysAgo) }),
  );
}
