import { useCallback, useEffect, useMemo } from 'react';

import { filterEntries, getSearchText, matchesEntry } from '../../../domain/entrySearch';
import { advanceScan, createScan } from '../../../domain/slicedScan';
import { parseQuery } from '../../../domain/textSearch';
import { useServices } from '../../../hooks/useServices';
import { useSlicedScan } from '../../../hooks/useSlicedScan';

const NO_ENTRIES = [];
// Leaves the screen transition and the first rows undisturbed.
const INDEXING_DELAY_MS = 400;

/** Fills the cache of `getSearchText` in the background, ahead of the first keystroke. */
function useBackgroundIndexing(entries) {
  const { clock } = useServices();
  useEffect(() => {
    let scan = createScan(entries, getSearchText);
    let timer = setTimeout(indexSlice, INDEXING_DELAY_MS);
    function indexSlice() {
      scan = advanceScan(scan, clock);
      if (!scan.isComplete) timer = setTimeout(indexSlice, 0);
    }
    return () => clearTimeout(timer);
  }, [entries, clock]);
}

/** Returns the folded `terms` of `query`, and the `results` that match them and `filters` so far. */
export function useEntrySearch(entries, query, filters) {
  const terms = useMemo(() => parseQuery(query), [query]);
  const filteredEntries = useMemo(() => filterEntries(entries, filters), [entries, filters]);
  const readMatch = useCallback((entry) => (matchesEntry(entry, terms) ? entry : null), [terms]);
  const hasTerms = terms.length > 0;
  const scan = useSlicedScan(hasTerms ? filteredEntries : NO_ENTRIES, readMatch);
  useBackgroundIndexing(hasTerms ? NO_ENTRIES : entries);
  return { terms, results: hasTerms ? scan.values : filteredEntries, isScanning: !scan.isComplete };
}
