import { findProgress, summarizeProgress } from '../domain/xpeditionProgress';
import { useLoadedStore } from './useLoadedStore';
import { useStores } from './useStores';

/** `getProgress(xpedition)` returns the result of `summarizeProgress`. */
export function useXpeditionProgress() {
  const { status, value } = useLoadedStore(useStores().xpeditions);
  const { records } = value;
  return {
    status,
    records,
    getProgress: (xpedition) => summarizeProgress(xpedition, findProgress(records, xpedition.id)),
  };
}
