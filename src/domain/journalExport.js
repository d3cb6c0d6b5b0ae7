import { format } from 'date-fns/format';

import { parseDay } from './dates';
import { formatCount } from './formatting';
import { isGuidedEntry } from './journalEntry';
import { getMoodLabel } from './moods';

// Without a byte order mark, some mail and text apps do not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const ENTRY_SEPARATOR = `\n\n${'-'.repeat(40)}\n\n`;

function formatAnswers(answers) {
  return answers
    .filter(({ text }) => /\S/.test(text))
    .map(({ question, text }) => `${question}\n${text}`);
}

export function formatExportedEntry(entry) {
  const headingLines = [
    format(parseDay(entry.entryDate), 'EEEE d MMMM yyyy'),
    entry.promptText,
    entry.mood !== null && `Mood: ${getMoodLabel(entry.mood)}`,
    entry.isStarred && 'Starred',
  ];
  const answers = isGuidedEntry(entry) ? formatAnswers(entry.answers) : [];
  return [headingLines.filter(Boolean).join('\n'), ...answers, entry.text]
    .filter(Boolean)
    .join('\n\n');
}

/** `entryTexts` holds the results of `formatExportedEntry`. */
export function formatJournalExport(entryTexts, nowMs) {
  const count = formatCount(entryTexts.length, 'entry', 'entries');
  const title = `My Tarn journal\n${count}, exported on ${format(nowMs, 'd MMMM yyyy')}`;
  return `${BYTE_ORDER_MARK}${[title, ...entryTexts].join(ENTRY_SEPARATOR)}\n`;
}
