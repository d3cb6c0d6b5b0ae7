import { createStore } from 'zustand/vanilla';

/**
 * Serializes the writes to each key; the latest value wins. A value whose write failed stays in
 * memory until `retryFailedWrites` or a later write stores it. The value `null` removes the key.
 */
export function createWriteQueue(storage) {
  const unsavedValues = new Map();
  const lastWrites = new Map();
  const status = createStore(() => ({ failedKeys: [] }));
  let isClosed = false;

  function setKeysFailed(keys, hasFailed) {
    const previousKeys = status.getState().failedKeys;
    const failedKeys = new Set(previousKeys);
    keys.forEach((key) => (hasFailed ? failedKeys.add(key) : failedKeys.delete(key)));
    if (failedKeys.size !== previousKeys.length) status.setState({ failedKeys: [...failedKeys] });
  }

  function storeOnePair([[key, value]]) {
    return value === null ? storage.removeItem(key) : storage.setItem(key, value);
  }

  async function storeLatestValues(keys, storePairs) {
    if (isClosed) throw new Error(`Cannot write key "${keys[0]}": the write queue is closed.`);
    // For any other key, an earlier write in the queue has already stored the latest value.
    const unsavedKeys = keys.filter((key) => unsavedValues.has(key));
    if (unsavedKeys.length === 0) return;
    const pairs = unsavedKeys.map((key) => [key, unsavedValues.get(key)]);
    try {
      await storePairs(pairs);
    } catch (error) {
      setKeysFailed(unsavedKeys, true);
      throw error;
    }
    for (const [key, value] of pairs) {
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }
    setKeysFailed(unsavedKeys, false);
  }

  async function storeManyPairs(pairs) {
    const removedKeys = pairs.filter(([, value]) => value === null).map(([key]) => key);
    const storedPairs = pairs.filter(([, value]) => value !== null);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    if (storedPairs.length > 0) await storage.multiSet(storedPairs);
  }

  function enqueue(pairs, storePairs) {
    const keys = pairs.map(([key]) => key);
    const earlierWrites = Promise.allSettled(keys.map((key) => lastWrites.get(key)));
    const result = earlierWrites.then(() => storeLatestValues(keys, storePairs));
    for (const [key, value] of pairs) {
      unsavedValues.set(key, value);
      lastWrites.set(key, result);
    }
    return result;
  }

  function write(key, value) {
    return enqueue([[key, value]], storeOnePair);
  }

  /** Writes the `[key, value]` pairs with one storage call, which is not atomic on iOS. */
  function writeBatch(pairs) {
    return enqueue(pairs, storeManyPairs);
  }

  function retryFailedWrites() {
    const { failedKeys } = status.getState();
    return Promise.allSettled(failedKeys.map((key) => write(key, unsavedValues.get(key))));
  }

  /** Returns the value of a pending or failed write to `key`, or else `storedValue`. */
  function getLatestValue(key, storedValue) {
    return unsavedValues.has(key) ? unsavedValues.get(key) : storedValue;
  }

  /** Returns `storedKeys` as they will be once every pending or failed write is stored. */
  function getLatestKeys(storedKeys) {
    if (unsavedValues.size === 0) return storedKeys;
    const keys = new Set([...storedKeys, ...unsavedValues.keys()]);
    return [...keys].filter((key) => unsavedValues.get(key) !== null);
  }

  /** Rejects queued and later writes, and resolves when the running ones have settled. */
  async function close() {
    isClosed = true;
    await Promise.allSettled([...lastWrites.values()]);
  }

  /** Accepts writes again. Values that `close` rejected are reported as failed. */
  function reopen() {
    isClosed = false;
    status.setState({ failedKeys: [...unsavedValues.keys()] });
  }

  return {
    status,
    write,
    writeBatch,
    retryFailedWrites,
    getLatestValue,
    getLatestKeys,
    close,
    reopen,
  };
}
