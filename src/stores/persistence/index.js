import { createStore } from 'zustand/vanilla';

import { createCollection, KEY_PREFIX } from './collection';
import { createWriteQueue } from './writeQueue';

const SETTINGS_KEY = `${KEY_PREFIX}settings`;

/** The only module that calls `storage`. Every store defines its collection here. */
export function createPersistence({ storage }) {
  const writeQueue = createWriteQueue(storage);
  const collections = [];
  /** Maps the key of each unreadable bounded value to `{ problem, retry }`. */
  const readProblems = createStore(() => ({}));

  function defineCollection(definition) {
    const { name } = definition;
    // A shared name, or a colon in one, would let an id address another collection's key.
    if (name.includes(':') || collections.some((other) => other.definition.name === name)) {
      throw new Error(`Collection name "${name}" must be unique and contain no colon.`);
    }
    const collection = createCollection(definition, { storage, writeQueue });
    collections.push(collection);
    return collection;
  }

  function setReadProblem(key, report) {
    const { [key]: previousReport, ...otherReports } = readProblems.getState();
    if (!report && !previousReport) return;
    readProblems.setState(report ? { ...otherReports, [key]: report } : otherReports, true);
  }

  async function listKeys() {
    return writeQueue.getLatestKeys(await storage.getAllKeys());
  }

  /** Keeps each distinct corrupt `value` of `key` once, however many launches read it. */
  async function copyToRecoveryKey(key, value) {
    const prefix = `${KEY_PREFIX}recovery:${key.slice(KEY_PREFIX.length)}:`;
    for (let copyNumber = 1; ; copyNumber += 1) {
      const storedValue = await storage.getItem(prefix + copyNumber);
      if (storedValue === value) return;
      if (storedValue === null) return writeQueue.write(prefix + copyNumber, value);
    }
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
    listKeys,
    setReadProblem,
    copyToRecoveryKey,
    retryFailedWrites: writeQueue.retryFailedWrites,
    retryFailures,
    deleteAll,
  };
}
