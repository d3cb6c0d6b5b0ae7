import { createListeners } from './listeners';

export function createFakeAppState() {
  const listeners = createListeners();
  let currentState = 'active';

  return {
    getCurrent: () => currentState,
    subscribe: listeners.add,

    change(state) {
      currentState = state;
      listeners.notify(state);
    },
  };
}
