import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** True when the device has biometrics or a passcode. */
async function canAuthenticate() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Resolves to 'success', 'cancelled', 'failed' or 'unavailable' (no device security). */
async function authenticate(promptMessage) {
  const { success, error } = await authenticateAsync({ promptMessage });
  if (success) return 'success';
  if (CANCEL_ERRORS.includes(error)) return 'cancelled';
  // 'unavailable' opens the lock, so no error code is trusted for it: 'not_enrolled' (iOS) and
  // 'not_available' can describe only the biometrics of a device that has a passcode.
  return (await canAuthenticate()) ? 'failed' : 'unavailable';
}

export function createAuthenticationService() {
  return { canAuthenticate, authenticate };
}
