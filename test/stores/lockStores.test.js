import { createStores } from '../../src/stores';
import { isLockOn } from '../../src/stores/lockStore';
import { createFakeServices, READ_METHODS, WRITE_METHODS } from '../fakes';
import { holdPrompt } from '../support/holdPrompt';
import { createSeedPairs } from '../support/seedData';

const SETTINGS_KEY = 'tarn:settings';
const NEWER_SETTINGS = JSON.stringify({ version: 99, data: {} });

function createServices(settings) {
  const services = createFakeServices();
  createSeedPairs({ settings }).forEach(([key, value]) => services.storage.values.set(key, value));
  return services;
}

async function launch(services) {
  const stores = createStores(services);
  await stores.settings.load();
  return { ...services, ...stores };
}

function launchWithStoredSettings(storedValue) {
  const services = createFakeServices();
  services.storage.values.set(SETTINGS_KEY, storedValue);
  return launch(services);
}

function launchLocked() {
  return launch(createServices({ lockEnabled: true }));
}

describe('lock', () => {
  test('stays closed when the prompt rejects', async () => {
    const { lock, authentication } = await launchLocked();
    authentication.authenticate = () => Promise.reject(new Error('No activity.'));
    await lock.unlock();
    expect(lock.getState()).toMatchObject({ isAuthenticated: false, unlockResult: 'failed' });
  });

  test('stays open while the app is only inactive', async () => {
    const { lock } = await launchLocked();
    await lock.unlock();
    lock.handleAppStateChange('inactive');
    expect(lock.getState().isAuthenticated).toBe(true);
  });

  test('closes when the user leaves during the prompt of a protected action', async () => {
    const { lock, authentication } = await launchLocked();
    await lock.unlock();
    const finishPrompt = holdPrompt(authentication);
    const request = lock.requireAuthentication('Export');
    lock.handleAppStateChange('background');
    finishPrompt('cancelled');
    await request;
    expect(lock.getState().isAuthenticated).toBe(false);
  });

  test('stays open after a successful passcode prompt that backgrounded the app', async () => {
    const { lock, authentication } = await launchLocked();
    await lock.unlock();
    const finishPrompt = holdPrompt(authentication);
    const request = lock.requireAuthentication('Export');
    lock.handleAppStateChange('background');
    finishPrompt('success');
    await request;
    expect(lock.getState().isAuthenticated).toBe(true);
  });

  test('allows a protected action without a prompt while it is off', async () => {
    const { lock, authentication } = await launch(createServices());
    expect(await lock.requireAuthentication('Export')).toBe(true);
    expect(authentication.promptMessages).toEqual([]);
  });

  test('allows one protected action for a double tap', async () => {
    const { lock } = await launchLocked();
    const requests = [lock.requireAuthentication('Export'), lock.requireAuthentication('Export')];
    expect(await Promise.all(requests)).toEqual([true, false]);
  });

  test('does not turn on when the prompt is cancelled', async () => {
    const { lock, settings, authentication } = await launch(createServices());
    authentication.result = 'cancelled';
    await lock.enable();
    expect(settings.getValue().lockEnabled).toBe(false);
  });

  test('reports a failed write of the setting', async () => {
    const { lock, storage, persistence } = await launch(createServices());
    storage.failCalls(WRITE_METHODS);
    await lock.enable();
    expect(persistence.writeStatus.getState().failedKeys).toEqual([SETTINGS_KEY]);
  });
});

describe('unreadable settings', () => {
  test('count as locked after a failed read', async () => {
    const services = createServices();
    services.storage.failCalls(READ_METHODS);
    const { settings } = await launch(services);
    expect(isLockOn(settings.getState())).toBe(true);
  });

  test.each([
    ['corrupt', '{"version":1,"da'],
    ['in a newer format', NEWER_SETTINGS],
  ])('count as locked when %s', async (description, storedValue) => {
    const { settings } = await launchWithStoredSettings(storedValue);
    expect(isLockOn(settings.getState())).toBe(true);
  });

  test('are replaced with the lock on and the introduction seen', async () => {
    const { persistence, storage } = await launchWithStoredSettings('{');
    await persistence.retryFailures();
    expect(JSON.parse(storage.values.get(SETTINGS_KEY)).data).toMatchObject({
      lockEnabled: true,
      hasSeenIntroduction: true,
    });
  });

  test('keep the lock on when the crisis region changes behind it', async () => {
    const { settings, storage } = await launchWithStoredSettings('{');
    await settings.change({ crisisRegion: 'GB' });
    expect(JSON.parse(storage.values.get(SETTINGS_KEY)).data.lockEnabled).toBe(true);
  });

  test('do not lock a device that has no passcode', async () => {
    const { lock, authentication } = await launchWithStoredSettings('{');
    authentication.hasDeviceSecurity = false;
    await lock.unlock();
    expect(lock.getState().isAuthenticated).toBe(true);
  });

  test('in a newer format are not overwritten on a device that has no passcode', async () => {
    const { lock, authentication, storage } = await launchWithStoredSettings(NEWER_SETTINGS);
    authentication.hasDeviceSecurity = false;
    await lock.unlock();
    expect(storage.values.get(SETTINGS_KEY)).toBe(NEWER_SETTINGS);
  });

  test('cancel the reminder whose time was lost', async () => {
    const services = createFakeServices();
    services.reminders.scheduledReminder = { hour: 8, minute: 0 };
    services.storage.values.set(SETTINGS_KEY, '{');
    await launch(services);
    expect(services.reminders.scheduledReminder).toBeNull();
  });
});

describe('reminder', () => {
  test('is cancelled at launch when its time was never stored', async () => {
    const services = createServices({ reminderTime: null });
    services.reminders.scheduledReminder = { hour: 8, minute: 0 };
    await launch(services);
    expect(services.reminders.scheduledReminder).toBeNull();
  });

  test('is scheduled again at launch when the system has lost it', async () => {
    const { reminders } = await launch(createServices({ reminderTime: '08:05' }));
    expect(reminders.scheduledReminder).toMatchObject({ hour: 8, minute: 5 });
  });

  test('keeps its schedule while the settings cannot be read', async () => {
    const services = createServices({ reminderTime: '08:00' });
    services.reminders.scheduledReminder = { hour: 8, minute: 0 };
    services.storage.failCalls(READ_METHODS);
    await launch(services);
    expect(services.reminders.scheduledReminder).toEqual({ hour: 8, minute: 0 });
  });

  test('does not request a permission that it has', async () => {
    const { reminder, reminders } = await launch(createServices());
    await reminder.setTime('08:05');
    expect(reminders.permissionRequestCount).toBe(0);
  });

  test('keeps its time when the system rejects a new one', async () => {
    const { reminder, reminders, settings } = await launch(createServices());
    await reminder.setTime('08:05');
    reminders.schedule = () => Promise.reject(new Error('Cannot schedule.'));
    await reminder.setTime('09:00');
    expect(settings.getValue().reminderTime).toBe('08:05');
    expect(reminder.getState().problem).toBe('failed');
  });

  test('is cancelled by turning it off', async () => {
    const { reminder, reminders } = await launch(createServices());
    await reminder.setTime('08:05');
    await reminder.setTime(null);
    expect(reminders.scheduledReminder).toBeNull();
  });
});
