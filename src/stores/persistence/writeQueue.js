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

  function setKeyFailed(key, hasFailed) {
    const { failedKeys } = status.getState();
    if (failedKeys.includes(key) === hasFailed) return;
    status.setState({
      failedKeys: hasFailed ? [...failedKeys, key] : failedKeys.filter((other) => other !== key),
    });
  }

  async function storeLatestValue(key) {
    if (isClosed) throw new Error(`Cannot write key "${key}": the write queue is closed.`);
    // An earlier write in the queue has already stored the latest value.
    if (!unsavedValues.has(key)) return;
    const value = unsavedValues.get(key);
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    } catch (error) {
      setKeyFailed(key, true);
      throw error;
    }
    if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    setKeyFailed(key, false);
  }

  function write(key, value) {
    unsavedValues.set(key, value);
    const storeValue = () => storeLatestValue(key);
    const result = (lastWrites.get(key) ?? Promise.resolve()).then(storeValue, storeValue);
    lastWrites.set(key, result);
    return result;
  }

  function retryFailedWrites() {
    const { failedKeys } = status.getState();
    return Promise.allSettled(failedKeys.map((key) => write(key, unsavedValues.get(key))));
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

  return { status, write, retryFailedWrites, close, reopen };
}
