import { createStore } from 'zustand/vanilla';

/** Takes the state of the settings store. Unreadable settings may have had the lock on. */
export function isLockOn({ status, value }) {
  return status !== 'ready' || value.lockEnabled;
}

/**
 * The app is locked while `isLockOn` is true and `isAuthenticated` is false.
 *
 * `shouldPrompt` allows one automatic prompt for each launch or return from the background.
 * `unlockResult` is the result of the last unlock attempt since then, or null.
 */
export function createLockStore({ authentication, settings }) {
  const store = createStore(() => ({
    isAuthenticated: false,
    isAuthenticating: false,
    shouldPrompt: true,
    unlockResult: null,
  }));

  /** Resolves as `authentication.authenticate` does, or to 'cancelled' while a prompt is open. */
  async function authenticate(promptMessage) {
    if (store.getState().isAuthenticating) return 'cancelled';
    store.setState({ isAuthenticating: true, shouldPrompt: false });
    const result = await authentication.authenticate(promptMessage).catch(() => 'failed');
    store.setState(({ isAuthenticated }) => ({
      isAuthenticating: false,
      isAuthenticated: isAuthenticated || result === 'success',
    }));
    return result;
  }

  /** Opens the app on a device that has no passcode, and turns the lock off. */
  function continueWithoutLock() {
    store.setState({ isAuthenticated: true });
    if (settings.getState().status === 'ready') settings.change({ lockEnabled: false });
  }

  async function unlock() {
    const result = await authenticate('Unlock Tarn');
    const hasUnreadableSettings = settings.getState().problem !== null;
    if (result === 'unavailable' && hasUnreadableSettings) continueWithoutLock();
    else store.setState({ unlockResult: result });
  }

  // Android's passcode prompt backgrounds the app, which cannot be told apart from the user
  // leaving. Both lock, but an open prompt must not cause another one.
  function handleAppStateChange(appState) {
    if (appState !== 'background') return;
    store.setState(({ isAuthenticating }) => ({
      isAuthenticated: false,
      shouldPrompt: !isAuthenticating,
      unlockResult: null,
    }));
  }

  async function requireAuthentication(promptMessage) {
    if (!isLockOn(settings.getState())) return true;
    const result = await authenticate(promptMessage);
    return result === 'success' || result === 'unavailable';
  }

  // Authenticating first proves that the user will be able to unlock.
  async function enable() {
    const result = await authenticate('Turn on the lock');
    if (result === 'success') await settings.change({ lockEnabled: true });
  }

  async function disable() {
    const isAllowed = await requireAuthentication('Turn off the lock');
    if (isAllowed) await settings.change({ lockEnabled: false });
  }

  return {
    ...store,
    unlock,
    continueWithoutLock,
    handleAppStateChange,
    requireAuthentication,
    enable,
    disable,
  };
}
