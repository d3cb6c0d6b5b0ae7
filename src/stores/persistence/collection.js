import { parseRecord, serializeRecord } from './serialization';

export const KEY_PREFIX = 'tarn:';

/**
 * The stored records of one type, each under `tarn:<name>:<id>`. A bounded value has no id and is
 * stored under `tarn:<name>`. Reads include the values of pending and failed writes.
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
  const restoreListeners = [];

  function getKey(id) {
    return id === undefined ? baseKey : idPrefix + id;
  }

  function parseValue(id, storedValue) {
    const value = writeQueue.getLatestValue(getKey(id), storedValue);
    return value === null ? { id } : { id, value, ...parseRecord(value, definition.isValid) };
  }

  /** Returns the ids of this collection's members of `keys`; a bounded value's is undefined. */
  function selectIds(keys) {
    return keys
      .filter((key) => key === baseKey || key.startsWith(idPrefix))
      .map((key) => (key === baseKey ? undefined : key.slice(idPrefix.length)));
  }

  /** Resolves to the stored ids, newest first. */
  async function listIds() {
    const keys = writeQueue.getLatestKeys(await storage.getAllKeys());
    return selectIds(keys)
      .filter((id) => id !== undefined)
      .sort()
      .reverse();
  }

  /** Resolves to `{ id, record }`, `{ id, value, problem }`, or `{ id }` for a missing key. */
  async function read(id) {
    return parseValue(id, await storage.getItem(getKey(id)));
  }

  // One unreadable row rejects a whole multiGet, and must not hide the other records. Reading the
  // unused key `idPrefix` tells a batch of only unreadable rows from a failure of storage itself.
  async function readIndividually(ids, batchError) {
    const keys = [...ids.map(getKey), idPrefix];
    const outcomes = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    if (outcomes.every(({ status }) => status === 'rejected')) throw batchError;
    return ids.map((id, index) =>
      outcomes[index].status === 'fulfilled'
        ? parseValue(id, outcomes[index].value)
        : { id, problem: 'corrupt' },
    );
  }

  /** Resolves to one `read` result for each id. Rejects when storage cannot be read. */
  async function readBatch(ids) {
    if (ids.length === 0) return [];
    return storage.multiGet(ids.map(getKey)).then(
      (pairs) => {
        const valuesByKey = new Map(pairs);
        return ids.map((id) => parseValue(id, valuesByKey.get(getKey(id))));
      },
      (error) => readIndividually(ids, error),
    );
  }

  /** Writes each `{ id, record }` of `items`, and passes them to the stores of this collection. */
  async function writeRestored(items) {
    if (items.length === 0) return;
    const pairs = items.map(({ id, record }) => [getKey(id), serializeRecord(record)]);
    const write = writeQueue.writeBatch(pairs);
    restoreListeners.forEach((listener) => listener(items));
    await write;
  }

  /** Removes the records of `ids` with one storage call. */
  async function removeBatch(ids) {
    if (ids.length > 0) await writeQueue.writeBatch(ids.map((id) => [getKey(id), null]));
  }

  return {
    definition,
    getKey,
    selectIds,
    listIds,
    read,
    readBatch,
    writeRestored,
    removeBatch,
    addRestoreListener: (listener) => restoreListeners.push(listener),
    write: (id, record) => writeQueue.write(getKey(id), serializeRecord(record)),
    remove: (id) => writeQueue.write(getKey(id), null),
    hasFailedWrite: (id) => writeQueue.status.getState().failedKeys.includes(getKey(id)),
  };
}
