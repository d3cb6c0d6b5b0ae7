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

  async function readValue() {
    const { record, value, problem = null } = await collection.read(id);
    if (problem === 'newerFormat') return setProblem('error', problem);
    if (problem === 'corrupt') await persistence.copyToRecoveryKey(key, value);
    const updaters = deferredUpdaters;
    deferredUpdaters = [];
    store.setState({ value: { ...defaultValue, ...record } });
    const changeCount = updaters.filter(applyUpdater).length;
    setProblem('ready', problem);
    if (changeCount > 0) await writeValue();
  }

  async function load() {
    if (store.getState().status === 'ready') return;
    activeLoad ??= readValue()
      .catch(() => setProblem('error', 'readFailed'))
      .finally(() => {
        activeLoad = null;
      });
    await activeLoad;
  }

  /** `updater(value)` returns the next value. Resolves to whether storage accepted it. */
  async function update(updater) {
    const hasChanged = applyUpdater(updater);
    if (store.getState().status === 'ready') {
      return hasChanged ? writeValue() : !collection.hasFailedWrite(id);
    }
    deferredUpdaters.push(updater);
    await load();
    return store.getState().status === 'ready' && !collection.hasFailedWrite(id);
  }

  collection.addRestoreListener((items) => {
    const item = items.find((other) => other.id === id);
    if (!item) return;
    const { status } = store.getState();
    if (status === 'error') load();
    if (status !== 'ready') return;
    store.setState({ value: { ...defaultValue, ...item.record } });
    setProblem('ready', null);
  });

  return { ...store, load, update, getValue: () => store.getState().value };
}
