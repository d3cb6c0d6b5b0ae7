import { isString, isTimestamp } from './validation';

/** Points and widths are stored in these logical units. One unit is one pixel of the PNG. */
export const CANVAS_SIZE = { width: 1200, height: 1800 };

/** The eraser draws in this colour, so it must never change. */
export const PAPER_COLOR = '#FFFDF8';

export const INKS = [
  { name: 'Black', color: '#1F2A37' },
  { name: 'Red', color: '#DC3B3B' },
  { name: 'Orange', color: '#F0842C' },
  { name: 'Yellow', color: '#F2C230' },
  { name: 'Green', color: '#2F9E63' },
  { name: 'Blue', color: '#2280D6' },
  { name: 'Purple', color: '#8257D9' },
  { name: 'Pink', color: '#EE7FB0' },
];

export const BRUSH_SIZES = [
  { name: 'Thin', penWidth: 7, eraserWidth: 30 },
  { name: 'Medium', penWidth: 18, eraserWidth: 70 },
  { name: 'Thick', penWidth: 48, eraserWidth: 150 },
];

/** A sketch at both limits serializes to under 1 MB; Android cannot read a row over 2 MB. */
export const MAX_STROKE_COUNT = 2000;
export const MAX_POINT_COUNT = 60_000;

const COLOR_PATTERN = /^#[0-9A-F]{6}$/i;

/** `thumbnailPath` is null until a PNG of the current strokes has been written. */
export function createSketch({ id, nowMs }) {
  const timestamp = new Date(nowMs).toISOString();
  return { id, strokes: [], thumbnailPath: null, createdAt: timestamp, updatedAt: timestamp };
}

function isValidPoint(point) {
  return Array.isArray(point) && point.length === 2 && point.every(Number.isFinite);
}

function isValidStroke({ color, width, points }) {
  return (
    COLOR_PATTERN.test(color) &&
    Number.isInteger(width) &&
    Array.isArray(points) &&
    points.length > 0 &&
    points.every(isValidPoint)
  );
}

export function isValidSketch(sketch) {
  return (
    isString(sketch.id) &&
    Array.isArray(sketch.strokes) &&
    sketch.strokes.every(isValidStroke) &&
    (sketch.thumbnailPath === null || isString(sketch.thumbnailPath)) &&
    isTimestamp(sketch.createdAt) &&
    isTimestamp(sketch.updatedAt)
  );
}

/** The value that a restore compares to decide whether to keep both versions. */
export function getSketchContent(sketch) {
  return JSON.stringify(sketch.strokes);
}

/** Keeps the newer record, but the local `thumbnailPath`, which describes this phone's PNG. */
export function mergeSketches(localSketch, backupSketch) {
  if (backupSketch.updatedAt <= localSketch.updatedAt) return localSketch;
  return { ...backupSketch, thumbnailPath: localSketch.thumbnailPath };
}

export function hasInk(strokes) {
  return strokes.some((stroke) => stroke.color !== PAPER_COLOR);
}

/** Returns how many points the next stroke may have; 0 means that the sketch is full. */
export function getRemainingPointCount(strokes) {
  if (strokes.length >= MAX_STROKE_COUNT) return 0;
  const pointCount = strokes.reduce((sum, stroke) => sum + stroke.points.length, 0);
  return Math.max(0, MAX_POINT_COUNT - pointCount);
}

/** Returns the `color` and `width` of the strokes that a brush draws. */
export function getStrokeStyle({ isEraser, ink, size }) {
  return isEraser
    ? { color: PAPER_COLOR, width: size.eraserWidth }
    : { color: ink.color, width: size.penWidth };
}
