import { format } from 'date-fns/format';

import { BackupError, rejectAs } from './BackupError';
import { splitIntoBatches } from './batches';
import { areBytesEqual, assertSizeAllowed, encryptChunks, getFileSize } from './fileFormat';
import { getBackedUpCollections, isRestorable } from './records';

// Expo's TextDecoder is written in JavaScript. This many characters decode within about a frame.
const CHUNK_LENGTH = 128_000;
const READ_PROGRESS_SHARE = 0.7;

/** Packs values into chunks of UTF-8, each a JSON array of about `CHUNK_LENGTH` characters. */
function createChunkWriter() {
  const chunks = [];
  let texts = [];
  let textLength = 0;

  function flush() {
    chunks.push(new TextEncoder().encode(`[${texts.join(',')}]`));
    texts = [];
    textLength = 0;
    assertSizeAllowed(getFileSize(chunks));
  }

  return {
    add(value) {
      // JSON.stringify escapes lone surrogates, which UTF-8 cannot represent.
      const text = JSON.stringify(value);
      texts.push(text);
      textLength += text.length;
      if (textLength >= CHUNK_LENGTH) flush();
    },
    finish() {
      flush();
      return chunks;
    },
  };
}

async function serializeRecords(persistence, createdAt, onProgress) {
  const keys = await persistence.listKeys();
  const batches = getBackedUpCollections(persistence).flatMap((collection) =>
    splitIntoBatches(collection.selectIds(keys)).map((ids) => ({ collection, ids })),
  );
  const writer = createChunkWriter();
  const counts = {};
  let unreadableCount = 0;

  writer.add({ createdAt });
  for (const [index, { collection, ids }] of batches.entries()) {
    const { name } = collection.definition;
    for (const { id, record, problem } of await collection.readBatch(ids)) {
      if (record && isRestorable({ id, record }, collection)) {
        writer.add({ collection: name, id, record });
        counts[name] = (counts[name] ?? 0) + 1;
      } else if (record || problem) {
        unreadableCount += 1;
      }
    }
    onProgress((index + 1) / batches.length);
  }
  return { chunks: writer.finish(), counts, unreadableCount };
}

async function verifyFile(file, expectedBytes, crypto) {
  const storedDigest = await crypto.sha256(await file.readBytes());
  if (!areBytesEqual(storedDigest, await crypto.sha256(expectedBytes))) {
    throw new BackupError('verificationFailed');
  }
}

/**
 * Writes a backup to `directory` and reads it back. Resolves to `{ fileName, createdAt, counts,
 * unreadableCount }`, where `counts` maps a collection name to its number of records.
 */
export async function createBackup({ directory, code, onProgress }, dependencies) {
  const { persistence, backupFiles, clock, crypto } = dependencies;
  const createdAt = new Date(clock.now()).toISOString();
  const fileName = `tarn-backup-${format(createdAt, 'yyyy-MM-dd-HHmmss')}.tarn`;

  const { chunks, counts, unreadableCount } = await rejectAs(
    'storageReadFailed',
    serializeRecords(persistence, createdAt, (progress) =>
      onProgress(progress * READ_PROGRESS_SHARE),
    ),
  );
  const bytes = await encryptChunks(chunks, code, crypto, (progress) =>
    onProgress(READ_PROGRESS_SHARE + progress * (1 - READ_PROGRESS_SHARE)),
  );
  const file = await rejectAs('fileWriteFailed', backupFiles.writeFile(directory, fileName, bytes));
  try {
    await verifyFile(file, bytes, crypto);
  } catch {
    await rejectAs('verificationFailed', file.remove());
    throw new BackupError('verificationFailed');
  }
  return { fileName, createdAt, counts, unreadableCount };
}
