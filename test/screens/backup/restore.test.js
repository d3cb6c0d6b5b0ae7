import { Buffer } from 'node:buffer';

import { act, screen } from '@testing-library/react-native';

import { WRITE_METHODS } from '../../fakes';
import { advanceTime, press } from '../../renderApp';
import { buildBackupBytes, RECOVERY_CODE } from '../../support/backupPhone';
import { readStoredRecords } from '../../support/seedData';
import { BACKUP_STATE, ENTRIES, openSettingsRow, setUpBackup, submitCode } from './backupSteps';

async function deleteAllData() {
  await press('Delete all my data');
  await press('Continue');
  await advanceTime(1000);
  await press('Delete everything');
}

async function pickFile(services, bytes, fields) {
  services.backupFiles.fileToPick = { name: 'msf:42', bytes, ...fields };
  await press('Choose backup file');
}

describe('restore', () => {
  async function openRestore(data) {
    const bytes = await buildBackupBytes({ journal: ENTRIES });
    return { bytes, ...(await openSettingsRow(/^Restore,/, { data })) };
  }

  test('regression case 18: back up, delete all and restore gives identical data', async () => {
    const { services } = await openSettingsRow(/^Back up,/, { data: { journal: ENTRIES } });
    const code = await setUpBackup();
    await press('Done');
    await deleteAllData();
    expect(readStoredRecords(services.storage, 'journal')).toEqual([]);
    await press('Skip');
    await press('Settings');
    await press(/^Restore,/);
    await pickFile(services, services.backupFiles.writtenFiles[0].bytes);
    await submitCode(code.toLowerCase().replace(/\s+/g, '-'));
    await press('Restore this backup');
    expect(readStoredRecords(services.storage, 'journal')).toEqual(ENTRIES);
  });

  test('regression case 18: restoring twice makes no duplicates', async () => {
    const { services, bytes } = await openRestore();
    await pickFile(services, bytes);
    await submitCode(RECOVERY_CODE);
    await press('Restore this backup');
    await press('Done');
    await press(/^Restore,/);
    await pickFile(services, bytes);
    await press('Restore this backup');
    expect(screen.getByText('5 items already here')).toBeOnTheScreen();
    expect(readStoredRecords(services.storage, 'journal')).toEqual(ENTRIES);
  });

  test.each([
    ['regression case 18: a truncated file', (bytes) => [bytes.slice(0, -1)], /is incomplete/],
    ['a damaged file', (bytes) => [bytes.slice().fill(0, -20)], /is damaged/],
    ['another app’s file', () => [Buffer.from('{}')], /isn’t a Tarn backup/],
    ['a newer format', (bytes) => [bytes.slice().fill(2, 11, 12)], /made by a newer Tarn/],
    ['an oversized file', (bytes) => [bytes, { size: 2e8 }], /over 100 MB/],
  ])('%s gets its own message and changes nothing', async (_, changeFile, message) => {
    const { services, bytes } = await openRestore({ backup: BACKUP_STATE });
    const valuesBefore = new Map(services.storage.values);
    await pickFile(services, ...changeFile(bytes));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(valuesBefore);
  });

  test.each([
    ['wrong', 'A'.repeat(30), /doesn’t open this backup/],
    ['short', 'AAAAA', /This one has 5/],
  ])('a %s code is explained and stays in the field', async (_, code, message) => {
    const { services, bytes } = await openRestore();
    await pickFile(services, bytes);
    await submitCode(code);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
  });

  test('the preview shows the counts before anything is written', async () => {
    const { services, bytes } = await openRestore({ backup: BACKUP_STATE });
    await pickFile(services, bytes);
    expect(screen.getByText('5 journal entries')).toBeOnTheScreen();
    expect(readStoredRecords(services.storage, 'journal')).toEqual([]);
  });

  test('a running restore shows its progress and keeps its screen open', async () => {
    const { services, bytes } = await openRestore({ backup: BACKUP_STATE });
    await pickFile(services, bytes);
    services.storage.holdCalls(['multiSet']);
    await press('Restore this backup');
    await press('Go back');
    expect(screen.getByRole('progressbar', { name: 'Restoring your backup' })).toBeOnTheScreen();
  });

  test('tapping the reminder opens no Journal above a running restore', async () => {
    const { services, bytes } = await openRestore({ backup: BACKUP_STATE });
    await pickFile(services, bytes);
    services.storage.holdCalls(['multiSet']);
    await press('Restore this backup');
    act(() => services.reminders.openNotification());
    await advanceTime();
    expect(screen.getByRole('progressbar', { name: 'Restoring your backup' })).toBeOnTheScreen();
  });

  test('an interrupted restore says so and can be run again', async () => {
    const { services, bytes } = await openRestore({ backup: BACKUP_STATE });
    await pickFile(services, bytes);
    services.storage.failCalls(WRITE_METHODS);
    await press('Restore this backup');
    expect(screen.getByText(/stopped partway/)).toBeOnTheScreen();
    services.storage.stopFailing();
    await press('Restore this backup');
    expect(readStoredRecords(services.storage, 'journal')).toEqual(ENTRIES);
  });
});
