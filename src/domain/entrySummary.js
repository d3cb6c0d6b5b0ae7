import { getPromptText } from './entrySearch';
import { getEntryText, getEntryTitle, isGuidedEntry } from './journalEntry';
import { findPassage, slicePassage } from './textHighlight';
import { foldText } from './textSearch';

function getPreview(entry, terms) {
  const text = getEntryText(entry);
  if (terms.length === 0) return slicePassage(text);
  // The prompt replaces the user's own words only for a match that the title does not show.
  const foldedTitle = foldText(getEntryTitle(entry));
  const promptTerms = terms.filter((term) => !foldedTitle.includes(term));
  return (
    findPassage(text, terms) ?? findPassage(getPromptText(entry), promptTerms) ?? slicePassage(text)
  );
}

function formatResumeStep(entry) {
  if (!isGuidedEntry(entry) || entry.isComplete) return null;
  return `step ${entry.stepIndex + 1} of ${entry.answers.length}`;
}

/**
 * Returns what a list row shows of `entry`.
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
