import { createValueStore } from '../../../src/stores/createValueStore';
import { serializeRecord } from '../../../src/stores/persistence/serialization';
import { createFakeStorage, READ_METHODS, WRITE_METHODS } from '../../fakes/storage';
import { DAY_MS } from '../../support/seedData';
import {
  CORRUPT_VALUE,
  createDependencies,
  flushPromises,
  NEWER_VALUE,
} from './createDependencies';

const KEY = 'tarn:list';
const STORED_VALUE = serializeRecord({ items: ['stored'] });

function launch(previousStorage) {
  const dependencies = createDependencies(previousStorage);
  const list = createValueStore(
    { name: 'list', defaultValue: { items: [] }, isValid: ({ items }) => Array.isArray(items) },
    dependencies,
  );
  const addItem = (item) => list.update(({ items }) => ({ items: [...items, item] }));
  return { ...dependencies, list, addItem };
}

function launchWithValue(value) {
  const storage = createFakeStorage();
  storage.values.set(KEY, value);
  return launch(storage);
}

function readItems(storage) {
  return JSON.parse(storage.values.get(KEY)).data.items;
}

function readRecoveryValues(storage) {
  return [...storage.values].filter(([key]) => key !== KEY).map(([, value]) => value);
}

test('a missing key loads as the default value, with no write', async () => {
  const { list, storage } = launch();
  await list.load();
  expect([list.getValue(), storage.values.size]).toEqual([{ items: [] }, 0]);
});

test('updates made before the load apply to the stored value, once each', async () => {
  const { addItem, storage } = launchWithValue(STORED_VALUE);
  await Promise.all([addItem('first'), addItem('second')]);
  expect(readItems(storage)).toEqual(['stored', 'first', 'second']);
});

test('updatedAt increases with the clock set backwards', async () => {
  const { list, addItem, clock } = launch();
  await addItem('first');
  const firstUpdatedAt = list.getValue().updatedAt;
  clock.nowMs -= DAY_MS;
  await addItem('second');
  expect(list.getValue().updatedAt > firstUpdatedAt).toBe(true);
});

describe('after a failed read', () => {
  test('an update resolves to false and overwrites nothing', async () => {
    const { addItem, storage } = launchWithValue(STORED_VALUE);
    storage.failCalls(READ_METHODS);
    expect([await addItem('new'), readItems(storage)]).toEqual([false, ['stored']]);
  });

  test('a retry stores the update on top of the stored value and clears the problem', async () => {
    const { addItem, storage, persistence } = launchWithValue(STORED_VALUE);
    storage.failCalls(READ_METHODS);
    await addItem('new');
    storage.stopFailing();
    await persistence.retryFailures();
    expect(readItems(storage)).toEqual(['stored', 'new']);
    expect(persistence.readProblems.getState()).toEqual({});
  });
});

describe('after a failed write', () => {
  test('the value stays in memory', async () => {
    const { list, addItem, storage } = launch();
    storage.failCalls(WRITE_METHODS);
    expect([await addItem('new'), list.getValue().items]).toEqual([false, ['new']]);
  });

  test('an update that changes nothing does not report the value as saved', async () => {
    const { list, addItem, storage } = launch();
    storage.failCalls(WRITE_METHODS);
    await addItem('new');
    expect(await list.update((value) => value)).toBe(false);
  });
});

test('a value in a newer format is reported and never overwritten', async () => {
  const { addItem, storage, persistence } = launchWithValue(NEWER_VALUE);
  await addItem('new');
  expect(storage.values.get(KEY)).toBe(NEWER_VALUE);
  expect(persistence.readProblems.getState()[KEY].problem).toBe('newerFormat');
});

describe('a corrupt value', () => {
  test('is reported', async () => {
    const { list, persistence } = launchWithValue(CORRUPT_VALUE);
    await list.load();
    expect(persistence.readProblems.getState()[KEY].problem).toBe('corrupt');
  });

  test('is copied to a recovery key before its key is written', async () => {
    const { addItem, storage } = launchWithValue(CORRUPT_VALUE);
    await addItem('new');
    expect([readRecoveryValues(storage), readItems(storage)]).toEqual([[CORRUPT_VALUE], ['new']]);
  });

  test('is not overwritten when the copy fails', async () => {
    const { addItem, storage } = launchWithValue(CORRUPT_VALUE);
    storage.failWhen(({ method, keys }) => method === 'setItem' && keys[0] !== KEY);
    await addItem('new');
    expect(storage.values.get(KEY)).toBe(CORRUPT_VALUE);
  });

  test('survives a relaunch while the copy is being written', async () => {
    const { addItem, storage } = launchWithValue(CORRUPT_VALUE);
    storage.holdCalls(WRITE_METHODS);
    addItem('new');
    await flushPromises();
    expect(storage.calls.at(-1).keys).toEqual(['tarn:recovery:list:1']);
    expect(storage.values.get(KEY)).toBe(CORRUPT_VALUE);
  });

  test('is copied once over several launches', async () => {
    const { list, storage } = launchWithValue(CORRUPT_VALUE);
    await list.load();
    await launch(storage).list.load();
    expect(readRecoveryValues(storage)).toEqual([CORRUPT_VALUE]);
  });

  test('does not replace the copy of an earlier corrupt value', async () => {
    const { list, storage } = launchWithValue(CORRUPT_VALUE);
    await list.load();
    storage.values.set(KEY, '{');
    await launch(storage).list.load();
    expect(readRecoveryValues(storage)).toEqual([CORRUPT_VALUE, '{']);
  });
});

describe('a restore', () => {
  function restoreItems(persistence, items) {
    const [collection] = persistence.getCollections();
    return collection.writeRestored([{ record: { items } }]);
  }

  test('is kept by a load that read a corrupt value before it', async () => {
    const { list, addItem, persistence, storage } = launchWithValue(CORRUPT_VALUE);
    const releaseRecoveryCopy = storage.holdCalls(['setItem']);
    const load = list.load();
    await flushPromises();
    await restoreItems(persistence, ['restored']);
    releaseRecoveryCopy();
    await load;
    await addItem('new');
    expect(readItems(storage)).toEqual(['restored', 'new']);
  });

  test('keeps the updates made while the value was unreadable', async () => {
    const { addItem, persistence, storage } = launchWithValue(STORED_VALUE);
    storage.failCalls(READ_METHODS);
    await addItem('new');
    storage.stopFailing();
    await restoreItems(persistence, ['restored']);
    await flushPromises();
    expect(readItems(storage)).toEqual(['restored', 'new']);
  });
});
