import { createWriteQueue } from '../../../src/stores/persistence/writeQueue';
import { createFakeStorage, WRITE_METHODS } from '../../fakes/storage';
import { createDependencies, flushPromises } from './createDependencies';

describe('removeBatch', () => {
  function createNotes() {
    const { persistence, storage } = createDependencies();
    ['a', 'b', 'c'].forEach((id) => storage.values.set(`tarn:notes:${id}`, '{}'));
    return { storage, notes: persistence.defineCollection({ name: 'notes' }) };
  }

  test('removes its ids with one storage call', async () => {
    const { notes, storage } = createNotes();
    await notes.removeBatch(['a', 'c']);
    expect(storage.calls).toMatchObject([
      { method: 'multiRemove', keys: ['tarn:notes:a', 'tarn:notes:c'] },
    ]);
  });

  test('rejects when storage fails', async () => {
    const { notes, storage } = createNotes();
    storage.failCalls(WRITE_METHODS);
    await expect(notes.removeBatch(['a'])).rejects.toThrow('disk is full');
  });
});

describe('write queue', () => {
  let storage;
  let queue;

  beforeEach(() => {
    storage = createFakeStorage();
    queue = createWriteQueue(storage);
  });

  async function failWrite(key, value) {
    storage.failCalls(WRITE_METHODS);
    await expect(queue.write(key, value)).rejects.toThrow('disk is full');
    storage.stopFailing();
  }

  /** Resolves to a function that lets the write finish. */
  async function startSlowWrite(key, value) {
    const release = storage.holdCalls(['setItem']);
    queue.write(key, value);
    await flushPromises();
    return release;
  }

  test('a write waits for the running write to its key', async () => {
    await startSlowWrite('key', 'first');
    queue.write('key', 'second');
    await flushPromises();
    expect(storage.calls).toHaveLength(1);
  });

  test('a write does not wait for another key', async () => {
    await startSlowWrite('key', 'first');
    await queue.writeBatch([['other', 'second']]);
    expect(storage.values.get('other')).toBe('second');
  });

  test('of the waiting values, only the latest is written', async () => {
    const release = await startSlowWrite('key', 'first');
    const writes = [queue.write('key', 'second'), queue.write('key', 'third')];
    release();
    await Promise.all(writes);
    expect([storage.values.get('key'), storage.calls.length]).toEqual(['third', 2]);
  });

  test('a removal is not undone by a slow earlier write', async () => {
    const release = await startSlowWrite('key', 'first');
    const removal = queue.write('key', null);
    release();
    await removal;
    expect(storage.values.size).toBe(0);
  });

  test('a batch is not undone by a slow earlier write', async () => {
    const release = await startSlowWrite('key', 'first');
    const batch = queue.writeBatch([['key', 'second']]);
    await flushPromises();
    release();
    await batch;
    expect(storage.values.get('key')).toBe('second');
  });

  test('a key that is removed while its batch waits stays removed', async () => {
    storage.values.set('key', 'first');
    await Promise.all([queue.writeBatch([['key', 'second']]), queue.write('key', null)]);
    expect(storage.values.size).toBe(0);
  });

  test('a failed write is reported by key', async () => {
    await failWrite('key', 'first');
    expect(queue.status.getState().failedKeys).toEqual(['key']);
  });

  test('a retry stores the value of a failed write', async () => {
    await failWrite('key', 'first');
    await queue.retryFailedWrites();
    expect([storage.values.get('key'), queue.status.getState().failedKeys]).toEqual(['first', []]);
  });

  test('a retry does not bring back a value that a later write replaced', async () => {
    await failWrite('key', 'first');
    await queue.write('key', 'second');
    await queue.retryFailedWrites();
    expect(storage.values.get('key')).toBe('second');
  });

  test('a retry repeats a failed removal', async () => {
    storage.values.set('key', 'first');
    await failWrite('key', null);
    await queue.retryFailedWrites();
    expect(storage.values.size).toBe(0);
  });
});

describe('persistence', () => {
  let storage;
  let persistence;
  let notes;

  beforeEach(() => {
    ({ storage, persistence } = createDependencies());
    notes = persistence.defineCollection({ name: 'notes', isValid: () => true });
  });

  test.each(['notes', 'notes:drafts'])('the overlapping name "%s" is refused', (name) => {
    expect(() => persistence.defineCollection({ name })).toThrow('must be unique');
  });

  test('a collection does not list the keys of a name that it prefixes', async () => {
    storage.values.set('tarn:notesArchive:a', '');
    expect(await notes.listIds()).toEqual([]);
  });

  test('a stored value carries the format version', async () => {
    await notes.write('a', { text: 'Hi' });
    expect(storage.values.get('tarn:notes:a')).toBe('{"version":1,"data":{"text":"Hi"}}');
  });

  test('deleteAll removes only the app’s keys', async () => {
    ['tarn:settings', 'tarn:recovery:notes:1', 'other'].forEach((key) =>
      storage.values.set(key, ''),
    );
    await persistence.deleteAll();
    expect([...storage.values.keys()]).toEqual(['other']);
  });

  test('deleteAll also removes the key of a running write', async () => {
    const release = storage.holdCalls(['setItem']);
    notes.write('a', {});
    await flushPromises();
    const deletion = persistence.deleteAll();
    await flushPromises();
    release();
    await deletion;
    expect(storage.values.size).toBe(0);
  });

  test('a write after deleteAll is refused', async () => {
    await persistence.deleteAll();
    await expect(notes.write('a', {})).rejects.toThrow('closed');
  });

  test('a recovery copy after deleteAll is refused', async () => {
    await persistence.deleteAll();
    await expect(persistence.copyToRecoveryKey('tarn:notes', 'text')).rejects.toThrow('closed');
  });

  test('a failed deleteAll keeps the settings, and so the lock', async () => {
    ['tarn:settings', 'tarn:notes:a'].forEach((key) => storage.values.set(key, ''));
    storage.failCalls(['multiRemove']);
    await expect(persistence.deleteAll()).rejects.toThrow();
    expect(storage.values.has('tarn:settings')).toBe(true);
  });

  test('writes work again after a failed deleteAll', async () => {
    storage.failCalls(['getAllKeys']);
    await expect(persistence.deleteAll()).rejects.toThrow();
    await notes.write('a', {});
    expect(storage.values.has('tarn:notes:a')).toBe(true);
  });
});
