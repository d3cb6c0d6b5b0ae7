import { WRITE_METHODS } from '../../fakes/storage';
import { buildBackupBytes, createPhone } from '../../support/backupPhone';
import { buildBreathingMonths, buildBreathingSession } from '../../support/breathingData';
import { buildConversation } from '../../support/chatData';
import { buildEntry, readStoredRecords } from '../../support/seedData';
import { buildSketch } from '../../support/sketchbookData';
import { buildToolkit } from '../../support/toolkitData';

const ENTRY = buildEntry({ daysAgo: 1, text: 'Backup' });
const EDITED_ENTRY = { ...ENTRY, text: 'Phone' };
const LATER = '2027-02-01T00:00:00.000Z';
const CORRUPT_VALUE = '{"version":1,"da';
const NEWER_VALUE = '{"version":2,"data":{}}';

function readTexts(phone) {
  return readStoredRecords(phone.storage, 'journal').map(({ text }) => text);
}

function getLoadedTexts(store) {
  return [...store.getState().recordsById.values()].map(({ text }) => text).sort();
}

function buildEntries(count, text) {
  return Array.from({ length: count }, (_, daysAgo) => buildEntry({ daysAgo, text }));
}

describe('merging', () => {
  test('an entry that is only on the phone stays', async () => {
    const phone = createPhone({ journal: [buildEntry({ text: 'Phone' })] });
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    expect(readTexts(phone)).toEqual(['Backup', 'Phone']);
  });

  test('with equal content, the backup’s newer record wins', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    const starredEntry = { ...ENTRY, isStarred: true, updatedAt: LATER };
    await phone.restore(await buildBackupBytes({ journal: [starredEntry] }));
    expect(readStoredRecords(phone.storage, 'journal')).toEqual([starredEntry]);
  });

  test('with equal content, the phone’s newer record wins', async () => {
    const starredEntry = { ...ENTRY, isStarred: true, updatedAt: LATER };
    const phone = createPhone({ journal: [starredEntry] });
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    expect(readStoredRecords(phone.storage, 'journal')).toEqual([starredEntry]);
  });

  test('with different content, the backup’s version sorts next to the phone’s', async () => {
    const neighbours = [buildEntry({ daysAgo: 2, text: 'Before' }), buildEntry({ text: 'After' })];
    const phone = createPhone({ journal: [EDITED_ENTRY, ...neighbours] });
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    expect(readTexts(phone)).toEqual(['Before', 'Phone', 'Backup', 'After']);
  });

  test('both versions of a sketch are kept', async () => {
    const phone = createPhone({ sketches: [buildSketch({ strokeCount: 1 })] });
    await phone.restore(await buildBackupBytes({ sketches: [buildSketch({ strokeCount: 2 })] }));
    const sketches = readStoredRecords(phone.storage, 'sketches');
    expect(sketches.map(({ strokes }) => strokes.length)).toEqual([1, 2]);
  });

  test('a second restore makes no second copy', async () => {
    const phone = createPhone({ journal: [EDITED_ENTRY] });
    const bytes = await buildBackupBytes({ journal: [ENTRY] });
    await phone.restore(bytes);
    await phone.restore(bytes);
    expect(readTexts(phone)).toEqual(['Phone', 'Backup']);
  });

  test('each backup with another version adds that version', async () => {
    const phone = createPhone({ journal: [EDITED_ENTRY] });
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    await phone.restore(await buildBackupBytes({ journal: [{ ...ENTRY, text: 'Third' }] }));
    expect(readTexts(phone)).toEqual(['Phone', 'Backup', 'Third']);
  });

  test('two phones that restore each other’s backups each hold both versions once', async () => {
    const phones = [createPhone({ journal: [ENTRY] }), createPhone({ journal: [EDITED_ENTRY] })];
    await phones[1].restore((await phones[0].backUp()).bytes);
    await phones[0].restore((await phones[1].backUp()).bytes);
    await phones[1].restore((await phones[0].backUp()).bytes);
    expect(phones.map(readTexts)).toEqual([
      ['Backup', 'Phone'],
      ['Phone', 'Backup'],
    ]);
  });

  test('a copy does not take the id of a copy in the backup', async () => {
    const phone = createPhone({ journal: [EDITED_ENTRY] });
    const copy = { ...ENTRY, id: `${ENTRY.id}--1`, text: 'Copy' };
    await phone.restore(await buildBackupBytes({ journal: [ENTRY, copy] }));
    expect(readTexts(phone)).toEqual(['Phone', 'Copy', 'Backup']);
  });
});

