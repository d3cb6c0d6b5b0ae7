import { Circle, Ellipse, Path } from 'react-native-svg';

import { Group, RoundedPath, Stroke } from './primitives';

// Each shape is drawn around its own origin; `placement` is the props of Group.

export function Halo({ x, y, radius, color }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 1.9} fill={color} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius * 1.42} fill={color} opacity={0.2} />
    </>
  );
}

export function Sun({ x, y, radius, color }) {
  return (
    <>
      <Halo x={x} y={y} radius={radius} color={color} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </>
  );
}

export function Moon({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Circle r={21} fill={color} opacity={0.07} />
      <RoundedPath d="M0-12A12 12 0 1 0 11.5 3.5 9.8 9.8 0 0 1 0-12z" color={color} radius={0.6} />
    </Group>
  );
}

export function Sparkle({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Path d="M0-5Q.8-.8 5 0 .8.8 0 5-.8.8-5 0-.8-.8 0-5z" fill={color} />
    </Group>
  );
}

export function Stars({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Stroke
        d="M-44 14h.1M-20-12h.1M-8 18h.1M24-14h.1M46 22h.1"
        color={color}
        width={1.6}
        opacity={0.7}
      />
      <Sparkle x={-34} y={-4} scale={0.7} color={color} />
      <Sparkle x={44} y={-4} scale={0.5} color={color} />
    </Group>
  );
}

export function Cloud({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Path
        d="M-17 7a6 6 0 0 1-.5-12A11.5 11.5 0 0 1 4-9a8 8 0 0 1 11 5 5.6 5.6 0 0 1 2 11z"
        fill={color}
      />
    </Group>
  );
}

export function Birds({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Stroke d="M-5 0q3-2 5 2 2-4 5-2M9-7q2.5-1.5 4 1.5 1.5-3 4-1.5" color={color} width={1.2} />
    </Group>
  );
}

/** The origin is the summit, 70 units above the base. */
export function Peak({ palette, ...placement }) {
  return (
    <Group {...placement}>
      <Path d="M-84 70l38-38 10-3L-5 2q5-4 10 0l33 31 9 2 37 35z" fill={palette.peak} />
      <Path d="M-24 18.5L-5 2q5-4 10 0l18 17-9-2-5 9-9-8-9 8-4-9z" fill={palette.snow} />
      <Path
        d="M0 0q2.5 0 5 2l33 31 9 2 37 35H20L5 50l7-13L0 18l3-8z"
        fill={palette.shade}
        opacity={0.3}
      />
    </Group>
  );
}

/** `trees` is a list of [x, baseY, height]. */
export function Pines({ trees, color }) {
  return trees.map(([x, baseY, height]) => (
    <Group key={x} x={x} y={baseY} scale={height / 30}>
      <RoundedPath
        d="M0-30l5 10H3l5 9H5l5 8H1v4h-2v-4h-9l5-8h-3l5-9h-2z"
        color={color}
        radius={0.6}
      />
    </Group>
  ));
}

export function Ripples({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Stroke d="M-16 0h32M-9 5h13m5 0h3M-4 10h9" color={color} width={1.6} />
    </Group>
  );
}

export function Heart({ color, ...placement }) {
  return (
    <Group {...placement}>
      <RoundedPath d="M0 8C-15-1-7-13 0-5 7-13 15-1 0 8z" color={color} />
    </Group>
  );
}

/** The origin is the base of the stem. */
export function Sprout({ color, ...placement }) {
  return (
    <Group {...placement}>
      <Stroke d="M0 0v-14" color={color} width={1.6} />
      <Path d="M0-5q-10 0-10-10Q0-15 0-5zm0-6q0-12 11-12Q11-11 0-11z" fill={color} />
    </Group>
  );
}

/** The origin is the centre of the blossom, 24 units above the base of the stem. */
export function Flower({ color, centerColor, stemColor, ...placement }) {
  return (
    <Group {...placement}>
      <Stroke d="M0 0q2 12 0 24" color={stemColor} width={1.4} />
      <Path d="M1 19q0-8 8-8 0 8-8 8z" fill={stemColor} />
      {[0, 60, 120].map((angle) => (
        <Ellipse key={angle} rx={2.8} ry={8} fill={color} transform={`rotate(${angle})`} />
      ))}
      <Circle r={3} fill={centerColor} />
    </Group>
  );
}

/** The origin is the base of the pole. */
export function Flag({ color, poleColor, ...placement }) {
  return (
    <Group {...placement}>
      <RoundedPath d="M0-19q4-2 8 0t8 0l-3 5 3 4q-4 2-8 0t-8 0z" color={color} radius={0.5} />
      <Stroke d="M0 0v-20" color={poleColor} width={1.6} />
    </Group>
  );
}

/** The origin is the centre of the waterline. */
export function Sailboat({ color, sailColor, ...placement }) {
  return (
    <Group {...placement}>
      <RoundedPath d="M1-38q14 13 16 29H1zM-3-30v21h-12z" color={sailColor} radius={0.7} />
      <RoundedPath d="M-18-5h38q-3 6-9 6h-21q-5 0-8-6z" color={color} />
      <Ripples y={5} color={sailColor} opacity={0.7} />
    </Group>
  );
}
