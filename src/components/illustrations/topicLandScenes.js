import { Path, Rect } from 'react-native-svg';

import { GradientPath, Group, RoundedPath, Stroke } from './primitives';
import { Birds, Cloud, Flag, Flower, Halo, Moon, Pines, Ripples, Sparkle, Sun } from './shapes';
import { Hills, LakeTerrain, Mountains, RightShore } from './terrain';

// Each item is [x, y, scale].
const MEADOW_FLOWERS = [
  [-60, 98, 0.7],
  [24, 98, 0.7],
  [48, 104, 0.55],
  [132, 99, 0.65],
  [152, 105, 0.5],
  [226, 102, 0.6],
  [270, 96, 0.8],
  [306, 88, 1.2],
  [338, 78, 1.65],
  [372, 90, 1.15],
];

export function MeadowScene({ palette }) {
  return (
    <>
      <Sun x={356} y={42} radius={17} color={palette.light} />
      <Birds x={300} y={34} color={palette.snow} />
      <Mountains palette={palette} />
      <Hills palette={palette} />
      <GradientPath
        d="M-320 99H0q90-8 190-2t210-3v36h-720z"
        colors={[palette.shore, palette.water[1]]}
      />
      <Pines
        trees={[
          [82, 98, 24],
          [96, 98, 17],
          [196, 101, 16],
        ]}
        color={palette.tree}
      />
      {MEADOW_FLOWERS.map(([x, y, scale], index) => (
        <Flower
          key={x}
          x={x}
          y={y}
          scale={scale}
          color={index % 2 ? palette.accent : palette.snow}
          centerColor={palette.light}
          stemColor={palette.tree}
        />
      ))}
    </>
  );
}

export function CanyonScene({ palette }) {
  return (
    <>
      <Moon x={322} y={36} scale={0.85} color={palette.light} />
      <Sparkle x={356} y={28} scale={0.7} color={palette.snow} />
      <RoundedPath
        d="M-320 100V74h90l14 14h90l10-20h70l12 18h60l10-18h50l10 16h26l8-22h54l10 22h50l8-12h40l14 12h70l10-12h24v28z"
        color={palette.range}
        radius={2}
      />
      <RoundedPath
        d="M222 100l20-16 6-28h40l5 14h9l6 18 12 12zm140 0l10-16 4-38h24v54zM20 100l20-10 5-14h36l6 14 20 10z"
        color={palette.peak}
        radius={2}
      />
      <Stroke
        d="M252 66h24m-26 10h14m8 0h22m86-18h18m-20 11h12M50 84h22"
        color={palette.shade}
        opacity={0.2}
      />
      <Hills palette={palette} />
      <GradientPath d="M-320 100h720v30h-720z" colors={palette.water} />
      <Path
        d="M-320 99H40q60 0 100 6-80 6-460 3zM400 98q-80-2-134 12 50 10 134 10z"
        fill={palette.shore}
      />
      <Ripples x={204} y={106} color={palette.snow} opacity={0.8} />
      <Group x={340} y={106} scale={1.3}>
        <Halo x={0} y={-9} radius={11} color={palette.accent} />
        <Path d="M0-1c-13 0-12-12-6-17l2 4q0-8 6-12c0 8 8 10 8 17Q9-1 0-1z" fill={palette.accent} />
        <Path d="M0-1c-7 0-5-8 1-12C4-8 7-1 0-1z" fill={palette.light} />
        <Stroke d="M-12 3l24-5m-24 0l24 5" color={palette.tree} width={4} />
        <Stroke d="M-10-25h.1M11-24h.1" color={palette.light} />
      </Group>
    </>
  );
}

export function CabinScene({ palette }) {
  return (
    <>
      <Moon x={314} y={32} scale={0.8} color={palette.light} />
      <Sparkle x={384} y={24} scale={0.7} color={palette.snow} />
      <LakeTerrain palette={palette} peak={{ x: 236, y: 54, scale: 0.75 }} />
      <Path d="M400 96q-90-4-140 12 60 8 140 7z" fill={palette.shore} />
      <Pines
        trees={[
          [286, 105, 24],
          [302, 103, 42],
          [376, 102, 50],
          [392, 105, 34],
        ]}
        color={palette.tree}
      />
      <Group x={338} y={104}>
        <Stroke d="M14-51q-4-5 1-9t2-10" color={palette.snow} width={2.5} opacity={0.6} />
        <Rect x={10} y={-46} width={7} height={16} rx={1} fill={palette.tree} />
        <Path d="M-23 0v-24L0-44l23 20V0z" fill={palette.accent} />
        <Stroke
          d="M-22-7h44m-44-7h44m-44-7h44m-38-7h32"
          color={palette.shade}
          width={0.8}
          opacity={0.25}
        />
        <Stroke d="M-28-21L0-45l28 24" color={palette.tree} width={5} />
        <Path
          d="M-15 0v-14a5.5 5.5 0 0 1 11 0V0zM4-19h12v11H4zm-7-12a3 3 0 0 1 6 0v3h-6z"
          fill={palette.light}
        />
        <Stroke d="M10-19v11M4-13.5h12" color={palette.accent} width={1} />
        <Path d="M-15 0h11l4 9h-22z" fill={palette.light} opacity={0.3} />
      </Group>
    </>
  );
}

export function SummitScene({ palette }) {
  return (
    <>
      <Sun x={370} y={56} radius={13} color={palette.light} />
      <Sparkle x={304} y={30} scale={0.8} color={palette.snow} />
      <LakeTerrain palette={palette} peak={{ x: 334, y: 38, scale: 1 }} />
      <Stroke
        d="M318 93c36-3 36-9 14-13-16-4-10-9 3-14"
        color={palette.light}
        strokeDasharray="2.5 4.5"
      />
      <Flag x={334} y={40} color={palette.accent} poleColor={palette.snow} />
      <Cloud x={268} y={66} scale={0.7} color={palette.snow} opacity={0.85} />
      <RightShore palette={palette} />
    </>
  );
}
