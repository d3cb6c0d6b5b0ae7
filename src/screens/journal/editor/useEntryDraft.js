import { useEffect, useRef, useState } from 'react';

import { getContentItem } from '../../../data/content';
import {
  createEntry,
  getEntryLength,
  isEmptyEntry,
  MAX_ENTRY_LENGTH,
} from '../../../domain/journalEntry';
import { useAutosave } from '../../../hooks/useAutosave';
import { useServices } from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';

/**
 * Holds and autosaves the entry `entryId`, or a new entry for `promptId` and `entryDate`. A new
 * entry has no record while it is empty.
 */
export function useEntryDraft({ entryId, promptId, entryDate } = {}) {
  const { clock } = useServices();
  const { journal } = useStores();
  const [storedEntry] = useState(() => journal.getRecord(entryId));
  const [entry, setEntry] = useState(
    () =>
      storedEntry ??
      createEntry({
        id: journal.createId(),
        nowMs: clock.now(),
        prompt: getContentItem(promptId),
        entryDate,
      }),
  );
  const [wasChangeRefused, setWasChangeRefused] = useState(false);
  // Two changes can arrive before the next render. Null once the draft has been discarded.
  const latestEntryRef = useRef(entry);

  const isDisposable = (draft) => !storedEntry && isEmptyEntry(draft);

  async function saveDraft(draft) {
    if (!isDisposable(draft)) return journal.save(draft);
    return journal.getRecord(draft.id) ? journal.remove(draft.id) : true;
  }

  const { status, schedule, flush, cancel } = useAutosave(saveDraft, {
    isStored: Boolean(storedEntry),
  });

  useEffect(() => {
    if (storedEntry && journal.hasFailedWrite(storedEntry.id)) schedule(storedEntry);
  }, [journal, schedule, storedEntry]);

  /** Returns false, and changes nothing, when the entry would grow beyond `MAX_ENTRY_LENGTH`. */
  function changeEntry(fields) {
    const currentEntry = latestEntryRef.current;
    if (!currentEntry) return false;
    const nextEntry = { ...currentEntry, ...fields };
    const maxLength = Math.max(MAX_ENTRY_LENGTH, getEntryLength(currentEntry));
    const isTooLong = getEntryLength(nextEntry) > maxLength;
    setWasChangeRefused(isTooLong);
    if (isTooLong) return false;
    latestEntryRef.current = nextEntry;
    setEntry(nextEntry);
    schedule(nextEntry);
    return true;
  }

  /** Stops autosaving for good, and returns the latest entry. */
  function discardDraft() {
    const latestEntry = latestEntryRef.current ?? entry;
    latestEntryRef.current = null;
    cancel();
    return latestEntry;
  }

  return {
    entry,
    storedEntry,
    wasChangeRefused,
    saveStatus: isDisposable(entry) && status !== 'failed' ? 'idle' : status,
    changeEntry,
    discardDraft,
    saveNow: flush,
  };
}
