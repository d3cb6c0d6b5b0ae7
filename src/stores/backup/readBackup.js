import { BackupError, rejectAs } from './BackupError';
import { assertSizeAllowed, decryptChunks, validateHeader } from './fileFormat';
import { isRestorable } from './records';

/** Resolves to the bytes of the picked `file`, once its size and header have been validated. */
export async function readBackupFile(file, { crypto }) {
  assertSizeAllowed(file.size);
  const bytes = await rejectAs('fileReadFailed', file.readBytes());
  // Some document providers report no size.
  assertSizeAllowed(bytes.length);
  await validateHeader(bytes, crypto);
  return bytes;
}

/**
 * Decrypts and validates a whole backup, and writes nothing. Resolves to `{ createdAt, counts,
 * invalidCount, itemsByCollection }`; the last maps a collection to its `{ id, record }` items.
 */
export async function openBackup({ bytes, code, onProgress }, { persistence, crypto }) {
  const collectionsByName = new Map(
    persistence.getCollections().map((collection) => [collection.definition.name, collection]),
  );
  const backup = { createdAt: null, counts: {}, invalidCount: 0, itemsByCollection: new Map() };

  function addItem({ collection: name, id, record }) {
    const collection = collectionsByName.get(name);
    // Only a later version of the app has a collection that this one lacks.
    if (!collection) throw new BackupError('newerFormat');
    if (collection.definition.isBackedUp === false) return;
    if (!isRestorable({ id, record }, collection)) {
      backup.invalidCount += 1;
      return;
    }
    if (!backup.itemsByCollection.has(collection)) backup.itemsByCollection.set(collection, []);
    backup.itemsByCollection.get(collection).push({ id, record });
    backup.counts[name] = (backup.counts[name] ?? 0) + 1;
  }

  function addChunk(chunk, progress) {
    const values = JSON.parse(new TextDecoder().decode(chunk));
    backup.createdAt ??= values.shift().createdAt;
    values.forEach(addItem);
    onProgress(progress);
  }

  await rejectAs('damaged', decryptChunks(bytes, code, crypto, addChunk));
  return backup;
}
