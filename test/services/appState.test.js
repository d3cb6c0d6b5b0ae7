import { AppState } from 'react-native';

import { createAppStateService } from '../../src/services/appState';

const appState = createAppStateService();

test('returns the state at call time', () => {
  AppState.currentState = 'inactive';
  expect(appState.getCurrent()).toBe('inactive');
});

test('subscribes to change events', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = appState.subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
