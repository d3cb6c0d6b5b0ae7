import { createStore } from 'zustand/vanilla';

import { didSucceed } from './didSucceed';
import { addUpdatedAt } from './timestamps';

/**
 * A zustand store over one bounded value; `definition` adds `defaultValue` to the fields that
 * `createCollection` describes.
 */
export function createValueStore(definition, dependencies) {
  const collection = dependencies.persistence.defineCollection(definition);
  return createKeyStore({ collection, defaultValue: definition.defaultValue }, dependencies);
}

/**
 * A zustand store over the key `id` of `collection`.
 *
 * `status` is 'loading', 'ready', or 'error' when `problem` is 'readFailed' or 'newerFormat'.
 * The key is written only while the status is 'ready'. Until then `update` changes the value in
 * memory, and the change is applied again to the stored value once that has been read.
 * A corrupt value is copied to a recovery key and replaced with `defaultValue` in memory.
 */
export function createKeyStore({ collection, id, defaultValue }, { persistence, clock }) {
  const key = collection.getKey(id);
  const store = createStore(() => ({ status: 'loading', problem: null, value: defaultValue }));
  let deferredUpdaters = [];
  let activeLoad = null;

  function setProblem(status, problem) {
    store.setState({ status, problem });
    const retry = problem === 'corrupt' ? replaceCorruptValue : load;
    persistence.setReadProblem(key, problem && { problem, retry });
  }

  function replaceCorruptValue() {
    setProblem('ready', null);
    return writeValue();
  }

  function applyUpdater(updater) {
    const { value } = store.getState();
    const nextValue = updater(value);
    if (nextValue === value) return false;
    store.setState({ value: addUpdatedAt(nextValue, value, clock) });
    return true;
  }

  function writeValue() {
    return didSucceed(collection.write(id, store.getState().value));
  }

  function isReady() {
    return store.getState().status === 'ready';
  }

  /** Replaces the value with the stored `record`, and applies the deferred updates to it. */
  async function applyRecord(record, problem) {
    const updaters = deferredUpdaters;
    deferredUpdaters = [];
    store.setState({ value: { ...defaultValue, ...record } });
    const changeCount = updaters.filter(applyUpdater).length;
    setProblem('ready', problem);
    if (changeCount > 0) await writeValue();
  }

  async function readKey() {
    const result = await collection.read(id);
    if (result.problem === 'corrupt') await persistence.copyToRecoveryKey(key, result.value);
    return result;
  }

  async function readValue() {
    const { record, problem = null } = await readKey().catch(() => ({ problem: 'readFailed' }));
    // A restore during the read has already supplied a newer record.
    if (isReady()) return;
    if (problem === 'readFailed' || problem === 'newerFormat') setProblem('error', problem);
    else await applyRecord(record, problem);
  }

  async function load() {
    if (isReady()) return;
    activeLoad ??= readValue().finally(() => {
      activeLoad = null;
    });
    await activeLoad;
  }

  /** `updater(value)` returns the next value. Resolves to whether storage accepted it. */
  async function update(updater) {
    const hasChanged = applyUpdater(updater);
    if (isReady()) return hasChanged ? writeValue() : !collection.hasFailedWrite(id);
    deferredUpdaters.push(updater);
    await load();
    return isReady() && !collection.hasFailedWrite(id);
  }

  collection.addRestoreListener((items) => {
    const item = items.find((other) => other.id === id);
    if (item) applyRecord(item.record, null);
  });

  /** Updates only `fields`. */
  function change(fields) {
    return update((value) => ({ ...value, ...fields }));
  }

  return { ...store, load, update, change, getValue: () => store.getState().value };
}
