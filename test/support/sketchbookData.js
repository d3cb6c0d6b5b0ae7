import { BRUSH_SIZES, createSketch, INKS } from '../../src/domain/sketch';
import { formatId } from '../../src/stores/ids';
import { DAY_MS, NOW_MS } from './seedData';

/** Returns a wave-shaped stroke whose position and colour depend on `index`. */
export function buildStroke({ index = 0, pointCount = 20, ...fields } = {}) {
  const baseline = 200 + ((index * 137) % 1400);
  const points = Array.from({ length: pointCount }, (_, pointIndex) => [
    Math.round(150 + (900 * pointIndex) / pointCount),
    Math.round(baseline + 80 * Math.sin(index + pointIndex / 2)),
  ]);
  const { color } = INKS[index % INKS.length];
  return { color, width: BRUSH_SIZES[1].penWidth, points, ...fields };
}

export function buildStrokes(strokeCount) {
  return Array.from({ length: strokeCount }, (_, index) => buildStroke({ index }));
}

/** Returns a valid sketch without a PNG, drawn `daysAgo` days before `NOW_MS`. */
export function buildSketch({ daysAgo = 0, strokeCount = 3, ...fields } = {}) {
  const nowMs = NOW_MS - daysAgo * DAY_MS;
  const sketch = createSketch({ id: formatId(nowMs, 'test'), nowMs });
  return { ...sketch, strokes: buildStrokes(strokeCount), ...fields };
}
