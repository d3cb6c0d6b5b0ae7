import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes';
import { advanceTime, press, renderApp } from '../../renderApp';
import { buildBreathingMonths, buildBreathingSession } from '../../support/breathingData';
import { buildChatMessage, buildChatUsage } from '../../support/chatData';
import { buildInterviewResult } from '../../support/interviewData';
import { buildEntry } from '../../support/seedData';
import { buildSketch } from '../../support/sketchbookData';
import { buildPractice, buildPracticeValue } from '../../support/skillData';
import { buildCustomTool, buildToolkit, buildToolUse } from '../../support/toolkitData';
import { buildProgress, buildProgressValue } from '../../support/xpeditionData';

const DOUBLE_TAP_GUARD_MS = 1000;

async function openSettings(options) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function readStoredSettings({ services }) {
  return JSON.parse(services.storage.values.get('tarn:settings')).data;
}

describe('preferences', () => {
  test.each([
    ['Haptics', 'haptics'],
    ['Chat', 'chatEnabled'],
  ])('the %s switch stores %s', async (label, name) => {
    const app = await openSettings();
    await press(label, 'switch');
    expect(readStoredSettings(app)[name]).toBe(false);
  });

  test('the appearance applies to the system too', async () => {
    const { services } = await openSettings();
    await press(/^Appearance/);
    await press('Dark', 'radio');
    expect(services.systemUi.appearance).toBe('dark');
  });

  test('the region changes the lines in Crisis Help', async () => {
    await openSettings();
    await press(/^Crisis lines/);
    await press('Australia', 'radio');
    await press('Need help now?');
    expect(screen.getByText('Call 13 11 14')).toBeOnTheScreen();
  });
});

describe('pages', () => {
  test('About says who wrote the content', async () => {
    await openSettings();
    await press(/^About Tarn/);
    expect(screen.getByText(/AI model and have not been reviewed by a clinician/)).toBeVisible();
  });

  test('the privacy page says what Chat sends', async () => {
    await openSettings();
    await press(/^Your privacy/);
    expect(screen.getByText(/your last 20 chat messages/)).toBeVisible();
  });
});

describe('lock switch', () => {
  test('turns the lock on without leaving Settings', async () => {
    const app = await openSettings();
    await press('Lock Tarn', 'switch');
    expect(getSwitch('Lock Tarn')).toBeChecked();
    expect(readStoredSettings(app).lockEnabled).toBe(true);
  });

  test.each([
    ['success', false],
    ['cancelled', true],
  ])('after a prompt that ends in %s, leaves lockEnabled %s', async (result, expected) => {
    const app = await openSettings({ settings: { lockEnabled: true } });
    app.services.authentication.result = result;
    await press('Lock Tarn', 'switch');
    expect(readStoredSettings(app).lockEnabled).toBe(expected);
  });

  test('is disabled, with an explanation, on a device that has no passcode', async () => {
    const services = createFakeServices();
    services.authentication.hasDeviceSecurity = false;
    await openSettings({ services });
    expect(getSwitch('Lock Tarn')).toBeDisabled();
    expect(screen.getByText(/Set a passcode on your phone first/)).toBeOnTheScreen();
  });
});

describe('reminder', () => {
  test('regression case 19: three changes of time leave one schedule, at the last', async () => {
    const { services } = await openSettings();
    await press('Daily reminder', 'switch');
    for (const hour of [7, 13, 21]) {
      await press(/^Time/);
      fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2027, 0, 10, hour, 5));
      await press('Save');
    }
    expect(services.reminders.scheduledReminder).toMatchObject({ hour: 21, minute: 5 });
    expect(screen.getByText('Every day at 21:05')).toBeOnTheScreen();
  });

  test('regression case 19: a denied permission is explained, with a link to settings', async () => {
    const { services } = await openSettings();
    services.reminders.isPermissionGranted = false;
    await press('Daily reminder', 'switch');
    await press('Open phone settings');
    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('a revoked permission is explained until it is granted again', async () => {
    const services = createFakeServices();
    services.reminders.isPermissionGranted = false;
    const app = await openSettings({ services, settings: { reminderTime: '08:00' } });
    expect(screen.getByText(/Notifications are off for Tarn/)).toBeOnTheScreen();
    await app.changeAppState('background');
    services.reminders.isPermissionGranted = true;
    await app.changeAppState('active');
    expect(screen.queryByText(/Notifications are off for Tarn/)).toBeNull();
  });
});

