import { Buffer } from 'node:buffer';

export const READ_METHODS = ['getAllKeys', 'getItem', 'multiGet'];
export const WRITE_METHODS = ['setItem', 'multiSet', 'removeItem', 'multiRemove'];

// The size of Android's CursorWindow. A larger row can be written but not read.
const MAXIMUM_ROW_BYTES = 2 * 1024 * 1024;

function countBytes(values) {
  return values.reduce((total, value) => total + Buffer.byteLength(value ?? ''), 0);
}

function createDefaultError(method) {
  return new Error(WRITE_METHODS.includes(method) ? 'database or disk is full' : 'disk I/O error');
}

/**
 * In-memory AsyncStorage. `values` is the stored data. `calls` has one `{ method, keys, byteCount }`
 * per call, where `byteCount` is the UTF-8 size of the values passed in or read.
 */
export function createFakeStorage() {
  const values = new Map();
  const calls = [];
  const holds = new Set();
  let failures = [];

  async function runCall(method, keys, operation, byteCount = 0) {
    const call = { method, keys, byteCount };
    calls.push(call);
    for (const hold of [...holds]) {
      if (hold.methods.includes(method)) {
        await hold.released;
      }
    }
    const failure = failures.find(({ predicate }) => predicate({ method, keys }));
    if (failure) {
      throw failure.error ?? createDefaultError(method);
    }
    return operation(call);
  }

  function readValue(key, call) {
    const value = values.get(key) ?? null;
    const byteCount = countBytes([value]);
    if (byteCount > MAXIMUM_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    call.byteCount += byteCount;
    return value;
  }

  async function writeEntries(method, entries) {
    // AsyncStorage 2.2.0 also throws for an empty multiSet.
    if (entries.length === 0) {
      throw new Error(`${method} requires at least one entry`);
    }
    await runCall(
      method,
      entries.map(([key]) => key),
      () => entries.forEach(([key, value]) => values.set(key, value)),
      countBytes(entries.map(([, value]) => value)),
    );
  }

  async function removeKeys(method, keys) {
    await runCall(method, keys, () => keys.forEach((key) => values.delete(key)));
  }

  /** Rejects each call for which `predicate({ method, keys })` is true, until `stopFailing`. */
  function failWhen(predicate, error) {
    failures.push({ predicate, error });
  }

  return {
    getAllKeys: () => runCall('getAllKeys', [], () => [...values.keys()]),
    getItem: (key) => runCall('getItem', [key], (call) => readValue(key, call)),
    multiGet: (keys) =>
      runCall('multiGet', keys, (call) => keys.map((key) => [key, readValue(key, call)])),
    setItem: (key, value) => writeEntries('setItem', [[key, value]]),
    multiSet: (entries) => writeEntries('multiSet', entries),
    removeItem: (key) => removeKeys('removeItem', [key]),
    multiRemove: (keys) => removeKeys('multiRemove', keys),

    values,
    calls,
    failWhen,
    failCalls: (methods, error) => failWhen(({ method }) => methods.includes(method), error),

    stopFailing() {
      failures = [];
    },

    /** Delays calls to `methods`, and their effects, until the returned function is called. */
    holdCalls(methods) {
      let release;
      const released = new Promise((resolve) => {
        release = resolve;
      });
      const hold = { methods, released };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        release();
      };
    },
  };
}
