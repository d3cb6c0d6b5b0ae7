import {
  addDoneItem,
  createProgress,
  findProgress,
  isValidProgress,
  mergeProgress,
} from '../domain/xpeditionProgress';
import { createValueStore } from './createValueStore';
import { mergeByKey } from './mergeByKey';
import { getTimestamp } from './timestamps';

const DEFINITION = {
  name: 'xpeditionProgress',
  defaultValue: { records: [] },
  isValid: ({ records }) => Array.isArray(records) && records.every(isValidProgress),
  merge: (localValue, backupValue) => ({
    ...localValue,
    records: mergeByKey(localValue.records, backupValue.records, 'xpeditionId', mergeProgress),
  }),
};

function omitRecord(records, xpeditionId) {
  return records.filter((record) => record.xpeditionId !== xpeditionId);
}

/** `xpeditions` holds one progress record for each started Xpedition. */
export function createXpeditionStores(dependencies) {
  const store = createValueStore(DEFINITION, dependencies);

  /** Keeps the progress of an Xpedition that has already started. */
  function start(xpeditionId) {
    const record = createProgress(xpeditionId, getTimestamp(dependencies.clock));
    return store.update((value) =>
      findProgress(value.records, xpeditionId) ? value : { records: [...value.records, record] },
    );
  }

  /** Starts the Xpedition if necessary. */
  function markItemDone(xpeditionId, itemId) {
    const timestamp = getTimestamp(dependencies.clock);
    return store.update((value) => {
      const record =
        findProgress(value.records, xpeditionId) ?? createProgress(xpeditionId, timestamp);
      if (record.doneItemIds.includes(itemId)) return value;
      const otherRecords = omitRecord(value.records, xpeditionId);
      return { records: [...otherRecords, addDoneItem(record, itemId, timestamp)] };
    });
  }

  /** Returns the Xpedition to its state before the start. */
  function restart(xpeditionId) {
    return store.update(({ records }) => ({ records: omitRecord(records, xpeditionId) }));
  }

  return { xpeditions: { ...store, start, markItemDone, restart } };
}
