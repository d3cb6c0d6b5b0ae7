import { createListeners } from './listeners';

export function createFakeNetwork() {
  const listeners = createListeners();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return listeners.add(listener);
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.notify(isOnline);
    },
  };
}
