import { useEffect, useMemo } from 'react';

import { compareEntries } from '../../../domain/journalEntry';
import { useStores } from '../../../hooks/useStores';
import { useStoreWhileFocused } from '../../../hooks/useStoreWhileFocused';

function getLoadStatus({ status, hasMore }) {
  if (status === 'error') return 'failed';
  return hasMore ? 'loading' : 'complete';
}

/**
 * Loads the whole journal in batches. `entries` holds those read so far, newest first, and only a
 * `loadStatus` of 'complete' (not 'loading' or 'failed') means that there are no others.
 */
export function useJournalEntries() {
  const { journal } = useStores();
  const state = useStoreWhileFocused(journal);
  const { recordsById, corruptCount, newerFormatCount } = state;
  const entries = useMemo(() => [...recordsById.values()].sort(compareEntries), [recordsById]);

  useEffect(() => {
    journal.loadAll();
  }, [journal]);

  return {
    entries,
    loadStatus: getLoadStatus(state),
    corruptCount,
    newerFormatCount,
    retryLoad: () => journal.loadAll(),
  };
}
