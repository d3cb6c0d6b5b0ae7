import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

import { createAuthenticationService } from '../../src/services/authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authentication = createAuthenticationService();

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, canAuthenticate is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await authentication.canAuthenticate()).toBe(expected);
});

test('prompts with the message and reports success', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authentication.authenticate('Unlock Tarn')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Tarn' });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['not_enrolled', 'failed'],
  ['not_available', 'failed'],
  ['lockout', 'failed'],
  ['unknown', 'failed'],
])('with a passcode, reports error %s as %s', async (error, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authentication.authenticate('Unlock Tarn')).toBe(expected);
});

test.each(['not_enrolled', 'passcode_not_set'])(
  'with no device security, reports error %s as unavailable',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticate('Unlock Tarn')).toBe('unavailable');
  },
);

test('a success after the app was backgrounded counts only on Android', async () => {
  authenticateAsync.mockImplementation(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    return { success: true };
  });
  expect(await authentication.authenticate('Unlock Tarn')).toBe(
    Platform.select({ android: 'success', ios: 'cancelled' }),
  );
});
