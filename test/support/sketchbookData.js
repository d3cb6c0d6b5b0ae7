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

function buildCurve(pointCount, getPoint) {
  return Array.from({ length: pointCount + 1 }, (_, index) =>
    getPoint(index / pointCount).map(Math.round),
  );
}

/** Returns the strokes of a recognizable picture: a sun, two peaks and a lake. */
export function buildLandscapeStrokes() {
  const [black, , , yellow, green, blue] = INKS.map((ink) => ink.color);
  const sun = buildCurve(60, (t) => [
    880 + 130 * t * Math.cos(t * 20),
    400 + 130 * t * Math.sin(t * 20),
  ]);
  const peaks = buildCurve(40, (t) => [
    100 + 1000 * t,
    1080 - (520 - 220 * t) * (1 - Math.abs(((t * 4) % 2) - 1)),
  ]);
  const shore = buildCurve(20, (t) => [90 + 1020 * t, 1130 + 12 * Math.sin(t * 9)]);
  const waves = [0, 1, 2].map((row) =>
    buildCurve(40, (t) => [
      180 + row * 110 + (840 - row * 220) * t,
      1300 + row * 130 + 20 * Math.sin(t * 22),
    ]),
  );
  return [
    { color: yellow, width: 48, points: sun },
    { color: black, width: 18, points: peaks },
    { color: green, width: 48, points: shore },
    ...waves.map((points) => ({ color: blue, width: 18, points })),
  ];
}
