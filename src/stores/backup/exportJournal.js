import { formatDay } from '../../domain/dates';
import { compareEntries } from '../../domain/journalEntry';
import { formatExportedEntry, formatJournalExport } from '../../domain/journalExport';
import { rejectAs } from './BackupError';
import { splitIntoBatches } from './batches';

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Opens the share sheet with `entries` as one text file, oldest first. */
export async function exportJournal({ entries, onProgress }, { clock, sharing }) {
  const entryTexts = [];
  for (const batch of splitIntoBatches([...entries].sort(compareEntries).reverse())) {
    if (entryTexts.length > 0) await yieldToEventLoop();
    entryTexts.push(...batch.map(formatExportedEntry));
    onProgress(entryTexts.length / entries.length);
  }
  const fileName = `tarn-journal-${formatDay(clock.now())}.txt`;
  const text = formatJournalExport(entryTexts, clock.now());
  await rejectAs('exportFailed', sharing.shareTextFile(fileName, text));
}
