import { createRecordStore } from '../../../src/stores/createRecordStore';
import { serializeRecord } from '../../../src/stores/persistence/serialization';
import { READ_METHODS, WRITE_METHODS } from '../../fakes/storage';
import { DAY_MS } from '../../support/seedData';
import {
  CORRUPT_VALUE,
  createDependencies,
  flushPromises,
  NEWER_VALUE,
} from './createDependencies';

const OVERSIZED_VALUE = 'x'.repeat(3_000_000);

function launch(previousStorage) {
  const dependencies = createDependencies(previousStorage);
  const definition = { name: 'notes', isValid: ({ text }) => typeof text === 'string' };
  const notes = createRecordStore(definition, dependencies, { first: 2, max: 4 });
  return { ...dependencies, notes };
}

function launchWithNotes(...ids) {
  const app = launch();
  ids.forEach((id) =>
    app.storage.values.set(`tarn:notes:${id}`, serializeRecord({ id, text: id })),
  );
  return app;
}

function getTexts(notes) {
  return [...notes.getState().recordsById.values()].map(({ text }) => text).sort();
}

async function readAfterRelaunch(storage) {
  const { notes } = launch(storage);
  await notes.loadAll();
  return getTexts(notes);
}

describe('reading', () => {
  test('the first batch holds the newest records', async () => {
    const { notes } = launchWithNotes('a', 'c', 'b');
    await notes.loadFirstBatch();
    expect(getTexts(notes)).toEqual(['b', 'c']);
  });

  test('concurrent loads read each record once', async () => {
    const { notes, storage } = launchWithNotes('a', 'b', 'c');
    await Promise.all([notes.loadAll(), notes.loadAll(), notes.loadFirstBatch()]);
    expect(storage.calls.flatMap(({ keys }) => keys)).toHaveLength(3);
  });

  test.each([[['getAllKeys']], [['multiGet', 'getItem']]])(
    'a failure of %s is an error, not an empty collection',
    async (methods) => {
      const { notes, storage } = launchWithNotes('a');
      storage.failCalls(methods);
      await notes.loadAll();
      expect(notes.getState()).toMatchObject({ status: 'error', hasMore: true, corruptCount: 0 });
    },
  );

  test('a load after a failed batch reads the remaining records', async () => {
    const { notes, storage } = launchWithNotes('a', 'b', 'c');
    await notes.loadFirstBatch();
    storage.failCalls(READ_METHODS);
    await notes.loadAll();
    storage.stopFailing();
    await notes.loadAll();
    expect(getTexts(notes)).toEqual(['a', 'b', 'c']);
  });

  test.each([
    ['truncated', CORRUPT_VALUE, 'corruptCount'],
    ['invalid', serializeRecord({ id: 'b' }), 'corruptCount'],
    ['null', 'null', 'corruptCount'],
    ['oversized', OVERSIZED_VALUE, 'corruptCount'],
    ['newer', NEWER_VALUE, 'newerFormatCount'],
  ])('a %s record is counted, untouched and hides no other', async (_, value, countName) => {
    const { notes, storage } = launchWithNotes('a', 'c');
    storage.values.set('tarn:notes:b', value);
    await notes.loadAll();
    expect([getTexts(notes), notes.getState()[countName]]).toEqual([['a', 'c'], 1]);
    expect(storage.calls.filter(({ method }) => WRITE_METHODS.includes(method))).toEqual([]);
  });

  test('an oversized record that is alone in its batch does not fail the load', async () => {
    const { notes, storage } = launchWithNotes('b', 'c');
    storage.values.set('tarn:notes:a', OVERSIZED_VALUE);
    await notes.loadAll();
    expect(notes.getState()).toMatchObject({ status: 'ready', hasMore: false, corruptCount: 1 });
  });

  test('a slow read does not undo a save or a removal', async () => {
    const { notes, storage } = launchWithNotes('a', 'b');
    const stalePairs = [...storage.values];
    storage.multiGet = async () => {
      await Promise.all([notes.save({ id: 'a', text: 'edited' }), notes.remove('b')]);
      return stalePairs;
    };
    await notes.loadAll();
    expect(getTexts(notes)).toEqual(['edited']);
  });
});

describe('writing', () => {
  test('a save writes only its own record', async () => {
    const { notes, storage } = launchWithNotes('a', 'b');
    await notes.save({ id: 'a', text: 'edited' });
    expect(storage.calls).toMatchObject([{ method: 'setItem', keys: ['tarn:notes:a'] }]);
  });

  test('a failed save resolves to false and keeps the record in memory', async () => {
    const { notes, storage } = launch();
    storage.failCalls(WRITE_METHODS);
    expect(await notes.save({ id: 'a', text: 'kept' })).toBe(false);
    expect(getTexts(notes)).toEqual(['kept']);
  });

  test('a retry stores a failed save', async () => {
    const { notes, storage, persistence } = launch();
    storage.failCalls(WRITE_METHODS);
    await notes.save({ id: 'a', text: 'kept' });
    storage.stopFailing();
    await persistence.retryFailures();
    expect(await readAfterRelaunch(storage)).toEqual(['kept']);
  });

  test.each([
    [0, []],
    [1, ['first']],
    [2, ['first', 'second']],
    [3, ['edited', 'second']],
    [4, ['edited']],
  ])('a relaunch after %i writes shows exactly those writes', async (writeCount, expectedTexts) => {
    const { notes, storage } = launch();
    const actions = [
      () => notes.save({ id: 'a', text: 'first' }),
      () => notes.save({ id: 'b', text: 'second' }),
      () => notes.save({ id: 'a', text: 'edited' }),
      () => notes.remove('b'),
    ];
    for (const action of actions.slice(0, writeCount)) await action();
    storage.holdCalls(WRITE_METHODS);
    actions[writeCount]?.();
    await flushPromises();
    expect(await readAfterRelaunch(storage)).toEqual(expectedTexts);
  });
});

describe('with the clock set backwards', () => {
  test('updatedAt still increases', async () => {
    const { notes, clock } = launch();
    await notes.save({ id: 'a', text: 'first' });
    const firstUpdatedAt = notes.getRecord('a').updatedAt;
    clock.nowMs -= DAY_MS;
    await notes.save({ id: 'a', text: 'second' });
    expect(notes.getRecord('a').updatedAt > firstUpdatedAt).toBe(true);
  });

  test('a new id still sorts after the stored ones', async () => {
    const first = launch();
    const firstId = first.notes.createId();
    await first.notes.save({ id: firstId, text: 'first' });
    const { notes, clock } = launch(first.storage);
    clock.nowMs -= DAY_MS;
    await notes.loadFirstBatch();
    expect(notes.createId() > firstId).toBe(true);
  });
});

test('ids created in one millisecond sort in creation order', () => {
  const { notes } = launch();
  const ids = Array.from({ length: 50 }, notes.createId);
  expect([...new Set(ids)].sort()).toEqual(ids);
});
