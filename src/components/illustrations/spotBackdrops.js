import { Ellipse, Path } from 'react-native-svg';

import { GradientPath } from './primitives';
import { Cloud, Moon, Peak, Pines, Ripples, Stars, Sun } from './shapes';

// Spot illustrations are drawn in a 200 × 200 box and clipped to its inscribed circle.

/** Draws the sun (the moon if `isDark`) at `sunPosition`, an optional [x, y]. */
export function SpotSky({ palette, isDark, sunPosition }) {
  const [x, y] = sunPosition ?? [];
  const isSunOnLeft = Boolean(sunPosition) && x < 100;
  return (
    <>
      <GradientPath d="M0 0h200v150H0z" colors={palette.sky} />
      {isDark && <Stars x={98} y={24} scale={1.1} color={palette.snow} />}
      {!isDark && (
        <Cloud x={isSunOnLeft ? 132 : 56} y={36} scale={0.7} color={palette.snow} opacity={0.75} />
      )}
      {sunPosition && isDark && <Moon x={x} y={y} scale={0.9} color={palette.light} />}
      {sunPosition && !isDark && <Sun x={x} y={y} radius={14} color={palette.light} />}
    </>
  );
}

export function LakeBackdrop({ palette }) {
  return (
    <>
      <Path d="M0 150v-34l26-20q5-4 10 0l50 36 34-24q5-3 10 0l70 22v20z" fill={palette.range} />
      <Peak x={164} y={92} scale={0.8} palette={palette} />
      <Path d="M0 150v-20q50 0 100 12 50-6 100-4v12z" fill={palette.hill} />
      <Path d="M0 146h200v54H0z" fill={palette.ground} />
      <Pines
        trees={[
          [20, 145, 28],
          [33, 146, 19],
        ]}
        color={palette.tree}
      />
      <Ripples x={104} y={177} color={palette.snow} opacity={0.8} />
      <Ripples x={162} y={154} scale={0.7} color={palette.snow} opacity={0.8} />
    </>
  );
}

export function MeadowBackdrop({ palette }) {
  return (
    <>
      <Path d="M60 150l60-36 42-18q5-2 10 1l28 19v34z" fill={palette.range} />
      <Peak x={34} y={92} scale={0.8} palette={palette} />
      <Path d="M0 160v-22q60 4 110-2t90-8v32z" fill={palette.hill} />
      <Path d="M0 154q100-20 200 0v46H0z" fill={palette.ground} />
      <Pines
        trees={[
          [168, 149, 20],
          [181, 151, 32],
        ]}
        color={palette.tree}
      />
      <Ellipse cx={100} cy={164} rx={50} ry={6} fill={palette.shade} opacity={0.14} />
    </>
  );
}
