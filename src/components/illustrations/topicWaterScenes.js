import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { GradientPath, Group, RoundedPath, Stroke } from './primitives';
import { Cloud, Halo, Heart, Pines, Ripples, Sailboat, Stars, Sun } from './shapes';
import { LakeTerrain, RightShore } from './terrain';

export function SailboatScene({ palette }) {
  return (
    <>
      <Sun x={366} y={46} radius={12} color={palette.light} />
      <LakeTerrain palette={palette} peak={{ x: 250, y: 54, scale: 0.75 }} />
      <Stroke
        d="M294 30h34a6 6 0 1 0-6-7M304 38h36M292 46h18a5 5 0 1 1-5 6"
        color={palette.snow}
        opacity={0.8}
      />
      <Sailboat x={340} y={106} scale={1.3} color={palette.accent} sailColor={palette.snow} />
    </>
  );
}

export function LighthouseScene({ palette }) {
  return (
    <>
      <Stars x={340} y={24} color={palette.snow} />
      <LakeTerrain palette={palette} />
      <GradientPath
        d="M344 41l-56-9v28z"
        colors={[palette.light, palette.light]}
        opacities={[0, 0.8]}
        isHorizontal
      />
      <GradientPath
        d="M344 41l56-9v28z"
        colors={[palette.light, palette.light]}
        opacities={[0.8, 0]}
        isHorizontal
      />
      <Group x={344} y={96}>
        <Halo x={0} y={-55} radius={10} color={palette.light} />
        <Path d="M-12 0l4-48H8l4 48z" fill={palette.snow} />
        <Path d="M-11.2-10l.8-10h20.8l.8 10zm1.7-20l.8-9H8.7l.8 9z" fill={palette.accent} />
        <Path d="M3-48h5l4 48H5z" fill={palette.shade} opacity={0.18} />
        <Rect x={-6} y={-61} width={12} height={13} fill={palette.light} />
        <RoundedPath d="M-8-61l8-7 8 7z" color={palette.accent} />
        <Stroke d="M-10-48h20" color={palette.tree} width={3} />
      </Group>
      <RoundedPath d="M306 107l12-7 9-5h34l13 4 26 1v8z" color={palette.shore} radius={2} />
      <Pines
        trees={[
          [374, 101, 17],
          [387, 102, 25],
        ]}
        color={palette.tree}
      />
      <Ripples x={344} y={114} color={palette.light} />
    </>
  );
}

export function RainScene({ palette }) {
  return (
    <>
      <Sun x={362} y={34} radius={14} color={palette.light} />
      <LakeTerrain palette={palette} peak={{ x: 236, y: 56, scale: 0.7 }} />
      <Cloud x={334} y={45} scale={1.55} color={palette.snow} />
      <Stroke
        d="M314 63l-2 6m16-6l-2 6m16-6l-2 6m16-6l-2 6m-36 8l-2 6m16-6l-2 6m16-6l-2 6m-22 7l-1 4"
        color={palette.snow}
        opacity={0.85}
      />
      <Ellipse cx={322} cy={109} rx={17} ry={4} fill="none" stroke={palette.snow} />
      <Ellipse cx={322} cy={109} rx={7} ry={1.5} fill="none" stroke={palette.snow} />
      <RightShore palette={palette} />
    </>
  );
}

function Figure({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Circle cy={-23} r={4} fill={color} />
      <Path d="M-5-6v-7a5 5 0 0 1 10 0v7H3.5v7h-7v-7z" fill={color} />
    </Group>
  );
}

export function BridgeScene({ palette }) {
  return (
    <>
      <Halo x={340} y={38} radius={13} color={palette.light} />
      <Heart x={340} y={39} color={palette.light} />
      <LakeTerrain palette={palette} peak={{ x: 232, y: 54, scale: 0.75 }} />
      <Figure x={334} y={85} scale={1.1} color={palette.snow} />
      <Figure x={346} y={85} color={palette.light} />
      <Path d="M292 104q48-40 96 0h-20q-28-24-56 0z" fill={palette.tree} />
      <Path d="M292 106q48 30 96 0h-20q-28 16-56 0z" fill={palette.tree} opacity={0.16} />
      <Stroke
        d="M296 101v-9q44-33 88 0v9M310 94V83.5m15 4V77.5m30 10V77.5M370 94V83.5"
        color={palette.tree}
        width={1.6}
      />
      <Path
        d="M250 107q30-11 58-4l6 4q-34 4-64 0zm150-9q-22 0-34 9 14 3 34 3z"
        fill={palette.shore}
      />
      <Pines
        trees={[
          [268, 104, 18],
          [280, 103, 26],
        ]}
        color={palette.tree}
      />
    </>
  );
}
