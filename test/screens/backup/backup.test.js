import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, READ_METHODS, WRITE_METHODS } from '../../fakes';
import { advanceTime, press, renderApp } from '../../renderApp';
import { RECOVERY_CODE } from '../../support/backupPhone';
import {
  BACKUP_STATE,
  DATA_WITH_CODE,
  ENTRIES,
  getShownCode,
  openSettingsRow,
  setUpBackup,
  submitCode,
} from './backupSteps';

describe('backup', () => {
  test('a code that does not match writes no backup', async () => {
    const { services } = await openSettingsRow(/^Back up,/);
    await press('Set up backup');
    await press('I’ve saved it');
    await submitCode(RECOVERY_CODE);
    expect(screen.getByText(/That doesn’t match/)).toBeOnTheScreen();
    expect(services.backupFiles.writtenFiles).toEqual([]);
  });

  test('Settings shows the confirmed code again after a relaunch', async () => {
    const app = await openSettingsRow(/^Back up,/);
    const code = await setUpBackup();
    await app.relaunch();
    await press('Settings');
    await press(/^Recovery code,/);
    expect(getShownCode()).toBe(code);
  });

  test('a later backup reuses the code, and Settings shows its date', async () => {
    await openSettingsRow(/^Back up,/, { data: DATA_WITH_CODE });
    await press('Back up now');
    await press('Done');
    expect(screen.getByText('Last backup: today')).toBeOnTheScreen();
  });

  test('a double tap opens one folder picker', async () => {
    const { services } = await openSettingsRow(/^Back up,/, { data: DATA_WITH_CODE });
    const pickDirectory = jest.spyOn(services.backupFiles, 'pickDirectory');
    fireEvent.press(screen.getByRole('button', { name: 'Back up now' }));
    await press('Back up now');
    expect(pickDirectory).toHaveBeenCalledTimes(1);
  });

  test('cancelling the folder picker shows no error', async () => {
    const { services } = await openSettingsRow(/^Back up,/, { data: DATA_WITH_CODE });
    services.backupFiles.directoryToPick = null;
    await press('Back up now');
    expect(screen.queryByText(/Backup saved|couldn’t|went wrong/)).toBeNull();
  });

  test.each([
    ['shouldFailWrites', /couldn’t be saved there/],
    ['shouldTruncateWrites', /didn’t pass our check/],
  ])('with %s, the failure is shown and no date is recorded', async (failure, message) => {
    const { services } = await openSettingsRow(/^Back up,/, { data: DATA_WITH_CODE });
    services.backupFiles[failure] = true;
    await press('Back up now');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('a first backup works on a full phone', async () => {
    const { services } = await openSettingsRow(/^Back up,/, { data: { journal: ENTRIES } });
    services.storage.failCalls(WRITE_METHODS);
    await setUpBackup();
    expect(screen.getByText('5 journal entries')).toBeOnTheScreen();
  });

  test('an unreadable record is reported', async () => {
    const { services } = await openSettingsRow(/^Back up,/, { data: DATA_WITH_CODE });
    services.storage.values.set('tarn:journal:corrupt', '{');
    await press('Back up now');
    expect(screen.getByText(/leaves out 1 item/)).toBeOnTheScreen();
  });

  test('no new code is offered while the stored one cannot be read', async () => {
    const services = createFakeServices();
    services.storage.failWhen(({ keys }) => keys.includes('tarn:backup'));
    await openSettingsRow('Back up', { services, data: DATA_WITH_CODE });
    expect(screen.getByText('Your recovery code couldn’t be loaded')).toBeOnTheScreen();
  });
});

describe('readable export', () => {
  const openExport = () => openSettingsRow(/^Export journal/, { data: { journal: ENTRIES } });

  test('shares every entry, oldest first, after a note that it is not encrypted', async () => {
    const { services } = await openExport();
    expect(screen.getByText(/not encrypted/)).toBeOnTheScreen();
    await press('Export as text');
    const [{ text }] = services.sharing.sharedFiles;
    expect(text.match(/Day \d 🌙/g)).toEqual(ENTRIES.map((entry) => entry.text));
  });

  test('its temporary file is removed by the next launch', async () => {
    const app = await openExport();
    await press('Export as text');
    expect(app.services.sharing.temporaryFileNames).toEqual(['tarn-journal-2027-01-10.txt']);
    await app.relaunch();
    expect(app.services.sharing.temporaryFileNames).toEqual([]);
  });

  test('a failed write is reported', async () => {
    const { services } = await openExport();
    services.sharing.shouldFailWrites = true;
    await press('Export as text');
    expect(screen.getByText(/The file couldn’t be made/)).toBeOnTheScreen();
  });

  test('a failed read is not shown as an empty journal', async () => {
    const { services } = await renderApp({ data: { journal: ENTRIES } });
    await press('Settings');
    services.storage.failCalls(READ_METHODS);
    await press(/^Export journal/);
    expect(screen.getByText('Your entries couldn’t be loaded')).toBeOnTheScreen();
  });
});

describe('with the lock on', () => {
  async function openUnlockedSettings() {
    const app = await renderApp({ data: DATA_WITH_CODE, settings: { lockEnabled: true } });
    await press('Settings');
    return app;
  }

  test('cancelled authentication writes no backup', async () => {
    const { services } = await openUnlockedSettings();
    services.authentication.result = 'cancelled';
    await press(/^Back up,/);
    await press('Back up now');
    expect(services.backupFiles.writtenFiles).toEqual([]);
  });

  test('cancelled authentication shares no export', async () => {
    const { services } = await openUnlockedSettings();
    services.authentication.result = 'cancelled';
    await press(/^Export journal/);
    await press('Export as text');
    expect(services.sharing.sharedFiles).toEqual([]);
  });

  test('cancelled authentication shows no recovery code', async () => {
    const { services } = await openUnlockedSettings();
    services.authentication.result = 'cancelled';
    await press(/^Recovery code,/);
    expect(screen.queryByText('Your recovery code')).toBeNull();
  });

  test('a backup finishes when its folder picker backgrounds the app', async () => {
    const app = await openUnlockedSettings();
    let pickDirectory;
    app.services.backupFiles.pickDirectory = () =>
      new Promise((resolve) => (pickDirectory = resolve));
    await press(/^Back up,/);
    await press('Back up now');
    await advanceTime(5000);
    await app.changeAppState('background');
    pickDirectory({});
    await app.changeAppState('active');
    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });
});

describe('the Journal’s suggestion', () => {
  async function openJournal(data) {
    const app = await renderApp({ data });
    await press('Journal');
    return app;
  }

  test('opens the backup screen once there are five entries', async () => {
    await openJournal({ journal: ENTRIES });
    await press('Back up');
    expect(screen.getByRole('button', { name: 'Set up backup' })).toBeOnTheScreen();
  });

  test.each([
    ['with fewer entries', { journal: ENTRIES.slice(1) }],
    [
      'after a backup',
      { journal: ENTRIES, backup: { ...BACKUP_STATE, lastBackupAt: ENTRIES[0].createdAt } },
    ],
  ])('is absent %s', async (_, data) => {
    await openJournal(data);
    expect(screen.queryByText('Keep your words safe')).toBeNull();
  });

  test('stays dismissed after a relaunch', async () => {
    const app = await openJournal({ journal: ENTRIES });
    await press('No thanks');
    await app.relaunch();
    await press('Journal');
    expect(screen.queryByText('Keep your words safe')).toBeNull();
  });
});
