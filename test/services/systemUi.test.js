import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createSystemUiService, keepSplashScreenVisible } from '../../src/services/systemUi';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const systemUi = createSystemUiService();

test('prevents the splash screen from hiding automatically', () => {
  keepSplashScreenVisible();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test('hides the splash screen', () => {
  systemUi.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('sets appearance %s as color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  systemUi.setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('sets the root background color', async () => {
  await systemUi.setBackgroundColor('#0B1626');
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0B1626');
});
