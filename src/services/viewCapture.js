import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function createViewCaptureService() {
  return {
    /** Resolves to a base64 PNG of a view that measures `width` by `height` pixels. */
    async capturePng(viewRef, { width, height }) {
      // react-native-view-shot takes the size in points on iOS and in pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      return captureRef(viewRef, {
        format: 'png',
        result: 'base64',
        // The default iOS method can return a blank image for a view larger than the screen.
        useRenderInContext: true,
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
    },
  };
}
