import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAXIMUM_BLUR_INTENSITY = 1;

export function createScreenPrivacyService() {
  return {
    /** Blurs the app switcher preview on iOS. On Android, blanks it and blocks screenshots. */
    enable: Platform.select({
      ios: () => enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY),
      android: () => preventScreenCaptureAsync(),
    }),
  };
}
