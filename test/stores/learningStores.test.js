import { createStoragePairs } from '../../dev/sampleData/storagePairs';
import { getXpedition } from '../../src/data/content';
import { createStores } from '../../src/stores';
import { createFakeCrypto } from '../fakes/crypto';
import { createFakeStorage, READ_METHODS, WRITE_METHODS } from '../fakes/storage';
import { DAY_MS, NOW_MS } from '../support/seedData';
import { buildPractice, buildPracticeValue } from '../support/skillData';
import { buildProgress, buildProgressValue, EXAMS_XPEDITION_ID } from '../support/xpeditionData';

const { itemIds: ITEM_IDS } = getXpedition(EXAMS_XPEDITION_ID);
const SKILL_ID = buildPractice().skillId;
const NOW_TIMESTAMP = new Date(NOW_MS).toISOString();

function createContext(data = {}) {
  const storage = createFakeStorage();
  const clock = { now: jest.fn(() => NOW_MS) };
  createStoragePairs(data).forEach(([key, value]) => storage.values.set(key, value));
  return {
    ...createStores({ storage, clock, crypto: createFakeCrypto() }),
    storage,
    clock,
    readRecords: (name) => JSON.parse(storage.values.get(`tarn:${name}`)).data.records,
  };
}

function mergeValues(name, localValue, backupValue) {
  const collections = createContext().persistence.getCollections();
  const { definition } = collections.find((collection) => collection.definition.name === name);
  return definition.merge(localValue, backupValue);
}

describe('xpeditions', () => {
  const storedProgress = buildProgress({ doneItemIds: [ITEM_IDS[0]] });
  const data = { xpeditionProgress: buildProgressValue([storedProgress]) };

  test('start keeps the progress of a started Xpedition', async () => {
    const { xpeditions, readRecords } = createContext(data);
    await xpeditions.start(EXAMS_XPEDITION_ID);
    expect(readRecords('xpeditionProgress')).toEqual([storedProgress]);
  });

  test('markItemDone records an item once after a double tap', async () => {
    const { xpeditions, readRecords } = createContext();
    await Promise.all([1, 2].map(() => xpeditions.markItemDone(EXAMS_XPEDITION_ID, ITEM_IDS[0])));
    expect(readRecords('xpeditionProgress')).toMatchObject([{ doneItemIds: [ITEM_IDS[0]] }]);
  });

  test('the last item sets completedAt', async () => {
    const { xpeditions, readRecords } = createContext();
    for (const itemId of ITEM_IDS) await xpeditions.markItemDone(EXAMS_XPEDITION_ID, itemId);
    expect(readRecords('xpeditionProgress')[0].completedAt).toBe(NOW_TIMESTAMP);
  });

  test('restart clears one Xpedition and keeps the others', async () => {
    const { xpeditions, readRecords } = createContext(data);
    await xpeditions.start('xpedition-best-self');
    await xpeditions.restart('xpedition-best-self');
    expect(readRecords('xpeditionProgress')).toEqual([storedProgress]);
  });

  test('an item finished during a read failure joins the stored items after a retry', async () => {
    const { xpeditions, storage, readRecords } = createContext(data);
    storage.failCalls(READ_METHODS);
    await xpeditions.markItemDone(EXAMS_XPEDITION_ID, ITEM_IDS[1]);
    storage.stopFailing();
    await xpeditions.load();
    expect(readRecords('xpeditionProgress')[0].doneItemIds).toEqual(ITEM_IDS.slice(0, 2));
  });

  test('a restore takes the union of the Xpeditions and of their done items', () => {
    const otherProgress = buildProgress({ xpeditionId: 'xpedition-best-self' });
    const backupProgress = buildProgress({ doneItemIds: [ITEM_IDS[2], ITEM_IDS[0]] });
    const backupValue = buildProgressValue([otherProgress, backupProgress]);
    expect(mergeValues('xpeditionProgress', data.xpeditionProgress, backupValue).records).toEqual([
      buildProgress({ doneItemIds: [ITEM_IDS[0], ITEM_IDS[2]] }),
      otherProgress,
    ]);
  });
});

describe('skillPractice', () => {
  test('records one timestamp a day', async () => {
    const { skillPractice, readRecords } = createContext();
    await Promise.all([1, 2].map(() => skillPractice.markPractised(SKILL_ID)));
    expect(readRecords('skillPractice')).toEqual([buildPractice({ practisedAt: [NOW_TIMESTAMP] })]);
  });

  test('keeps both dates, in order, when the clock is set backwards', async () => {
    const { skillPractice, clock, readRecords } = createContext();
    await skillPractice.markPractised(SKILL_ID);
    clock.now.mockReturnValue(NOW_MS - DAY_MS);
    await skillPractice.markPractised(SKILL_ID);
    const earlierTimestamp = new Date(NOW_MS - DAY_MS).toISOString();
    expect(readRecords('skillPractice')[0].practisedAt).toEqual([earlierTimestamp, NOW_TIMESTAMP]);
  });

  test('a restore takes the union of the practice dates', () => {
    const practisedAt = [...buildPractice().practisedAt, NOW_TIMESTAMP];
    const localValue = buildPracticeValue([buildPractice({ practisedAt: [NOW_TIMESTAMP] })]);
    const backupValue = buildPracticeValue([buildPractice({ practisedAt })]);
    expect(mergeValues('skillPractice', localValue, backupValue).records).toEqual([
      buildPractice({ practisedAt }),
    ]);
  });
});

describe.each([
  {
    name: 'xpeditionProgress',
    storeName: 'xpeditions',
    changeStore: (store) => store.start(EXAMS_XPEDITION_ID),
    invalidRecord: buildProgress({ doneItemIds: null }),
  },
  {
    name: 'skillPractice',
    storeName: 'skillPractice',
    changeStore: (store) => store.markPractised(SKILL_ID),
    invalidRecord: buildPractice({ practisedAt: ['yesterday'] }),
  },
])('storage faults in $name', ({ name, storeName, changeStore, invalidRecord }) => {
  test('a failed write is saved by a retry', async () => {
    const context = createContext();
    context.storage.failCalls(WRITE_METHODS);
    expect(await changeStore(context[storeName])).toBe(false);
    context.storage.stopFailing();
    await context.persistence.retryFailures();
    expect(context.readRecords(name)).toHaveLength(1);
  });

  test('an invalid record is reported as corrupt', async () => {
    const store = createContext({ [name]: { records: [invalidRecord] } })[storeName];
    await store.load();
    expect(store.getState()).toMatchObject({ problem: 'corrupt', value: { records: [] } });
  });

  test('a value in a newer format is not overwritten', async () => {
    const context = createContext();
    const newerValue = JSON.stringify({ version: 99, data: {} });
    context.storage.values.set(`tarn:${name}`, newerValue);
    await changeStore(context[storeName]);
    expect(context.storage.values.get(`tarn:${name}`)).toBe(newerValue);
  });
});
