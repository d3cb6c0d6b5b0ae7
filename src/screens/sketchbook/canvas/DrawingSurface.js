import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { toCanvasPoint } from '../../../domain/strokeGeometry';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { CanvasSvg, InkPath } from '../StrokeLayer';
import { useActiveStroke } from './useActiveStroke';
import { useBackGestureGuard } from './useBackGestureGuard';

const Segment = memo(InkPath);

const SegmentLayer = memo(function SegmentLayer({ segments, color, width }) {
  return (
    <CanvasSvg>
      {segments.map((pathData, index) => (
        <Segment key={index} pathData={pathData} color={color} width={width} />
      ))}
    </CanvasSvg>
  );
});

/**
 * A transparent layer over the paper that turns the first finger's movement into a stroke. It
 * draws only that stroke, in Svgs of its own. The other props are those of `useActiveStroke`.
 */
export function DrawingSurface({ label, paperWidth, isEnabled, onStart, ...strokeOptions }) {
  const { preview, startStroke, extendStroke, finishStroke } = useActiveStroke(strokeOptions);
  const setIgnoresNextBack = useBackGestureGuard();
  const pointerRef = useRef(null);

  useAppStateChange(finishStroke);

  function findPointerTouch({ nativeEvent }) {
    return nativeEvent.touches.find((touch) => touch.identifier === pointerRef.current.identifier);
  }

  function handleGrant({ nativeEvent }) {
    const { identifier, pageX, pageY, locationX, locationY } = nativeEvent;
    // Later positions come from pageX, since locationX is unreliable outside the view on Android.
    pointerRef.current = { identifier, originX: pageX - locationX, originY: pageY - locationY };
    startStroke(toCanvasPoint(locationX, locationY, paperWidth));
    setIgnoresNextBack(false);
    onStart();
  }

  function handleMove(event) {
    const touch = findPointerTouch(event);
    if (!touch) return;
    const { originX, originY } = pointerRef.current;
    extendStroke(toCanvasPoint(touch.pageX - originX, touch.pageY - originY, paperWidth));
  }

  function handleEnd(event) {
    if (!findPointerTouch(event)) finishStroke();
  }

  function handleTerminate() {
    finishStroke();
    setIgnoresNextBack(true);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => isEnabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderEnd={handleEnd}
      onResponderRelease={finishStroke}
      onResponderTerminate={handleTerminate}
      style={[StyleSheet.absoluteFill, styles.surface]}
    >
      {preview && (
        <>
          <SegmentLayer segments={preview.segments} {...strokeOptions.strokeStyle} />
          <CanvasSvg>
            <InkPath pathData={preview.tail} {...strokeOptions.strokeStyle} />
          </CanvasSvg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'box-only' },
});
