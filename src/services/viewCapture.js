import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function createViewCaptureService() {
  return {
    /** Resolves to a base64 PNG of `width` by `height` pixels. */
    async capturePng(viewRef, { width, height }) {
      // react-native-view-shot takes the size in points on iOS and in pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      return captureRef(viewRef, {
        format: 'png',
        result: 'base64',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
    },
  };
}
