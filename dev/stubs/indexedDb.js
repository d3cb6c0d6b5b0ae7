const OBJECT_STORE_NAME = 'values';

function openDatabase(databaseName) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** A key-value store that survives a reload. Each method is one transaction. */
export function createKeyValueStore(databaseName) {
  const databasePromise = openDatabase(databaseName);

  async function runTransaction(mode, createRequests) {
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result ?? null));
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async getKeys() {
      const [keys] = await runTransaction('readonly', (store) => [store.getAllKeys()]);
      return keys;
    },

    getValues: (keys) => runTransaction('readonly', (store) => keys.map((key) => store.get(key))),

    async setEntries(entries) {
      await runTransaction('readwrite', (store) =>
        entries.map(([key, value]) => store.put(value, key)),
      );
    },

    async removeKeys(keys) {
      await runTransaction('readwrite', (store) => keys.map((key) => store.delete(key)));
    },
  };
}
