/** `files` maps a sketch id to its base64 PNG. `shouldFailWrites` rejects saves and removals. */
export function createFakeSketchStore() {
  const files = new Map();

  function checkWritable() {
    if (sketchStore.shouldFailWrites) {
      throw new Error('No space left on device');
    }
  }

  const sketchStore = {
    files,
    documentDirectory: 'file:///documents',
    shouldFailWrites: false,
    loadedIds: [],

    async save(id, pngBase64) {
      checkWritable();
      files.set(id, pngBase64);
    },

    async load(id) {
      sketchStore.loadedIds.push(id);
      return files.has(id) ? `${sketchStore.documentDirectory}/sketches/${id}.png` : null;
    },

    async remove(id) {
      checkWritable();
      files.delete(id);
    },

    async removeAll() {
      checkWritable();
      files.clear();
    },
  };
  return sketchStore;
}
