import { createStore } from 'zustand/vanilla';

import { didSucceed } from './didSucceed';
import { addUpdatedAt } from './timestamps';

const DEFAULT_BATCH_SIZES = { first: 50, max: 2000 };

/**
 * A zustand store over a collection with one key per record. It reads nothing until a `load`
 * action runs, and then reads in batches, newest first.
 *
 * `status` is 'loading' until the first batch arrives, then 'ready'; it is 'error' after a failed
 * read, and any `load` action retries. `save` and `remove` change the state at once and resolve
 * to whether storage accepted the change.
 */
export function createRecordStore(
  definition,
  { persistence, clock, createId },
  batchSizes = DEFAULT_BATCH_SIZES,
) {
  const collection = persistence.defineCollection(definition);
  const store = createStore(() => ({
    status: 'loading',
    recordsById: new Map(),
    hasMore: true,
    corruptCount: 0,
    newerFormatCount: 0,
  }));
  // A read that overlaps a save or removal of these ids must not undo it.
  const changedIds = new Set();
  let unreadIds = null;
  let newestId = '';
  let activeLoad = null;

  function trackId(id) {
    if (id > newestId) newestId = id;
  }

  function mergeReadResults(results) {
    const recordsById = new Map(store.getState().recordsById);
    for (const { id, record } of results) {
      if (record && !changedIds.has(id)) recordsById.set(id, record);
    }
    return recordsById;
  }

  async function readBatch(batchSize) {
    store.setState(({ status }) => ({ status: status === 'error' ? 'loading' : status }));
    unreadIds ??= await collection.listIds();
    const ids = unreadIds.slice(0, batchSize);
    const results = await collection.readBatch(ids);
    const countProblems = (kind) => results.filter(({ problem }) => problem === kind).length;
    trackId(ids[0]);
    const readIds = new Set(ids);
    unreadIds = unreadIds.filter((id) => !readIds.has(id));
    store.setState((state) => ({
      status: 'ready',
      recordsById: mergeReadResults(results),
      hasMore: unreadIds.length > 0,
      corruptCount: state.corruptCount + countProblems('corrupt'),
      newerFormatCount: state.newerFormatCount + countProblems('newerFormat'),
    }));
  }

  async function loadNextBatch(batchSize = batchSizes.first) {
    if (!store.getState().hasMore) return;
    activeLoad ??= readBatch(batchSize)
      .catch(() => store.setState({ status: 'error' }))
      .finally(() => {
        activeLoad = null;
      });
    await activeLoad;
  }

  async function loadFirstBatch() {
    if (store.getState().status !== 'ready') await loadNextBatch();
  }

  // Doubling the batch size keeps the number of state updates, and so of list sorts, small.
  async function loadAll() {
    let batchSize = batchSizes.first;
    do {
      await loadNextBatch(batchSize);
      batchSize = Math.min(batchSize * 2, batchSizes.max);
    } while (store.getState().hasMore && store.getState().status !== 'error');
  }

  function save(record) {
    const { recordsById } = store.getState();
    const savedRecord = addUpdatedAt(record, recordsById.get(record.id) ?? record, clock);
    changedIds.add(record.id);
    trackId(record.id);
    store.setState({ recordsById: new Map(recordsById).set(record.id, savedRecord) });
    return didSucceed(collection.write(record.id, savedRecord));
  }

  function remove(id) {
    const recordsById = new Map(store.getState().recordsById);
    recordsById.delete(id);
    changedIds.add(id);
    store.setState({ recordsById });
    return didSucceed(collection.remove(id));
  }

  function isInLoadedRange(id) {
    return !store.getState().hasMore || (unreadIds !== null && id > (unreadIds[0] ?? ''));
  }

  // A record older than the loaded batches waits for its own batch, so that a list has no gap.
  collection.addRestoreListener((items) => {
    const recordsById = new Map(store.getState().recordsById);
    const deferredIds = [];
    for (const { id, record } of items) {
      trackId(id);
      if (recordsById.has(id) || isInLoadedRange(id)) {
        changedIds.add(id);
        recordsById.set(id, record);
      } else {
        changedIds.delete(id);
        deferredIds.push(id);
      }
    }
    unreadIds &&= [...new Set([...unreadIds, ...deferredIds])].sort().reverse();
    store.setState({ recordsById });
  });

  return {
    ...store,
    collection,
    loadFirstBatch,
    loadNextBatch: () => loadNextBatch(),
    loadAll,
    save,
    remove,
    getRecord: (id) => store.getState().recordsById.get(id),
    hasFailedWrite: collection.hasFailedWrite,
    createId() {
      newestId = createId(newestId);
      return newestId;
    },
  };
}
