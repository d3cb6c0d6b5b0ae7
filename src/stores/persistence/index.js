import { createStore } from 'zustand/vanilla';

import { createCollection, KEY_PREFIX } from './collection';
import { createWriteQueue } from './writeQueue';

const SETTINGS_KEY = `${KEY_PREFIX}settings`;

/** The only module that calls `storage`. Every store defines its collection here. */
export function createPersistence({ storage, clock }) {
  const writeQueue = createWriteQueue(storage);
  const collections = [];
  /** Maps the key of each unreadable bounded value to `{ problem, retry }`. */
  const readProblems = createStore(() => ({}));

  function defineCollection(definition) {
    const collection = createCollection(definition, { storage, writeQueue });
    collections.push(collection);
    return collection;
  }

  function setReadProblem(key, report) {
    const { [key]: previousReport, ...otherReports } = readProblems.getState();
    if (!report && !previousReport) return;
    readProblems.setState(report ? { ...otherReports, [key]: report } : otherReports, true);
  }

  function copyToRecoveryKey(key, value) {
    const recoveryKey = `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:${clock.now()}`;
    return storage.setItem(recoveryKey, value);
  }

  function retryFailures() {
    const readRetries = Object.values(readProblems.getState()).map(({ retry }) => retry());
    return Promise.all([writeQueue.retryFailedWrites(), ...readRetries]);
  }

  /** Removes every key. After it resolves, this instance rejects all writes. */
  async function deleteAll() {
    await writeQueue.close();
    try {
      const keys = await storage.getAllKeys();
      const recordKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== SETTINGS_KEY);
      if (recordKeys.length > 0) await storage.multiRemove(recordKeys);
      // Settings go last, so that the lock still guards the records after a partial failure.
      await storage.removeItem(SETTINGS_KEY);
    } catch (error) {
      writeQueue.reopen();
      throw error;
    }
  }

  return {
    writeStatus: writeQueue.status,
    readProblems,
    getCollections: () => collections,
    defineCollection,
    setReadProblem,
    copyToRecoveryKey,
    retryFailures,
    deleteAll,
  };
}
