import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createHapticsService } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const haptics = createHapticsService();

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['inhale', ['light', 'heavy']],
  ['hold', ['medium']],
  ['exhale', ['heavy', 'medium', 'light']],
])('plays %s as the pulses %j', async (cue, expectedStyles) => {
  haptics.play(cue);
  await jest.runAllTimersAsync();
  expect(impactAsync.mock.calls.flat()).toEqual(expectedStyles);
});

test('plays the system selection feedback', async () => {
  await haptics.play('selection');
  expect(selectionAsync).toHaveBeenCalled();
});

test('plays the system success feedback', async () => {
  await haptics.play('success');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('resolves when the vibration fails', async () => {
  impactAsync.mockRejectedValueOnce(new Error('No vibrator'));
  await expect(haptics.play('hold')).resolves.toBeUndefined();
});
