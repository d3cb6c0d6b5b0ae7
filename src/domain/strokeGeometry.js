import { CANVAS_SIZE } from './sketch';

// Wider than half of the widest brush, so a stroke that leaves the paper draws nothing on its edge.
const OVERSHOOT = 100;
const MIN_POINT_DISTANCE = 3;

function toCoordinate(position, max) {
  return Math.round(Math.min(Math.max(position, -OVERSHOOT), max + OVERSHOOT));
}

/** Converts a position on a paper that is `paperWidth` points wide to a rounded canvas point. */
export function toCanvasPoint(x, y, paperWidth) {
  const scale = CANVAS_SIZE.width / paperWidth;
  return [toCoordinate(x * scale, CANVAS_SIZE.width), toCoordinate(y * scale, CANVAS_SIZE.height)];
}

/** False for the jitter of a resting finger, which would otherwise use up the point limit. */
export function isDistinctPoint([x, y], [previousX, previousY]) {
  return Math.hypot(x - previousX, y - previousY) >= MIN_POINT_DISTANCE;
}

/** Returns the largest size with the canvas's aspect ratio that fits in `width` by `height`. */
export function getPaperSize({ width, height }) {
  const scale = Math.min(width / CANVAS_SIZE.width, height / CANVAS_SIZE.height);
  return { width: CANVAS_SIZE.width * scale, height: CANVAS_SIZE.height * scale };
}

function formatMidpoint(point, otherPoint = point) {
  return `${(point[0] + otherPoint[0]) / 2} ${(point[1] + otherPoint[1]) / 2}`;
}

/**
 * Returns SVG path data for the points from `startIndex` up to `endIndex`. Each point is the
 * control point of a curve between two midpoints, so adjacent ranges join without a corner.
 */
export function getPathData(points, startIndex = 0, endIndex = points.length) {
  const start = `M${formatMidpoint(points[startIndex], points[startIndex - 1])}`;
  // Native renderers can skip a path of zero length, so a dot is a very short line.
  if (points.length === 1) return `${start}h0.1`;
  const curves = points.slice(startIndex, endIndex).map((point, offset) => {
    const nextPoint = points[startIndex + offset + 1];
    return `Q${point[0]} ${point[1]} ${formatMidpoint(point, nextPoint)}`;
  });
  return start + curves.join('');
}
