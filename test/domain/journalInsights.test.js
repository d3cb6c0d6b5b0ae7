import { PROMPTS } from '../../src/data/content';
import { computeInsights, countEntryWords, INSIGHT_RANGES } from '../../src/domain/journalInsights';
import { buildDailyEntries, buildUnfinishedGuidedEntry } from '../support/journalData';
import { buildEntry } from '../support/seedData';

const TODAY = '2027-01-10';

test.each([
  ['month', 30, 30],
  ['quarter', 90, 13],
  ['year', 344, 12],
])('the range %s covers %i days in %i points', (rangeName, dayCount, pointCount) => {
  const insights = computeInsights(
    buildDailyEntries(400, () => ({ mood: 3 })),
    INSIGHT_RANGES[rangeName],
    TODAY,
  );
  expect(insights.dayCount).toBe(dayCount);
  expect(insights.moodPoints.map(({ mood }) => mood)).toEqual(Array(pointCount).fill(3));
});

test('a point weighs each day once, however many entries it has', () => {
  const entries = [
    buildEntry({ mood: 1 }),
    buildEntry({ mood: 1 }),
    buildEntry({ daysAgo: 1, mood: 5 }),
  ];
  const { moodPoints } = computeInsights(entries, INSIGHT_RANGES.year, TODAY);
  expect(moodPoints[11]).toEqual({ label: 'Jan 2027', mood: 3 });
});

test('entries dated after today are left out', () => {
  const entries = [buildEntry({ daysAgo: -1, mood: 3 })];
  expect(computeInsights(entries, INSIGHT_RANGES.month, TODAY).dayCount).toBe(0);
});

test('topics are ranked by their entry count', () => {
  const entries = ['anxiety', 'anger', 'anger'].map((topic) =>
    buildEntry({ prompt: PROMPTS.find(({ topics }) => topics.join() === topic) }),
  );
  expect(computeInsights(entries, INSIGHT_RANGES.month, TODAY).topics).toEqual([
    { topic: 'anger', entryCount: 2 },
    { topic: 'anxiety', entryCount: 1 },
  ]);
});

test('the word count of a guided entry covers its answers but not its questions', () => {
  expect(countEntryWords(buildUnfinishedGuidedEntry({ answerTexts: ['I froze', 'Badly'] }))).toBe(
    3,
  );
});
