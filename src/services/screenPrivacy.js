import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAXIMUM_BLUR_INTENSITY = 1;

export function createScreenPrivacyService() {
  let requestCount = 0;

  // The library ignores a key that it has seen, but Android's flag belongs to the activity, which
  // can be recreated while JavaScript keeps running.
  function preventScreenCapture() {
    requestCount += 1;
    return preventScreenCaptureAsync(`request-${requestCount}`);
  }

  return {
    /** Blurs the app switcher preview on iOS. On Android, blanks it and blocks screenshots. */
    enable: Platform.select({
      ios: () => enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY),
      android: preventScreenCapture,
    }),
  };
}
