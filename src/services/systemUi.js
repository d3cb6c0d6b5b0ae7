import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Keeps the splash screen up until `hideSplashScreen`. Call it before the first render. */
export function keepSplashScreenVisible() {
  return SplashScreen.preventAutoHideAsync();
}

export function createSystemUiService() {
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setBackgroundColor: (color) => setBackgroundColorAsync(color),
  };
}
