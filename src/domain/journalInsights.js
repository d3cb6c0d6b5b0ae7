import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { formatDay, parseDay } from './dates';
import { getEntryTopics } from './entrySearch';
import { getMeanMood, getMonth, shiftMonth, summarizeDays } from './journalCalendar';
import { getEntryText } from './journalEntry';
import { MOODS } from './moods';
import { countWords } from './textEditing';
import { TOPICS } from './topics';

const MAX_TOPIC_COUNT = 3;

// An edit replaces the entry object, so a cached value is never stale.
const wordCountCache = new WeakMap();

function createDayBuckets(today, dayCount, daysPerBucket) {
  const firstDate = addDays(parseDay(today), 1 - dayCount);
  return Array.from({ length: Math.ceil(dayCount / daysPerBucket) }, (_, index) => {
    const startDate = addDays(firstDate, index * daysPerBucket);
    return { startDay: formatDay(startDate), label: format(startDate, 'd MMM') };
  });
}

function createMonthBuckets(today, monthCount) {
  return Array.from({ length: monthCount }, (_, index) => {
    const startDay = `${shiftMonth(getMonth(today), index + 1 - monthCount)}-01`;
    return { startDay, label: format(parseDay(startDay), 'MMM yyyy') };
  });
}

/** Each range ends today, and has one chart point for each bucket of length `unit`. */
export const INSIGHT_RANGES = {
  month: {
    label: '30 days',
    unit: 'day',
    createBuckets: (today) => createDayBuckets(today, 30, 1),
  },
  quarter: {
    label: '90 days',
    unit: 'week',
    createBuckets: (today) => createDayBuckets(today, 90, 7),
  },
  year: { label: 'Year', unit: 'month', createBuckets: (today) => createMonthBuckets(today, 12) },
};

function rankTopics(entries) {
  const countsByTopic = Object.fromEntries(TOPICS.map((topic) => [topic, 0]));
  for (const topic of entries.flatMap(getEntryTopics)) countsByTopic[topic] += 1;
  return TOPICS.map((topic) => ({ topic, entryCount: countsByTopic[topic] }))
    .filter(({ entryCount }) => entryCount > 0)
    .sort((first, second) => second.entryCount - first.entryCount)
    .slice(0, MAX_TOPIC_COUNT);
}

function createMoodPoints(buckets, days) {
  return buckets.map(({ startDay, label }, index) => {
    const nextBucket = buckets[index + 1];
    const bucketDays = days.filter(
      ({ day }) => day >= startDay && (!nextBucket || day < nextBucket.startDay),
    );
    return { label, mood: getMeanMood(bucketDays) };
  });
}

/**
 * Summarizes the entries within `range`, a value of `INSIGHT_RANGES`. It reads no entry text: see
 * `countEntryWords`. A point's `mood` is the mean of its days, or null when none has a mood.
 */
export function computeInsights(allEntries, range, today) {
  const buckets = range.createBuckets(today);
  const { startDay } = buckets[0];
  const entries = allEntries.filter(({ entryDate }) => entryDate >= startDay && entryDate <= today);
  const days = Array.from(summarizeDays(entries), ([day, { mood }]) => ({ day, mood }));
  return {
    entries,
    dayCount: days.length,
    moodDayCount: days.filter(({ mood }) => mood !== null).length,
    moodPoints: createMoodPoints(buckets, days),
    moodCounts: MOODS.map((mood) => ({
      mood,
      dayCount: days.filter((day) => day.mood === mood).length,
    })),
    topics: rankTopics(entries),
  };
}

/** Returns the number of words that the user wrote in `entry`, computed once. */
export function countEntryWords(entry) {
  if (!wordCountCache.has(entry)) wordCountCache.set(entry, countWords(getEntryText(entry)));
  return wordCountCache.get(entry);
}
