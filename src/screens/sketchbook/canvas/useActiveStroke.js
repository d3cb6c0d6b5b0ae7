import { useRef, useState } from 'react';

import { getPathData, isDistinctPoint } from '../../../domain/strokeGeometry';

const SEGMENT_POINT_COUNT = 48;

/**
 * Collects the stroke under the finger. `preview` holds its path data as fixed-length `segments`
 * and a short `tail`; only the tail is rebuilt for a new point, so the cost of a point does not
 * grow with the stroke. `onProgress` receives the stroke so far after each segment.
 */
export function useActiveStroke({ strokeStyle, maxPointCount, onProgress, onFinish }) {
  const activeRef = useRef(null);
  const [preview, setPreview] = useState(null);

  function updatePreview() {
    const { points, segments } = activeRef.current;
    setPreview({ segments, tail: getPathData(points, segments.length * SEGMENT_POINT_COUNT) });
  }

  function startStroke(point) {
    activeRef.current = { points: [point], segments: [] };
    updatePreview();
  }

  function finishStroke() {
    if (!activeRef.current) return;
    const { points } = activeRef.current;
    activeRef.current = null;
    setPreview(null);
    onFinish({ ...strokeStyle, points });
  }

  function extendStroke(point) {
    if (!activeRef.current) return;
    const { points, segments } = activeRef.current;
    if (!isDistinctPoint(point, points[points.length - 1])) return;
    if (points.length >= maxPointCount) {
      finishStroke();
      return;
    }
    points.push(point);
    const startIndex = segments.length * SEGMENT_POINT_COUNT;
    const endIndex = startIndex + SEGMENT_POINT_COUNT;
    if (points.length > endIndex) {
      activeRef.current.segments = [...segments, getPathData(points, startIndex, endIndex)];
      onProgress({ ...strokeStyle, points: [...points] });
    }
    updatePreview();
  }

  return { preview, startStroke, extendStroke, finishStroke };
}