describe('unreadable local data', () => {
  test.each([
    ['corrupt', CORRUPT_VALUE],
    ['newer', NEWER_VALUE],
    ['oversized', 'x'.repeat(3_000_000)],
  ])('a %s entry is untouched, and its counterpart is added once', async (_, value) => {
    const phone = createPhone();
    phone.storage.values.set(`tarn:journal:${ENTRY.id}`, value);
    const bytes = await buildBackupBytes({ journal: [ENTRY] });
    await phone.restore(bytes);
    await phone.restore(bytes);
    await phone.stores.journal.loadAll();
    expect(phone.storage.values.get(`tarn:journal:${ENTRY.id}`) === value).toBe(true);
    expect(getLoadedTexts(phone.stores.journal)).toEqual(['Backup']);
  });

  test('a corrupt bounded value is copied to a recovery key, then restored', async () => {
    const phone = createPhone();
    phone.storage.values.set('tarn:toolkit', CORRUPT_VALUE);
    await phone.restore(await buildBackupBytes({ toolkit: buildToolkit({ toolIds: ['a'] }) }));
    await phone.stores.toolkit.load();
    expect(phone.storage.values.get('tarn:recovery:toolkit:1')).toBe(CORRUPT_VALUE);
    expect(phone.stores.toolkit.getValue().toolIds).toEqual(['a']);
  });

  test('a bounded value in a newer format is untouched and reported as skipped', async () => {
    const phone = createPhone();
    phone.storage.values.set('tarn:toolkit', NEWER_VALUE);
    const outcomes = await phone.restore(await buildBackupBytes({ toolkit: buildToolkit() }));
    expect([outcomes.skipped, phone.storage.values.get('tarn:toolkit')]).toEqual([1, NEWER_VALUE]);
  });
});

describe('interruption', () => {
  const localEntries = buildEntries(60, 'Phone');
  let bytes;
  let expectedValues;

  beforeAll(async () => {
    bytes = await buildBackupBytes({ journal: buildEntries(120, 'Backup') });
    const phone = createPhone({ journal: localEntries });
    await phone.restore(bytes);
    expectedValues = phone.storage.values;
  });

  async function interruptRestore(successfulBatchCount) {
    const phone = createPhone({ journal: localEntries });
    let batchCount = 0;
    phone.storage.failWhen(
      ({ method }) => WRITE_METHODS.includes(method) && ++batchCount > successfulBatchCount,
    );
    await expect(phone.restore(bytes)).rejects.toMatchObject({ problem: 'restoreInterrupted' });
    return phone;
  }

  test.each([0, 1, 2])('a restore completes after a relaunch at batch %i', async (batchCount) => {
    const phone = await interruptRestore(batchCount);
    phone.storage.stopFailing();
    await phone.relaunch().restore(bytes);
    expect(phone.storage.values).toEqual(expectedValues);
  });

  test('a restore completes without a relaunch once there is space', async () => {
    const phone = await interruptRestore(1);
    phone.storage.stopFailing();
    await phone.restore(bytes);
    expect(phone.storage.values).toEqual(expectedValues);
  });

  test('records that are only in memory are not reported as restored', async () => {
    const phone = await interruptRestore(2);
    await expect(phone.restore(bytes)).rejects.toMatchObject({ problem: 'restoreInterrupted' });
  });
});

describe('loaded stores', () => {
  test('a loaded record store shows the restored records', async () => {
    const phone = createPhone({ journal: [EDITED_ENTRY] });
    await phone.stores.journal.loadAll();
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    expect(getLoadedTexts(phone.stores.journal)).toEqual(['Backup', 'Phone']);
  });

  test('an entry that was removed before its store loaded comes back', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    await phone.stores.journal.remove(ENTRY.id);
    await phone.restore(await buildBackupBytes({ journal: [ENTRY] }));
    await phone.stores.journal.loadAll();
    expect(getLoadedTexts(phone.stores.journal)).toEqual(['Backup']);
  });

  test('a partly loaded store receives older records with their own batch', async () => {
    const messages = buildConversation(70);
    const phone = createPhone({ chat: messages.slice(10) });
    const { chatMessages } = phone.stores;
    await chatMessages.loadFirstBatch();
    await phone.restore(await buildBackupBytes({ chat: messages }));
    expect(chatMessages.getState().recordsById.size).toBe(50);
    await chatMessages.loadNextBatch();
    expect(chatMessages.getState().recordsById.size).toBe(70);
  });

  test('a later change to a loaded value store keeps what was restored', async () => {
    const phone = createPhone({ toolkit: buildToolkit({ toolIds: ['a'] }) });
    const { toolkit } = phone.stores;
    await toolkit.load();
    await phone.restore(await buildBackupBytes({ toolkit: buildToolkit({ toolIds: ['b'] }) }));
    await toolkit.update((value) => ({ ...value, toolIds: [...value.toolIds, 'c'] }));
    expect(toolkit.getValue().toolIds).toEqual(['a', 'b', 'c']);
  });

  test('a loaded log shows the events of its own and of new months', async () => {
    const sessions = [0, 1, 60].map((daysAgo) => buildBreathingSession({ daysAgo }));
    const phone = createPhone({ breathingSessions: buildBreathingMonths(sessions.slice(0, 1)) });
    await phone.stores.breathingSessions.load();
    await phone.restore(
      await buildBackupBytes({ breathingSessions: buildBreathingMonths(sessions.slice(1)) }),
    );
    expect(phone.stores.breathingSessions.getState().events).toEqual(sessions);
  });
});
