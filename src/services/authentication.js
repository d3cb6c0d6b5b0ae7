import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

/** True when the device has biometrics or a passcode. */
async function canAuthenticate() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Resolves to the result of `authenticateAsync`, plus `wasBackgrounded`. */
async function showPrompt(promptMessage) {
  let wasBackgrounded = false;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') wasBackgrounded = true;
  });
  try {
    const result = await authenticateAsync({ promptMessage });
    return { ...result, wasBackgrounded };
  } finally {
    subscription.remove();
  }
}

/** Resolves to 'success', 'cancelled', 'failed' or 'unavailable' (no device security). */
async function authenticate(promptMessage) {
  const { success, error, wasBackgrounded } = await showPrompt(promptMessage);
  // Only Android's passcode prompt backgrounds the app. On iOS the user has left, and a late
  // success would unlock the app for whoever opens it next.
  if (wasBackgrounded && Platform.OS === 'ios') return 'cancelled';
  if (success) return 'success';
  if (CANCEL_ERRORS.includes(error)) return 'cancelled';
  // 'unavailable' opens the lock, so no error code is trusted for it: 'not_enrolled' (iOS) and
  // 'not_available' can describe only the biometrics of a device that has a passcode.
  return (await canAuthenticate()) ? 'failed' : 'unavailable';
}

export function createAuthenticationService() {
  return { canAuthenticate, authenticate };
}
