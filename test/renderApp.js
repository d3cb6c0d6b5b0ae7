import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../App';
import { createFakeServices, WRITE_METHODS } from './fakes';
import { createSeedPairs, NOW_MS } from './support/seedData';

/** Advances the fake timers and lets promises and renders settle. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with the accessible name `name` (a string or a RegExp). */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Returns `storage` with a `terminate()` after which its writes never arrive or settle. */
function createTerminableStorage(storage) {
  let isTerminated = false;
  const writeMethods = WRITE_METHODS.map((method) => [
    method,
    (...values) => (isTerminated ? new Promise(() => {}) : storage[method](...values)),
  ]);
  return {
    ...storage,
    ...Object.fromEntries(writeMethods),
    terminate() {
      isTerminated = true;
    },
  };
}

/**
 * Renders the real App on fake services and fake timers, past the introduction unless
 * `isFirstRun`. `settings` and `data` are seeded as `createSeedPairs` describes.
 */
export async function renderApp({ services = createFakeServices(), ...seed } = {}) {
  jest.useFakeTimers({ now: NOW_MS });
  createSeedPairs(seed).forEach(([key, value]) => services.storage.values.set(key, value));
  let storage;

  async function launch() {
    storage = createTerminableStorage(services.storage);
    render(<App services={{ ...services, storage }} />);
    await advanceTime();
  }

  await launch();
  return {
    services,

    /** Force-quits, so that nothing more is written, and launches on the same storage. */
    async relaunch() {
      storage.terminate();
      screen.unmount();
      await launch();
    },

    async changeAppState(state) {
      act(() => services.appState.change(state));
      await advanceTime();
    },
  };
}
