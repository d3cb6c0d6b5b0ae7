const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export function createFakeViewCapture() {
  const viewCapture = {
    pngBase64: ONE_PIXEL_PNG_BASE64,
    shouldFail: false,
    capturedSizes: [],

    async capturePng(viewRef, size) {
      if (!viewRef.current) {
        throw new Error('viewRef.current is null: the view is not mounted');
      }
      if (viewCapture.shouldFail) {
        throw new Error('Failed to capture view snapshot');
      }
      viewCapture.capturedSizes.push(size);
      return viewCapture.pngBase64;
    },
  };
  return viewCapture;
}
