// The files in test/fixtures/version1 are what released apps have written. When this test fails
// for an existing record, migrate in the code; only a new collection adds to the fixture.
import { readFileSync } from 'node:fs';

import { createFakeStorage } from '../../fakes/storage';
import storedValues from '../../fixtures/version1/storage.json';
import { createPhone } from '../../support/backupPhone';

const BACKUP_BYTES = new Uint8Array(
  readFileSync(require.resolve('../../fixtures/version1/backup.tarn')),
);
const KEYS = Object.keys(storedValues);
const DEFINITIONS = createPhone()
  .stores.persistence.getCollections()
  .map(({ definition }) => definition);

function getCollectionName(key) {
  return key.split(':')[1];
}

function createFixturePhone() {
  const storage = createFakeStorage();
  KEYS.forEach((key) => storage.values.set(key, JSON.stringify(storedValues[key])));
  return createPhone({}, storage);
}

function getBackedUpValues() {
  const names = DEFINITIONS.filter(({ isBackedUp }) => isBackedUp !== false).map(
    ({ name }) => name,
  );
  return Object.fromEntries(
    Object.entries(storedValues).filter(([key]) => names.includes(getCollectionName(key))),
  );
}

function readStoredValues({ storage }) {
  return Object.fromEntries([...storage.values].map(([key, value]) => [key, JSON.parse(value)]));
}

test('the fixture has a record of every collection', () => {
  expect(new Set(KEYS.map(getCollectionName))).toEqual(
    new Set(DEFINITIONS.map(({ name }) => name)),
  );
});

test('every stored record of version 1 opens whole', async () => {
  const records = {};
  for (const collection of createFixturePhone().stores.persistence.getCollections()) {
    for (const { id, record } of await collection.readBatch(collection.selectIds(KEYS))) {
      records[collection.getKey(id)] = record;
    }
  }
  expect(records).toEqual(Object.fromEntries(KEYS.map((key) => [key, storedValues[key].data])));
});

test('a backup of version 1 restores every backed-up record', async () => {
  const phone = createPhone();
  await phone.restore(BACKUP_BYTES);
  expect(readStoredValues(phone)).toEqual(getBackedUpValues());
});

test('regression case 18: the records of every feature return after deleting all', async () => {
  const phone = createFixturePhone();
  const { bytes } = await phone.backUp();
  await phone.stores.persistence.deleteAll();
  const emptyPhone = phone.relaunch();
  const outcomes = await emptyPhone.restore(bytes);
  expect(outcomes.added).toBe(Object.keys(getBackedUpValues()).length);
  expect(readStoredValues(emptyPhone)).toEqual(getBackedUpValues());
});

test('restoring the backup onto the install that made it writes nothing', async () => {
  const phone = createFixturePhone();
  await phone.restore(BACKUP_BYTES);
  expect(phone.storage.calls.filter(({ method }) => method === 'multiSet')).toEqual([]);
});
