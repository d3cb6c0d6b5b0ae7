import { parseRecord, serializeRecord } from './serialization';

export const KEY_PREFIX = 'tarn:';

/**
 * The stored records of one type, each under `tarn:<name>:<id>`. A bounded value has no id and is
 * stored under `tarn:<name>`.
 *
 * `definition` has:
 * - `name`: the key segment;
 * - `isValid(record)`: false marks a stored record as corrupt;
 * - `isBackedUp` (default true): false keeps the collection out of backups;
 * - `merge(localRecord, backupRecord)` (optional): the record to keep on restore, instead of the
 *   one with the later `updatedAt`;
 * - `getContent(record)` (optional): on restore, both records are kept when this value differs.
 */
export function createCollection(definition, { storage, writeQueue }) {
  const baseKey = `${KEY_PREFIX}${definition.name}`;
  const idPrefix = `${baseKey}:`;

  function getKey(id) {
    return id === undefined ? baseKey : idPrefix + id;
  }

  function parseValue(id, value) {
    return value === null ? { id } : { id, value, ...parseRecord(value, definition.isValid) };
  }

  /** Resolves to the stored ids, newest first. */
  async function listIds() {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(idPrefix))
      .map((key) => key.slice(idPrefix.length))
      .sort()
      .reverse();
  }

  /** Resolves to `{ id, record }`, `{ id, value, problem }`, or `{ id }` for a missing key. */
  async function read(id) {
    return parseValue(id, await storage.getItem(getKey(id)));
  }

  // One unreadable row rejects a whole multiGet, and must not hide the other records.
  async function readIndividually(ids, batchError) {
    const outcomes = await Promise.allSettled(ids.map(read));
    if (outcomes.every((outcome) => outcome.status === 'rejected')) throw batchError;
    return outcomes.map(
      (outcome, index) => outcome.value ?? { id: ids[index], problem: 'corrupt' },
    );
  }

  /** Resolves to one `read` result for each id. Rejects when no id can be read. */
  function readBatch(ids) {
    return storage.multiGet(ids.map(getKey)).then(
      (pairs) => pairs.map(([key, value]) => parseValue(key.slice(idPrefix.length), value)),
      (error) => readIndividually(ids, error),
    );
  }

  return {
    definition,
    getKey,
    listIds,
    read,
    readBatch,
    write: (id, record) => writeQueue.write(getKey(id), serializeRecord(record)),
    remove: (id) => writeQueue.write(getKey(id), null),
    hasFailedWrite: (id) => writeQueue.status.getState().failedKeys.includes(getKey(id)),
  };
}
