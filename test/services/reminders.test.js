import * as Notifications from 'expo-notifications';

import { createRemindersService } from '../../src/services/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { hour: 20, minute: 30, title: 'Tarn', body: 'A moment for yourself?' };

let reminders;

beforeEach(() => {
  jest.resetAllMocks();
  reminders = createRemindersService();
});

function getScheduledRequests() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

test('shows a reminder that is due in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([true, false])('requestPermission resolves to granted = %s', async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await reminders.requestPermission()).toBe(granted);
});

test.each([true, false])('hasPermission resolves to granted = %s', async (granted) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  expect(await reminders.hasPermission()).toBe(granted);
});

test('creates the channel before it requests permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  await reminders.requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('schedules a daily notification on the created channel', async () => {
  await reminders.schedule(REMINDER);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(getScheduledRequests()).toMatchObject([
    {
      content: { title: REMINDER.title, body: REMINDER.body },
      trigger: { type: 'daily', hour: 20, minute: 30, channelId },
    },
  ]);
});

test('reuses the identifier, so that a new time replaces the previous one', async () => {
  await reminders.schedule(REMINDER);
  await reminders.schedule({ ...REMINDER, hour: 7 });
  const identifiers = getScheduledRequests().map(({ identifier }) => identifier);
  expect(identifiers).toEqual(['daily-reminder', 'daily-reminder']);
});

test('cancels the scheduled identifier', async () => {
  await reminders.cancel();
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('reports a reminder that is opened while the app runs', () => {
  const listener = jest.fn();
  reminders.subscribeToOpen(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({});
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the launching reminder to the first subscription only', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({});
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  reminders.subscribeToOpen(listener);
  reminders.subscribeToOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = reminders.subscribeToOpen(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
