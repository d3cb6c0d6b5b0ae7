import { getEntryContent, isValidEntry } from '../domain/journalEntry';
import { createRecordStore } from './createRecordStore';

export function createJournalStore(dependencies) {
  return createRecordStore(
    { name: 'journal', isValid: isValidEntry, getContent: getEntryContent },
    dependencies,
  );
}
