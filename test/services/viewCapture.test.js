import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createViewCaptureService } from '../../src/services/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'AAAA') }));

const VIEW_REF = { current: {} };
const SIZE = { width: 900, height: 1200 };

const viewCapture = createViewCaptureService();

test('captures the view as a base64 PNG', async () => {
  expect(await viewCapture.capturePng(VIEW_REF, SIZE)).toBe('AAAA');
  expect(captureRef.mock.lastCall).toMatchObject([VIEW_REF, { format: 'png', result: 'base64' }]);
});

test('passes the size in points on iOS and in pixels on Android', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await viewCapture.capturePng(VIEW_REF, SIZE);
  const [, options] = captureRef.mock.lastCall;
  expect(options).toMatchObject(
    Platform.select({ ios: { width: 300, height: 400 }, android: SIZE }),
  );
});
