import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes';
import { press, renderApp } from '../../renderApp';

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
