import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/formatting';
import { getRemainingPointCount, getStrokeStyle, hasInk } from '../../../domain/sketch';
import { getPaperSize } from '../../../domain/strokeGeometry';
import { CARD_SHADOW, RADII } from '../../../theme/layout';
import { Paper } from '../Paper';
import { StrokeLayer } from '../StrokeLayer';
import { DrawingSurface } from './DrawingSurface';

// The default width of Android's back gesture area. `useBackGestureGuard` handles a wider one.
const EDGE_MARGIN = 24;

/** The paper, as large as fits. `draft` is the result of `useSketchDraft`. */
export function DrawingArea({ draft, brush, isEnabled, onStrokeStart }) {
  const { strokes } = draft;
  const [paperSize, setPaperSize] = useState({ width: 0, height: 0 });
  const maxPointCount = getRemainingPointCount(strokes);
  const canDraw = isEnabled && maxPointCount > 0 && (!brush.isEraser || hasInk(strokes));

  return (
    <View
      onLayout={({ nativeEvent }) => setPaperSize(getPaperSize(nativeEvent.layout))}
      style={styles.area}
    >
      <Paper style={[styles.paper, paperSize]}>
        <StrokeLayer strokes={strokes} />
        <DrawingSurface
          label={`Drawing canvas, ${formatCount(strokes.length, 'stroke')}`}
          paperWidth={paperSize.width}
          isEnabled={canDraw}
          strokeStyle={getStrokeStyle(brush)}
          maxPointCount={maxPointCount}
          onStart={onStrokeStart}
          onProgress={draft.saveActiveStroke}
          onFinish={draft.addStroke}
        />
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: EDGE_MARGIN },
  paper: { position: 'absolute', borderRadius: RADII.badge, boxShadow: CARD_SHADOW },
});
