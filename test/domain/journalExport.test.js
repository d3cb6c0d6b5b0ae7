import { formatExportedEntry, formatJournalExport } from '../../src/domain/journalExport';
import { buildEntry, NOW_MS } from '../support/seedData';

test('an entry has its date, prompt, mood, star and text', () => {
  const entry = buildEntry({ promptText: 'What helped?', mood: 4, isStarred: true, text: 'Tea' });
  expect(formatExportedEntry(entry)).toBe(
    'Sunday 10 January 2027\nWhat helped?\nMood: Good\nStarred\n\nTea',
  );
});

test('a guided entry lists its answered questions', () => {
  const answers = [
    { question: 'What happened?', text: 'A test' },
    { question: 'Skipped?', text: ' ' },
  ];
  expect(formatExportedEntry(buildEntry({ answers }))).toBe(
    'Sunday 10 January 2027\n\nWhat happened?\nA test',
  );
});

test('the file starts with a byte order mark, the entry count and the date', () => {
  expect(formatJournalExport(['One', 'Two'], NOW_MS)).toMatch(
    /^\uFEFFMy Tarn journal\n2 entries, exported on 10 January 2027\n/,
  );
});
