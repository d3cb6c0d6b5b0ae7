import { AppState } from 'react-native';

export function createAppStateService() {
  return {
    getCurrent: () => AppState.currentState,

    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