describe('Delete all my data', () => {
  const sketch = buildSketch();
  const toolUse = buildToolUse();
  const data = {
    journal: [buildEntry({ text: 'A private thought.' })],
    sketches: [sketch],
    chat: [buildChatMessage()],
    chatUsage: buildChatUsage({ sendCount: 1 }),
    interviewResults: [buildInterviewResult()],
    toolkit: buildToolkit({ backpackIds: ['tool-five-senses'] }),
    customTools: [buildCustomTool()],
    toolUses: [{ id: toolUse.at.slice(0, 7), events: [toolUse], updatedAt: toolUse.at }],
    breathingSessions: buildBreathingMonths([buildBreathingSession()]),
    skillPractice: buildPracticeValue([buildPractice()]),
    xpeditionProgress: buildProgressValue([buildProgress()]),
  };

  function openSettingsWithData() {
    const services = createFakeServices();
    services.sketchStore.files.set(sketch.id, 'cG5n');
    services.sharing.temporaryFileNames.push('journal.txt');
    services.reminders.scheduledReminder = { hour: 8, minute: 0 };
    return openSettings({ services, data, settings: { lockEnabled: true, reminderTime: '08:00' } });
  }

  async function confirmDeletion() {
    await press('Delete all my data');
    await press('Continue');
    await advanceTime(DOUBLE_TAP_GUARD_MS);
    await press('Delete everything');
  }

  test('acceptance check 12: confirming twice removes every key, file and reminder', async () => {
    const { services } = await openSettingsWithData();
    await confirmDeletion();
    await advanceTime(60_000);
    expect({
      keys: [...services.storage.values.keys()],
      sketchFileCount: services.sketchStore.files.size,
      temporaryFileNames: services.sharing.temporaryFileNames,
      scheduledReminder: services.reminders.scheduledReminder,
    }).toEqual({ keys: [], sketchFileCount: 0, temporaryFileNames: [], scheduledReminder: null });
  });

  test('needs authentication while the lock is on', async () => {
    const { services } = await openSettingsWithData();
    services.authentication.result = 'cancelled';
    await press('Delete all my data');
    expect(screen.queryByText('Delete all your data?')).toBeNull();
  });

  test('a double tap does not pass both confirmations', async () => {
    await openSettingsWithData();
    await press('Delete all my data');
    await press('Continue');
    await press('Delete everything');
    expect(screen.getByText('This can’t be undone')).toBeOnTheScreen();
  });

  test('declining the second confirmation removes nothing', async () => {
    const { services } = await openSettingsWithData();
    const storedValues = new Map(services.storage.values);
    await press('Delete all my data');
    await press('Continue');
    await press('Keep my data');
    expect(services.storage.values).toEqual(storedValues);
  });

  test.each([
    ['reminders', 'cancel'],
    ['sharing', 'removeTemporaryFiles'],
    ['sketchStore', 'removeAll'],
    ['storage', 'getAllKeys'],
  ])('a failure of %s.%s is reported and leaves the lock on', async (serviceName, method) => {
    const app = await openSettingsWithData();
    if (serviceName === 'storage') app.services.storage.failCalls([method]);
    else app.services[serviceName][method] = () => Promise.reject(new Error('Injected failure.'));
    await confirmDeletion();
    expect(screen.getByText('Not everything was deleted')).toBeOnTheScreen();
    expect(readStoredSettings(app).lockEnabled).toBe(true);
  });

  test('can be retried after a failure', async () => {
    const { services } = await openSettingsWithData();
    services.storage.failCalls(['multiRemove']);
    await confirmDeletion();
    services.storage.stopFailing();
    await press('Try again');
    expect(services.storage.values.size).toBe(0);
  });
});
