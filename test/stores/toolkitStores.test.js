import { createStoragePairs } from '../../dev/sampleData/storagePairs';
import { addToBackpack, EMPTY_TOOLKIT } from '../../src/domain/toolkit';
import { createIdGenerator } from '../../src/stores/ids';
import { createPersistence } from '../../src/stores/persistence';
import { createToolkitStores } from '../../src/stores/toolkitStores';
import { createFakeClock } from '../fakes/clock';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeStorage, READ_METHODS } from '../fakes/storage';
import { buildCustomTool, buildFullToolkit, buildToolkit } from '../support/toolkitData';

function createTestStores(data = {}) {
  const storage = createFakeStorage();
  createStoragePairs(data).forEach(([key, value]) => storage.values.set(key, value));
  const services = { storage, clock: createFakeClock(), crypto: createFakeCrypto() };
  const persistence = createPersistence(services);
  const createId = createIdGenerator(services);
  return { storage, persistence, ...createToolkitStores({ ...services, persistence, createId }) };
}

function getDefinition(name) {
  const collections = createTestStores().persistence.getCollections();
  return collections.find(({ definition }) => definition.name === name).definition;
}

describe('restore rules', () => {
  const { merge } = getDefinition('toolkit');

  test('the backup’s tools follow the local ones', () => {
    const localToolkit = buildToolkit({ toolIds: ['a', 'b'], backpackIds: ['b'] });
    const backupToolkit = buildToolkit({ toolIds: ['c', 'a'], backpackIds: ['c'] });

    expect(merge(localToolkit, backupToolkit)).toMatchObject({
      toolIds: ['a', 'b', 'c'],
      backpackIds: ['b', 'c'],
    });
  });

  test('tools beyond the Backpack’s 30 stay in My toolkit', () => {
    const localToolkit = buildFullToolkit();

    expect(merge(localToolkit, buildToolkit({ backpackIds: ['a'] }))).toMatchObject({
      toolIds: [...localToolkit.toolIds, 'a'],
      backpackIds: localToolkit.backpackIds,
    });
  });

  test('a second merge of the same backup changes nothing', () => {
    const backupToolkit = buildFullToolkit();
    const mergedToolkit = merge(buildToolkit({ backpackIds: ['a'] }), backupToolkit);

    expect(merge(mergedToolkit, backupToolkit)).toEqual(mergedToolkit);
  });

  test.each([
    ['title', true],
    ['steps', true],
    ['updatedAt', false],
  ])('a custom tool with a different %s is a second version: %s', (name, isExpected) => {
    const { getContent } = getDefinition('customTools');
    const changedTool = buildCustomTool({ [name]: 'changed' });

    expect(getContent(changedTool) !== getContent(buildCustomTool())).toBe(isExpected);
  });
});

test('a tool added after a failed read joins the stored Backpack', async () => {
  const { toolkit, storage } = createTestStores({ toolkit: buildToolkit({ backpackIds: ['a'] }) });
  storage.failCalls(READ_METHODS);
  await toolkit.update((value) => addToBackpack(value, 'b'));
  storage.stopFailing();

  await toolkit.load();

  expect(JSON.parse(storage.values.get('tarn:toolkit')).data.backpackIds).toEqual(['a', 'b']);
});

test('a toolkit value with a repeated id is corrupt', async () => {
  const { toolkit } = createTestStores({ toolkit: buildToolkit({ backpackIds: ['a', 'a'] }) });

  await toolkit.load();

  expect(toolkit.getState()).toMatchObject({ problem: 'corrupt', value: EMPTY_TOOLKIT });
});

test('a toolkit value in a newer format is not overwritten', async () => {
  const { toolkit, storage } = createTestStores();
  const storedValue = JSON.stringify({ version: 2, data: {} });
  storage.values.set('tarn:toolkit', storedValue);

  await toolkit.update((value) => addToBackpack(value, 'a'));

  expect(storage.values.get('tarn:toolkit')).toBe(storedValue);
});
