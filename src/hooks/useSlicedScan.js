import { useEffect, useMemo, useState } from 'react';

import { advanceScan, createScan } from '../domain/slicedScan';
import { useServices } from './useServices';

/**
 * Returns `{ values, isComplete }` of a scan (see `createScan`). Its first slice runs during the
 * render and the others on timers. It restarts when `items` or `readItem` changes identity.
 */
export function useSlicedScan(items, readItem) {
  const { clock } = useServices();
  const initialScan = useMemo(
    () => advanceScan(createScan(items, readItem), clock),
    [items, readItem, clock],
  );
  const [advancedScan, setAdvancedScan] = useState(initialScan);
  const isCurrent = advancedScan.items === items && advancedScan.readItem === readItem;
  const scan = isCurrent ? advancedScan : initialScan;

  useEffect(() => {
    if (scan.isComplete) return undefined;
    const timer = setTimeout(() => setAdvancedScan(advanceScan(scan, clock)), 0);
    return () => clearTimeout(timer);
  }, [scan, clock]);

  return scan;
}
