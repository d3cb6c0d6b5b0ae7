// The encrypted container of a backup. docs/privacy.md describes the layout.
import { FORMAT_VERSION } from '../persistence/serialization';
import { BackupError, rejectAs } from './BackupError';

export const MAX_BACKUP_MEGABYTES = 100;

const MAGIC = 'TARNBKUP';
const VERSION_OFFSET = 8;
const FILE_SIZE_OFFSET = 12;
const SALT_OFFSET = 16;
const CODE_CHECK_OFFSET = 32;
const CHECKSUM_OFFSET = 48;
const HEADER_SIZE = 64;
const FIELD_SIZE = 16;
const UINT32_SIZE = 4;
// A 12-byte nonce and a 16-byte tag.
const ENCRYPTION_OVERHEAD = 28;

function encodeText(text) {
  return new TextEncoder().encode(text);
}

function encodeUint32(value) {
  const bytes = new Uint8Array(UINT32_SIZE);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

function readUint32(bytes, offset) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset);
}

function readField(bytes, offset) {
  return bytes.slice(offset, offset + FIELD_SIZE);
}

function joinBytes(...parts) {
  return Uint8Array.from(parts.flatMap((part) => [...part]));
}

export function areBytesEqual(first, second) {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

// The code is random and holds 142 bits, so it needs no slow password hash.
async function deriveSecrets(code, salt, crypto) {
  const hashCode = (purpose) => crypto.sha256(joinBytes(salt, encodeText(`${purpose}:${code}`)));
  return { key: await hashCode('key'), codeCheck: readField(await hashCode('check'), 0) };
}

async function computeChecksum(bytes, crypto) {
  return readField(await crypto.sha256(bytes.slice(0, CHECKSUM_OFFSET)), 0);
}

// Binds a chunk to its file and its position, so that none can be dropped, moved or swapped.
function createAdditionalData(bytes, chunkIndex) {
  return joinBytes(bytes.subarray(0, HEADER_SIZE), encodeUint32(chunkIndex));
}

export function assertSizeAllowed(byteCount) {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) throw new BackupError('tooLarge');
}

/** Returns the size of the file that holds the plaintext `chunks`. */
export function getFileSize(chunks) {
  const overhead = UINT32_SIZE + ENCRYPTION_OVERHEAD;
  return chunks.reduce((size, chunk) => size + overhead + chunk.length, HEADER_SIZE);
}

/** Resolves to the bytes of a backup file. `chunks` is an array of Uint8Array. */
export async function encryptChunks(chunks, code, crypto, onProgress) {
  const bytes = new Uint8Array(getFileSize(chunks));
  const salt = crypto.getRandomBytes(FIELD_SIZE);
  const { key, codeCheck } = await deriveSecrets(code, salt, crypto);
  bytes.set(encodeText(MAGIC));
  bytes.set(encodeUint32(FORMAT_VERSION), VERSION_OFFSET);
  bytes.set(encodeUint32(bytes.length), FILE_SIZE_OFFSET);
  bytes.set(salt, SALT_OFFSET);
  bytes.set(codeCheck, CODE_CHECK_OFFSET);
  bytes.set(await computeChecksum(bytes, crypto), CHECKSUM_OFFSET);

  let offset = HEADER_SIZE;
  for (const [index, chunk] of chunks.entries()) {
    const sealedBytes = await crypto.encrypt(key, chunk, createAdditionalData(bytes, index));
    bytes.set(encodeUint32(sealedBytes.length), offset);
    bytes.set(sealedBytes, offset + UINT32_SIZE);
    offset += UINT32_SIZE + sealedBytes.length;
    onProgress(offset / bytes.length);
  }
  return bytes;
}

/** Rejects with a `BackupError` for each problem that shows without the recovery code. */
export async function validateHeader(bytes, crypto) {
  const expectedMagic = encodeText(MAGIC).subarray(0, bytes.length);
  if (!areBytesEqual(bytes.subarray(0, MAGIC.length), expectedMagic)) {
    throw new BackupError('notBackup');
  }
  if (bytes.length < HEADER_SIZE) throw new BackupError('truncated');
  if (readUint32(bytes, VERSION_OFFSET) > FORMAT_VERSION) throw new BackupError('newerFormat');
  if (!areBytesEqual(await computeChecksum(bytes, crypto), readField(bytes, CHECKSUM_OFFSET))) {
    throw new BackupError('damaged');
  }
  if (bytes.length < readUint32(bytes, FILE_SIZE_OFFSET)) throw new BackupError('truncated');
}

export async function isCodeCorrect(bytes, code, crypto) {
  const { codeCheck } = await deriveSecrets(code, readField(bytes, SALT_OFFSET), crypto);
  return areBytesEqual(codeCheck, readField(bytes, CODE_CHECK_OFFSET));
}

/** Calls `onChunk(plaintextBytes, progress)` for each chunk of a file with a valid header. */
export async function decryptChunks(bytes, code, crypto, onChunk) {
  if (!(await isCodeCorrect(bytes, code, crypto))) throw new BackupError('wrongCode');
  const { key } = await deriveSecrets(code, readField(bytes, SALT_OFFSET), crypto);
  const fileSize = readUint32(bytes, FILE_SIZE_OFFSET);
  for (let offset = HEADER_SIZE, index = 0; offset < fileSize; index += 1) {
    const start = offset + UINT32_SIZE;
    offset = start + readUint32(bytes, offset);
    if (offset > fileSize) throw new BackupError('damaged');
    const additionalData = createAdditionalData(bytes, index);
    const decryption = crypto.decrypt(key, bytes.slice(start, offset), additionalData);
    onChunk(await rejectAs('damaged', decryption), offset / fileSize);
  }
}
