import { getMonthWeeks, shiftMonth, summarizeDays } from '../../src/domain/journalCalendar';
import { buildEntry } from '../support/seedData';

test.each([
  [1, 4],
  [0, 5],
  [6, 6],
])('with first weekday %i, Friday 1 January is in column %i', (firstWeekday, columnIndex) => {
  expect(getMonthWeeks('2027-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(columnIndex);
});

test('a leap February has 29 days', () => {
  expect(getMonthWeeks('2028-02', 1).flat().filter(Boolean)).toHaveLength(29);
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('the mood of a day is the rounded mean of the entries that have one', () => {
  const entries = [2, 5, null].map((mood) => buildEntry({ mood }));
  expect(summarizeDays(entries).get('2027-01-10')).toEqual({ entryCount: 3, mood: 4 });
});
