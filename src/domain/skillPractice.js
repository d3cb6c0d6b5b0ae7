import { formatDay } from './dates';
import { isString, isTimestamp } from './validation';

export function isValidPractice({ skillId, practisedAt }) {
  return isString(skillId) && Array.isArray(practisedAt) && practisedAt.every(isTimestamp);
}

/** Returns the distinct local days on which `skillId` was practised, newest first. */
export function listPracticeDays(records, skillId) {
  const timestamps = records.find((record) => record.skillId === skillId)?.practisedAt ?? [];
  return [...new Set(timestamps.map((timestamp) => formatDay(timestamp)))].sort().reverse();
}

/** The union of two records of one skill, oldest timestamp first. */
export function mergePractice(firstRecord, secondRecord) {
  const timestamps = new Set([...firstRecord.practisedAt, ...secondRecord.practisedAt]);
  return { ...firstRecord, practisedAt: [...timestamps].sort() };
}
