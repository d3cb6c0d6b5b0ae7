import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '../../domain/sketch';
import { getPathData } from '../../domain/strokeGeometry';

const VIEW_BOX = `0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`;

/** An Svg in canvas units that fills its parent. A change to one child redraws all of them. */
export function CanvasSvg({ children }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

export function InkPath({ pathData, color, width }) {
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const Stroke = memo(function Stroke({ stroke }) {
  const { points, color, width } = stroke;
  return <InkPath pathData={getPathData(points)} color={color} width={width} />;
});

export const StrokeLayer = memo(function StrokeLayer({ strokes }) {
  return (
    <CanvasSvg>
      {strokes.map((stroke, index) => (
        <Stroke key={index} stroke={stroke} />
      ))}
    </CanvasSvg>
  );
});
