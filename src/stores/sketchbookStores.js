import { getSketchContent, isValidSketch, mergeSketches } from '../domain/sketch';
import { createRecordStore } from './createRecordStore';
import { didSucceed } from './didSucceed';

// A sketch can be hundreds of times the size of a journal entry.
const BATCH_SIZES = { first: 12, max: 48 };

/**
 * A record store of sketches, plus their PNGs. Strokes are the source of truth. Saving strokes
 * sets `thumbnailPath` to null, and only a completed PNG write sets it again, so an interruption
 * between the two writes cannot pass an old PNG off as current. Files are always found by id.
 */
function createSketchesStore(dependencies) {
  const { sketchStore } = dependencies;
  const records = createRecordStore(
    {
      name: 'sketches',
      isValid: isValidSketch,
      getContent: getSketchContent,
      merge: mergeSketches,
    },
    dependencies,
    BATCH_SIZES,
  );
  let lastFileTask = Promise.resolve();

  // File changes run in order, so that a slow write cannot land after a removal.
  function enqueueFileTask(task) {
    lastFileTask = lastFileTask.then(task, task);
    return lastFileTask;
  }

  function hasCurrentStrokes(sketch) {
    return records.getRecord(sketch.id)?.strokes === sketch.strokes;
  }

  /** Resolves to the URI of the PNG, or to null when it is missing, unreadable or out of date. */
  async function loadImageUri(sketch) {
    if (sketch.thumbnailPath === null) return null;
    return sketchStore.load(sketch.id).catch(() => null);
  }

  /** Resolves to the URI, or to null when the write failed or `sketch` has changed since. */
  function saveImage(sketch, pngBase64) {
    return enqueueFileTask(async () => {
      if (!hasCurrentStrokes(sketch)) return null;
      const isWritten = await didSucceed(sketchStore.save(sketch.id, pngBase64));
      if (!isWritten || !hasCurrentStrokes(sketch)) return null;
      const thumbnailPath = `sketches/${sketch.id}.png`;
      const record = records.getRecord(sketch.id);
      if (record.thumbnailPath !== thumbnailPath) await records.save({ ...record, thumbnailPath });
      return loadImageUri({ ...record, thumbnailPath });
    });
  }

  /** Removes the PNG first and keeps the record if that fails, so no PNG outlives its sketch. */
  function remove(id) {
    return enqueueFileTask(
      async () => (await didSucceed(sketchStore.remove(id))) && records.remove(id),
    );
  }

  return {
    ...records,
    save: (sketch) => records.save({ ...sketch, thumbnailPath: null }),
    remove,
    loadImageUri,
    saveImage,
  };
}

export function createSketchbookStores(dependencies) {
  return { sketches: createSketchesStore(dependencies) };
}
