import { createKeyValueStore } from './indexedDb';

export function createSketchStoreStub() {
  const store = createKeyValueStore('tarn-sketches');

  return {
    save: (id, pngBase64) => store.setEntries([[id, `data:image/png;base64,${pngBase64}`]]),

    async load(id) {
      const [dataUri] = await store.getValues([id]);
      return dataUri;
    },

    remove: (id) => store.removeKeys([id]),
    removeAll: async () => store.removeKeys(await store.getKeys()),
  };
}
