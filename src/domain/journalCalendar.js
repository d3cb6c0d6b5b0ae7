import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { formatDay, parseDay } from './dates';

// A "month" is a `YYYY-MM` string, the prefix of its days.

const DAYS_PER_WEEK = 7;

export function getMonth(day) {
  return day.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  return getMonth(formatDay(addMonths(parseDay(month), monthCount)));
}

/** Returns the weeks of `month`, each as seven days or nulls. A `firstWeekday` of 0 is Sunday. */
export function getMonthWeeks(month, firstWeekday) {
  const firstDate = parseDay(month);
  const dayCount = getDaysInMonth(firstDate);
  const leadingCount = (firstDate.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const dayNumber = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCount + 1;
      const isInMonth = dayNumber >= 1 && dayNumber <= dayCount;
      return isInMonth ? `${month}-${String(dayNumber).padStart(2, '0')}` : null;
    }),
  );
}

/** Returns the entries of `period`, which is a year (`YYYY`), a month or a day. */
export function filterByPeriod(entries, period) {
  return entries.filter((entry) => entry.entryDate.startsWith(period));
}

/** Returns the mean of the non-null `mood` fields of `items`, or null when there is none. */
export function getMeanMood(items) {
  const moods = items.map((item) => item.mood).filter((mood) => mood !== null);
  return moods.length > 0 ? moods.reduce((sum, mood) => sum + mood) / moods.length : null;
}

/** Maps each day that has entries to `{ entryCount, mood }`; `mood` is their rounded mean, or null. */
export function summarizeDays(entries) {
  const entriesByDay = new Map();
  for (const entry of entries) {
    if (!entriesByDay.has(entry.entryDate)) entriesByDay.set(entry.entryDate, []);
    entriesByDay.get(entry.entryDate).push(entry);
  }
  const summariesByDay = new Map();
  for (const [day, dayEntries] of entriesByDay) {
    const meanMood = getMeanMood(dayEntries);
    const mood = meanMood === null ? null : Math.round(meanMood);
    summariesByDay.set(day, { entryCount: dayEntries.length, mood });
  }
  return summariesByDay;
}
