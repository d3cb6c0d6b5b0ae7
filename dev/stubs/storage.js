import { createKeyValueStore } from './indexedDb';

/** Uses IndexedDB, because AsyncStorage's browser build uses localStorage, which holds 5 MB. */
export function createStorageStub() {
  const store = createKeyValueStore('tarn-storage');

  return {
    getAllKeys: store.getKeys,

    async getItem(key) {
      const [value] = await store.getValues([key]);
      return value;
    },

    async multiGet(keys) {
      const values = await store.getValues(keys);
      return keys.map((key, index) => [key, values[index]]);
    },

    setItem: (key, value) => store.setEntries([[key, value]]),
    multiSet: store.setEntries,
    removeItem: (key) => store.removeKeys([key]),
    multiRemove: store.removeKeys,
  };
}
