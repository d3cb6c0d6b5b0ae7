import { KEY_PREFIX } from '../../src/stores/persistence/collection';
import { serializeRecord } from '../../src/stores/persistence/serialization';

/**
 * Returns the `[key, value]` pairs that store `data`, which maps a collection name to an array of
 * records or to one bounded value.
 */
export function createStoragePairs(data) {
  return Object.entries(data).flatMap(([name, content]) =>
    Array.isArray(content)
      ? content.map((record) => [`${KEY_PREFIX}${name}:${record.id}`, serializeRecord(record)])
      : [[`${KEY_PREFIX}${name}`, serializeRecord(content)]],
  );
}
