import { Buffer } from 'node:buffer';

import * as fc from 'fast-check';

import { encryptChunks, MAX_BACKUP_MEGABYTES } from '../../../src/stores/backup/fileFormat';
import { createFakeCrypto } from '../../fakes/crypto';
import { READ_METHODS, WRITE_METHODS } from '../../fakes/storage';
import { buildBackupBytes, createPhone, RECOVERY_CODE } from '../../support/backupPhone';
import { buildEntry, readStoredRecords } from '../../support/seedData';

const ENTRY = buildEntry({ text: 'A private thought' });
const HEADER_SIZE = 64;
const MAX_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

function buildLongEntries(count) {
  return Array.from({ length: count }, (_, daysAgo) =>
    buildEntry({ daysAgo, text: 'é🌙 word '.repeat(2000) }),
  ).reverse();
}

/** Encrypts `items` as they are, as another version of the app could have written them. */
function encryptItems(items) {
  const chunk = Buffer.from(JSON.stringify([{ createdAt: ENTRY.createdAt }, ...items]));
  return encryptChunks([chunk], RECOVERY_CODE, createFakeCrypto(), () => {});
}

function getProblem(promise) {
  return promise.then(
    () => null,
    (error) => error.problem,
  );
}

describe('making a backup', () => {
  test('backup then restore returns identical records for any Unicode text', async () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit));
    const special = fc.constantFrom(
      '\ud83d',
      '\udc00',
      '\uFEFF',
      '\u2028',
      '\0',
      '\r\n',
      '"',
      '\\',
    );
    const unit = fc.oneof(codeUnit, special, fc.string({ unit: 'grapheme', maxLength: 3 }));
    const texts = fc.array(fc.string({ unit, maxLength: 40 }), { maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(texts, async (entryTexts) => {
        const journal = entryTexts.map((text, daysAgo) => buildEntry({ daysAgo, text })).reverse();
        const phone = createPhone();
        await phone.restore(await buildBackupBytes({ journal }));
        expect(readStoredRecords(phone.storage, 'journal')).toEqual(journal);
      }),
      { seed: 2027, numRuns: 100 },
    );
  });

  test('a backup of many chunks and batches restores whole', async () => {
    const journal = buildLongEntries(60);
    const phone = createPhone();
    await phone.restore(await buildBackupBytes({ journal }));
    expect(readStoredRecords(phone.storage, 'journal')).toEqual(journal);
  });

  test('the file holds neither the text nor the code', async () => {
    const text = Buffer.from(await buildBackupBytes({ journal: [ENTRY] })).toString('latin1');
    expect(text).not.toMatch(new RegExp(`private|journal|${RECOVERY_CODE}`));
  });

  test('the file name has the local date and time', async () => {
    expect((await createPhone().backUp()).fileName).toBe('tarn-backup-2027-01-10-094100.tarn');
  });

  test('a collection that is defined later joins the backup', async () => {
    const phone = createPhone({ dreams: [{ id: 'first' }] });
    phone.stores.persistence.defineCollection({ name: 'dreams', isValid: () => true });
    expect((await phone.backUp()).counts).toEqual({ dreams: 1 });
  });

  test('settings and the recovery code stay out', async () => {
    const phone = createPhone();
    await phone.stores.settings.change({ lockEnabled: true });
    await phone.stores.backup.adoptCode(RECOVERY_CODE);
    expect((await phone.backUp()).counts).toEqual({});
  });

  test('an entry whose write failed is included', async () => {
    const phone = createPhone();
    phone.storage.failCalls(WRITE_METHODS);
    await phone.stores.journal.save(ENTRY);
    const newPhone = createPhone();
    await newPhone.restore((await phone.backUp()).bytes);
    expect(readStoredRecords(newPhone.storage, 'journal')).toMatchObject([{ text: ENTRY.text }]);
  });

  test('an entry whose removal failed is left out', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    phone.storage.failCalls(WRITE_METHODS);
    await phone.stores.journal.remove(ENTRY.id);
    expect((await phone.backUp()).counts).toEqual({});
  });

  test('unreadable records are counted and hide no other record', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    phone.storage.values.set('tarn:journal:corrupt', '{"version":1,"da');
    phone.storage.values.set('tarn:journal:newer', '{"version":2,"data":{}}');
    phone.storage.values.set('tarn:sketches:oversized', 'x'.repeat(3_000_000));
    expect(await phone.backUp()).toMatchObject({ counts: { journal: 1 }, unreadableCount: 3 });
  });

  test('a failed read writes no file', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    phone.storage.failCalls(READ_METHODS.filter((method) => method !== 'getAllKeys'));
    expect(await getProblem(phone.backUp())).toBe('storageReadFailed');
    expect(phone.backupFiles.writtenFiles).toEqual([]);
  });

  test('a file that reads back differently is reported and removed', async () => {
    const phone = createPhone({ journal: [ENTRY] });
    phone.backupFiles.shouldTruncateWrites = true;
    expect(await getProblem(phone.backUp())).toBe('verificationFailed');
    expect(phone.backupFiles.writtenFiles).toEqual([]);
  });

  test('no file is written that restore would refuse for its size', async () => {
    const phone = createPhone();
    const value = JSON.stringify({ version: 1, data: { text: 'x'.repeat(2_000_000) } });
    phone.stores.persistence.defineCollection({ name: 'large', isValid: () => true });
    for (let index = 0; index < MAX_BYTES / 2_000_000; index += 1) {
      phone.storage.values.set(`tarn:large:${index}`, value);
    }
    expect(await getProblem(phone.backUp())).toBe('tooLarge');
    expect(phone.backupFiles.writtenFiles).toEqual([]);
  });

  test('progress rises to 1', async () => {
    const values = [];
    await createPhone({ journal: buildLongEntries(20) }).backUp((value) => values.push(value));
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBeCloseTo(1);
  });
});

