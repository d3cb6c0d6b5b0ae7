import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

// 'not_available' counts as a failure: Android also reports it for a temporary sensor fault on a
// device that has a passcode, and the lock must stay closed then.
const RESULT_BY_ERROR = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export function createAuthenticationService() {
  return {
    /** True when the device has biometrics or a passcode. */
    async canAuthenticate() {
      return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
    },

    /** Resolves to 'success', 'cancelled', 'failed' or 'unavailable' (no device security). */
    async authenticate(promptMessage) {
      const { success, error } = await authenticateAsync({ promptMessage });
      return success ? 'success' : (RESULT_BY_ERROR[error] ?? 'failed');
    },
  };
}
