import { getContentItem } from '../data/content';
import { getEntryText, getEntryTitle, isGuidedEntry } from './journalEntry';
import { foldText, matchesTerms } from './textSearch';

export const NO_FILTERS = { mood: null, topic: null, isStarred: false };

// An edit replaces the entry object, so a cached value is never stale.
const searchTextCache = new WeakMap();

/** Returns the prompt and the guided questions of `entry`, as they were shown. */
export function getPromptText(entry) {
  if (!isGuidedEntry(entry)) return entry.promptText ?? '';
  return [entry.promptText, ...entry.answers.map((answer) => answer.question)].join('\n');
}

/** Returns the topics of the entry's prompt. A free write has none. */
export function getEntryTopics(entry) {
  return getContentItem(entry.promptId)?.topics ?? [];
}

/** Returns the folded title, prompt and text of `entry`, computed once. */
export function getSearchText(entry) {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = foldText(
      `${getEntryTitle(entry)}\n${getPromptText(entry)}\n${getEntryText(entry)}`,
    );
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

export function matchesEntry(entry, terms) {
  return matchesTerms(getSearchText(entry), terms);
}

export function hasActiveFilters({ mood, topic, isStarred }) {
  return mood !== null || topic !== null || isStarred;
}

export function filterEntries(entries, filters) {
  if (!hasActiveFilters(filters)) return entries;
  const { mood, topic, isStarred } = filters;
  return entries.filter(
    (entry) =>
      (mood === null || entry.mood === mood) &&
      (!isStarred || entry.isStarred) &&
      (topic === null || getEntryTopics(entry).includes(topic)),
  );
}
