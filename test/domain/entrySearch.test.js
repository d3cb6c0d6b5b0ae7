import { getContentItem } from '../../src/data/content';
import { filterEntries, matchesEntry, NO_FILTERS } from '../../src/domain/entrySearch';
import { summarizeEntry } from '../../src/domain/entrySummary';
import { advanceScan, createScan } from '../../src/domain/slicedScan';
import { parseQuery } from '../../src/domain/textSearch';
import { buildUnfinishedGuidedEntry } from '../support/journalData';
import { buildEntry } from '../support/seedData';

const WORRY = buildEntry({
  text: 'The rent',
  mood: 2,
  prompt: getContentItem('prompt-loudest-worry'),
});
const WALK = buildEntry({ daysAgo: 1, text: 'A walk', mood: 4, isStarred: true });

describe('matchesEntry', () => {
  test('matches words spread over the prompt and the text', () => {
    expect(matchesEntry(WORRY, parseQuery('rent protect'))).toBe(true);
  });

  test('matches guided answers and questions', () => {
    const entry = buildUnfinishedGuidedEntry({ answerTexts: ['I froze'] });
    expect(matchesEntry(entry, parseQuery('froze happened'))).toBe(true);
  });

  test('follows an edit to an entry that was already searched', () => {
    matchesEntry(WALK, ['swim']);
    expect(matchesEntry({ ...WALK, text: 'A swim' }, ['swim'])).toBe(true);
  });
});

test.each([
  [{ mood: 2 }, [WORRY]],
  [{ topic: 'anxiety' }, [WORRY]],
  [{ isStarred: true }, [WALK]],
  [{ mood: 2, isStarred: true }, []],
])('filterEntries applies %j', (filters, expectedEntries) => {
  expect(filterEntries([WORRY, WALK], { ...NO_FILTERS, ...filters })).toEqual(expectedEntries);
});

describe('the preview', () => {
  test('is short for a full-length entry', () => {
    const entry = buildEntry({ text: 'word '.repeat(4000) });
    expect(summarizeEntry(entry, []).preview.length).toBeLessThanOrEqual(120);
  });

  test('shows the prompt when only the prompt matches', () => {
    expect(summarizeEntry(WORRY, ['protect']).preview).toMatch(/^….*protect\?$/);
  });

  test('keeps the text when the title shows the match', () => {
    expect(summarizeEntry(WORRY, ['loudest']).preview).toBe('The rent');
  });
});

describe('advanceScan', () => {
  function createSlowScan() {
    let nowMs = 0;
    const scan = createScan([1, 2, 3, 4], (number) => {
      nowMs += 5;
      return number % 2 === 0 ? number : null;
    });
    return { scan, clock: { now: () => nowMs } };
  }

  test('stops at the end of a time slice', () => {
    const { scan, clock } = createSlowScan();
    expect(advanceScan(scan, clock)).toMatchObject({ values: [2], isComplete: false });
  });

  test('continues from the previous slice', () => {
    const { scan, clock } = createSlowScan();
    expect(advanceScan(advanceScan(scan, clock), clock)).toMatchObject({
      values: [2, 4],
      isComplete: true,
    });
  });
});