describe('opening a backup', () => {
  const phone = createPhone();
  let bytes;

  beforeAll(async () => {
    bytes = await buildBackupBytes({ journal: [ENTRY] });
  });

  function changeByte(index) {
    return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 0x40 : byte));
  }

  test('a wrong code is reported as wrong', async () => {
    expect(await getProblem(phone.open(bytes, { code: 'A'.repeat(30) }))).toBe('wrongCode');
  });

  test('a file cut at any length is reported as truncated', async () => {
    const problems = Array.from(bytes, (_, length) =>
      getProblem(phone.open(bytes.slice(0, length))),
    );
    expect(new Set(await Promise.all(problems))).toEqual(new Set(['truncated']));
  });

  test('a change to any byte after the version is reported as damage, not a wrong code', async () => {
    const indexes = [...bytes.keys()].slice(12);
    const problems = indexes.map((index) => getProblem(phone.open(changeByte(index))));
    expect(new Set(await Promise.all(problems))).toEqual(new Set(['damaged']));
  });

  test('reordered chunks are reported as damage', async () => {
    const longBytes = Buffer.from(await buildBackupBytes({ journal: buildLongEntries(20) }));
    const secondChunkOffset = HEADER_SIZE + 4 + longBytes.readUInt32BE(HEADER_SIZE);
    const reorderedBytes = Buffer.concat([
      longBytes.subarray(0, HEADER_SIZE),
      longBytes.subarray(secondChunkOffset),
      longBytes.subarray(HEADER_SIZE, secondChunkOffset),
    ]);
    expect(await getProblem(phone.open(new Uint8Array(reorderedBytes)))).toBe('damaged');
  });

  test('bytes appended to the file are ignored', async () => {
    expect((await phone.open(Uint8Array.of(...bytes, 13, 10))).counts).toEqual({ journal: 1 });
  });

  test('another app’s file is not a backup', async () => {
    expect(await getProblem(phone.open(Buffer.from('{"entries":[]}')))).toBe('notBackup');
  });

  test('a later version number is a newer format', async () => {
    expect(await getProblem(phone.open(changeByte(11)))).toBe('newerFormat');
  });

  test('an unknown collection is a newer format', async () => {
    const newerBytes = await encryptItems([{ collection: 'dreams', id: 'first', record: {} }]);
    expect(await getProblem(phone.open(newerBytes))).toBe('newerFormat');
  });

  test('a file over the size limit is refused', async () => {
    expect(await getProblem(phone.open(bytes, { size: MAX_BYTES + 1 }))).toBe('tooLarge');
  });

  test('a file with no reported size opens', async () => {
    expect((await phone.open(bytes, { size: null })).counts).toEqual({ journal: 1 });
  });

  test.each([
    ['a colon in its id', { id: 'a:b', record: { ...ENTRY, id: 'a:b' } }],
    ['a path as its id', { id: '../a', record: { ...ENTRY, id: '../a' } }],
    ['another record’s id', { id: 'other', record: ENTRY }],
    ['no id', { record: ENTRY }],
    ['the wrong shape', { id: ENTRY.id, record: null }],
  ])('a record with %s is counted as invalid', async (_, item) => {
    const backup = await phone.open(await encryptItems([{ collection: 'journal', ...item }]));
    expect([backup.invalidCount, backup.counts]).toEqual([1, {}]);
  });

  test('settings in a file never change the lock or chat consent', async () => {
    const record = { ...phone.stores.settings.getValue(), lockEnabled: true, hasChatConsent: true };
    const newPhone = createPhone();
    await newPhone.restore(await encryptItems([{ collection: 'settings', record }]));
    expect(newPhone.storage.values.size).toBe(0);
  });
});
