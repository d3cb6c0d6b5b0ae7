import {
  getRemainingPointCount,
  INKS,
  isValidSketch,
  MAX_POINT_COUNT,
  MAX_STROKE_COUNT,
} from '../../src/domain/sketch';
import { getPaperSize, getPathData, toCanvasPoint } from '../../src/domain/strokeGeometry';
import { createHistory, recordChange, redoChange, undoChange } from '../../src/domain/undoHistory';
import { serializeRecord } from '../../src/stores/persistence/serialization';
import { buildSketch, buildStroke, buildStrokes } from '../support/sketchbookData';

describe('sketch record', () => {
  test.each([
    ['no points', { points: [] }],
    ['a point with one coordinate', { points: [[1]] }],
    ['a colour name', { color: 'red' }],
    ['a fractional width', { width: 1.5 }],
  ])('is invalid with a stroke that has %s', (_, fields) => {
    expect(isValidSketch(buildSketch({ strokes: [buildStroke(fields)] }))).toBe(false);
  });

  test('is full at the stroke limit', () => {
    expect(getRemainingPointCount(buildStrokes(MAX_STROKE_COUNT))).toBe(0);
  });

  test('serializes to under 1 MB at both limits', () => {
    const points = Array(MAX_POINT_COUNT / MAX_STROKE_COUNT).fill(toCanvasPoint(9999, 9999, 300));
    const strokes = Array(MAX_STROKE_COUNT).fill({ color: INKS[0].color, width: 150, points });
    expect(serializeRecord(buildSketch({ strokes })).length).toBeLessThan(1_000_000);
  });
});

describe('stroke geometry', () => {
  test('maps the same relative position to the same point on any paper size', () => {
    expect(toCanvasPoint(60, 90, 240)).toEqual(toCanvasPoint(100, 150, 400));
  });

  test('rounds coordinates', () => {
    expect(toCanvasPoint(10.1, 20.2, 300)).toEqual([40, 81]);
  });

  test.each([
    [
      { width: 300, height: 900 },
      { width: 300, height: 450 },
    ],
    [
      { width: 900, height: 450 },
      { width: 300, height: 450 },
    ],
  ])('fits the paper in %j', (area, expectedSize) => {
    expect(getPaperSize(area)).toEqual(expectedSize);
  });

  test('gives a dot a path of non-zero length', () => {
    expect(getPathData([[5, 6]])).toBe('M5 6h0.1');
  });

  test('draws adjacent ranges with the same curves as the whole stroke', () => {
    const { points } = buildStroke();
    const secondRangeCurves = getPathData(points, 8).replace(/^M[^Q]+/, '');
    expect(getPathData(points, 0, 8) + secondRangeCurves).toBe(getPathData(points));
  });
});

describe('undo history', () => {
  const repeatChange = (history, change, count) =>
    Array.from({ length: count }).reduce((current) => change(current), history);
  const increment = (history) => recordChange(history, history.present + 1);

  test('undoes at most 50 steps', () => {
    const history = repeatChange(createHistory(0), increment, 60);
    expect(repeatChange(history, undoChange, 60).present).toBe(10);
  });

  test('redoes every undone step', () => {
    const undone = repeatChange(repeatChange(createHistory(0), increment, 50), undoChange, 50);
    expect(repeatChange(undone, redoChange, 60).present).toBe(50);
  });

  test('drops the redo steps on a new change', () => {
    const undone = undoChange(increment(createHistory(0)));
    expect(redoChange(recordChange(undone, 7)).present).toBe(7);
  });
});
