import { getContentItem } from '../data/content';
import { formatDay } from './dates';
import { compareNewestFirst } from './records';
import { isBoolean, isDay, isOptionalRating, isString, isTimestamp } from './validation';

export const MAX_ENTRY_LENGTH = 20_000;

/** `prompt` is a prompt, a guided journal, or undefined for a free write. */
export function createEntry({ id, nowMs, prompt, entryDate = formatDay(nowMs) }) {
  const createdAt = new Date(nowMs).toISOString();
  const entry = {
    id,
    promptId: prompt?.id ?? null,
    promptText: prompt?.body ?? null,
    text: '',
    mood: null,
    isStarred: false,
    entryDate,
    createdAt,
    updatedAt: createdAt,
  };
  if (!prompt?.steps) return entry;
  const answers = prompt.steps.map(({ question }) => ({ question, text: '' }));
  return { ...entry, promptText: prompt.title, answers, stepIndex: 0, isComplete: false };
}

export function isGuidedEntry(entry) {
  return entry.answers !== undefined;
}

function hasValidAnswers({ answers, stepIndex, isComplete }) {
  return (
    answers.every(({ question, text }) => isString(question) && isString(text)) &&
    Number.isInteger(stepIndex) &&
    answers[stepIndex] !== undefined &&
    isBoolean(isComplete)
  );
}

export function isValidEntry(entry) {
  return (
    isString(entry.id) &&
    isString(entry.text) &&
    (entry.promptId === null || isString(entry.promptId)) &&
    (entry.promptText === null || isString(entry.promptText)) &&
    isOptionalRating(entry.mood) &&
    isBoolean(entry.isStarred) &&
    isDay(entry.entryDate) &&
    isTimestamp(entry.createdAt) &&
    isTimestamp(entry.updatedAt) &&
    (!isGuidedEntry(entry) || hasValidAnswers(entry))
  );
}

/** Returns the strings that the user typed: the text, then each answer. */
export function getEntryContent(entry) {
  return [entry.text, ...(entry.answers ?? []).map((answer) => answer.text)];
}

/** Returns everything that the user typed as one string. */
export function getEntryText(entry) {
  return isGuidedEntry(entry) ? getEntryContent(entry).filter(Boolean).join('\n') : entry.text;
}

/** Returns the length that counts towards `MAX_ENTRY_LENGTH`. */
export function getEntryLength(entry) {
  return getEntryContent(entry).reduce((length, text) => length + text.length, 0);
}

export function getEntryTitle(entry) {
  return getContentItem(entry.promptId)?.title ?? entry.promptText ?? 'Free write';
}

export function isEmptyEntry(entry) {
  return entry.mood === null && !/\S/.test(getEntryText(entry));
}

/** Orders entries by `entryDate`, then by id, newest first. */
export function compareEntries(first, second) {
  if (first.entryDate !== second.entryDate) return first.entryDate < second.entryDate ? 1 : -1;
  return compareNewestFirst(first, second);
}
