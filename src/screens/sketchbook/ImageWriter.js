import { useEffect, useEffectEvent, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { CANVAS_SIZE, PAPER_COLOR } from '../../domain/sketch';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { StrokeLayer } from './StrokeLayer';

// A capture blocks the UI thread, so it waits for the view to mount and for a transition to end.
const CAPTURE_DELAY_MS = 400;

/**
 * Draws `sketch` off screen at full resolution and saves it as the sketch's PNG, once per mount.
 * `onFinish` receives the URI, or null after a failure.
 */
export function ImageWriter({ sketch, onFinish }) {
  const { viewCapture } = useServices();
  const { sketches } = useStores();
  const viewRef = useRef(null);

  const writeImage = useEffectEvent(async () => {
    const pngBase64 = await viewCapture.capturePng(viewRef, CANVAS_SIZE).catch(() => null);
    onFinish(pngBase64 && (await sketches.saveImage(sketch, pngBase64)));
  });

  useEffect(() => {
    const timer = setTimeout(() => writeImage(), CAPTURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const width = CANVAS_SIZE.width / PixelRatio.get();
  const height = CANVAS_SIZE.height / PixelRatio.get();
  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={[styles.page, { width, height, left: -2 * width }]}
    >
      <StrokeLayer strokes={sketch.strokes} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', top: 0, backgroundColor: PAPER_COLOR },
});
