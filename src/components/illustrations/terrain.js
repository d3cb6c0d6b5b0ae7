import { G, Path } from 'react-native-svg';

import { Canvas } from './Canvas';
import { GradientPath } from './primitives';
import { Peak, Pines, Ripples } from './shapes';

// A panorama spans x = -320 to 400 and y = 0 to 130, with the shoreline at y = 100. Narrow views
// crop its left side. Above y = 46, shapes stay at x > 288, because screens put text to their left.
const PANORAMA_VIEW_BOX = '-320 0 720 130';

const MOUNTAINS_PATH =
  'M-320 101V80l46-17q5-2 10 0l54 21 65-23q5-2 10 0l58 22 48-16q5-2 10 0l34 15 37-19q5-3 10 0' +
  'l46 23 54-29q6-3 12 0l50 27 36-14q5-2 10 0l60 16 52-16q5-2 10 0l8 3v28z';

const HILLS_PATH = 'M-320 101V88q80-10 160 4t150-4q60-10 120 2t120 4 100-4 70-6v17z';

export function Panorama({ height, style, children }) {
  return (
    <Canvas viewBox={PANORAMA_VIEW_BOX} width="100%" height={height} style={style}>
      {children}
    </Canvas>
  );
}

export function HorizonGlow({ palette }) {
  const [upperColor, lowerColor] = palette.glow;
  return (
    <GradientPath
      d="M-320 42h720v54h-720z"
      colors={[upperColor, upperColor, lowerColor, lowerColor]}
      opacities={[0, 0.3, 0.8, 1]}
    />
  );
}

export function Mountains({ palette }) {
  return (
    <>
      <Path d={MOUNTAINS_PATH} fill={palette.range} />
      <Path
        d="M57 61.5q2.5 0 5 1.5l46 23 6 15H66l-9-17 4-9zm112-6q3 0 6 1.5l50 27 10 17h-53l-13-21 5-10z"
        fill={palette.shade}
        opacity={0.14}
      />
    </>
  );
}

export function Hills({ palette }) {
  return <Path d={HILLS_PATH} fill={palette.hill} />;
}

function Lake({ palette }) {
  return (
    <>
      <GradientPath d="M-320 100h720v30h-720z" colors={palette.water} />
      <G transform="translate(0 150.5) scale(1 -0.5)" opacity={0.16}>
        <Path d={MOUNTAINS_PATH} fill={palette.hill} />
      </G>
      <Ripples x={190} y={107} color={palette.snow} opacity={0.6} />
      <Ripples x={-70} y={109} color={palette.snow} opacity={0.6} />
    </>
  );
}

function LeftShore({ palette }) {
  return (
    <>
      <Path d="M-320 98H20q70-4 126 7-70 6-146 5t-320-4z" fill={palette.shore} />
      <Pines
        trees={[
          [-130, 101, 28],
          [-112, 102, 20],
          [-20, 101, 24],
          [28, 102, 26],
          [44, 103, 36],
          [60, 103, 22],
          [98, 103, 20],
          [111, 104, 14],
        ]}
        color={palette.tree}
      />
    </>
  );
}

export function RightShore({ palette }) {
  return (
    <>
      <Path d="M400 96q-30 0-54 10 24 4 54 4z" fill={palette.shore} />
      <Pines
        trees={[
          [374, 104, 20],
          [388, 103, 32],
        ]}
        color={palette.tree}
      />
    </>
  );
}

/** The standard layers from back to front. `peak` is the placement of an optional snowy Peak. */
export function LakeTerrain({ palette, peak }) {
  return (
    <>
      <Mountains palette={palette} />
      {peak && <Peak palette={palette} {...peak} />}
      <Hills palette={palette} />
      <Lake palette={palette} />
      <LeftShore palette={palette} />
    </>
  );
}
