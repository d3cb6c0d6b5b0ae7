import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacyService } from '../../src/services/screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('blurs the app switcher on iOS and prevents capture on Android', async () => {
  await createScreenPrivacyService().enable();

  expect({
    blurCalls: enableAppSwitcherProtectionAsync.mock.calls,
    preventCaptureCalls: preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { blurCalls: [[1]], preventCaptureCalls: [] },
      android: { blurCalls: [], preventCaptureCalls: [['request-1']] },
    }),
  );
});

if (Platform.OS === 'android') {
  test('uses a new key for each request, so that a recreated activity is protected', async () => {
    const screenPrivacy = createScreenPrivacyService();
    await screenPrivacy.enable();
    await screenPrivacy.enable();
    expect(preventScreenCaptureAsync).toHaveBeenLastCalledWith('request-2');
  });
}
