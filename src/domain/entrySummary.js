import { getEntryText, getEntryTitle, isGuidedEntry } from './journalEntry';
import { findPassage, slicePassage } from './textHighlight';

/** Returns the prompt and the guided questions of `entry`, as they were shown. */
export function getPromptText(entry) {
  if (!isGuidedEntry(entry)) return entry.promptText ?? '';
  return [entry.promptText, ...entry.answers.map((answer) => answer.question)].join('\n');
}

function getPreview(entry, terms) {
  const text = getEntryText(entry);
  if (terms.length === 0) return slicePassage(text);
  const titleTerms = new Set(terms.filter((term) => findPassage(getEntryTitle(entry), [term])));
  const promptTerms = terms.filter((term) => !titleTerms.has(term));
  return (
    findPassage(text, terms) ?? findPassage(getPromptText(entry), promptTerms) ?? slicePassage(text)
  );
}

function formatResumeStep(entry) {
  if (!isGuidedEntry(entry) || entry.isComplete) return null;
  return `step ${entry.stepIndex + 1} of ${entry.answers.length}`;
}

/**
 * Returns what a list row shows of `entry`, as primitives that a memoised row can compare.
 * `preview` is short, and is the passage that matches `terms` when there is one.
 */
export function summarizeEntry(entry, terms) {
  return {
    id: entry.id,
    title: getEntryTitle(entry),
    preview: getPreview(entry, terms),
    entryDate: entry.entryDate,
    mood: entry.mood,
    isStarred: entry.isStarred,
    resumeStep: formatResumeStep(entry),
  };
}
