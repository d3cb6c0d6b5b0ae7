import { Circle, Path, Rect } from 'react-native-svg';

import { Group, RoundedPath, Stroke } from './primitives';
import { Flag, Flower, Halo, Heart, Pines, Sprout } from './shapes';

export function Backpack({ palette }) {
  return (
    <>
      <Stroke d="M66 122v26m68-26v26" color={palette.coralShade} width={20} />
      <Rect x={66} y={74} width={68} height={90} rx={18} fill={palette.coral} />
      <Path d="M66 80h68v18q0 16-16 16H82q-16 0-16-16z" fill={palette.coralShade} />
      <Rect x={78} y={128} width={44} height={27} rx={8} fill={palette.gold} />
      <Stroke d="M85 137h30m-6 0v6" color={palette.woodShade} />
      <Rect x={58} y={60} width={84} height={24} rx={12} fill={palette.teal} />
      <Stroke
        d="M130 72a2.5 2.5 0 1 1 3 3 6 6 0 1 1 3-9"
        color={palette.ink}
        width={1.5}
        opacity={0.35}
      />
      <Stroke d="M83 61v56m34-56v56" color={palette.ink} width={5} />
      <Stroke d="M82 106h2m32 0h2" color={palette.gold} width={7} />
      <Sprout x={44} y={166} color={palette.green} />
    </>
  );
}

export function CareKit({ palette }) {
  return (
    <>
      <Stroke d="M74 98V88q0-8 8-8h20q8 0 8 8v10" color={palette.metal} width={6} />
      <Rect x={46} y={96} width={92} height={68} rx={13} fill={palette.pinkShade} />
      <Path d="M46 124v-15a13 13 0 0 1 13-13h66a13 13 0 0 1 13 13v15z" fill={palette.pink} />
      <Stroke d="M60 120v8m64-8v8" color={palette.gold} width={6} />
      <Circle cx={92} cy={128} r={19} fill={palette.paper} />
      <Heart x={92} y={129} scale={1.15} color={palette.pink} />
      <Stroke d="M152 147c13-2 13 15 0 13" color={palette.teal} width={4} />
      <RoundedPath d="M128 143h24v15q0 9-9 9h-6q-9 0-9-9z" color={palette.teal} radius={2} />
      <Stroke d="M146 134q-4-5 0-9t0-9" color={palette.paper} width={2.5} />
    </>
  );
}

export function BreathingSun({ palette }) {
  return (
    <Group x={100} y={88}>
      <Halo x={0} y={0} radius={33} color={palette.light} />
      <Circle r={33} fill={palette.gold} />
      <Stroke d="M-20-3q6 6 12 0M8-3q6 6 12 0M-6 11q6 5 12 0" color={palette.ink} width={2.6} />
      <Stroke d="M-22 9h3m38 0h3" color={palette.coral} width={7} opacity={0.5} />
      <Stroke
        d="M-80 8h24a7 7 0 1 0-7-8m-9 17h26M44-8h22a7 7 0 1 0-7-8M46 1h30"
        color={palette.metal}
        width={3}
      />
    </Group>
  );
}

export function Signpost({ palette }) {
  return (
    <>
      <Stroke d="M100 52v110" color={palette.woodShade} width={9} />
      <RoundedPath d="M80 62h52l11 9-11 9H80z" color={palette.blue} radius={3} />
      <RoundedPath d="M120 92H68l-11 9 11 9h52z" color={palette.paper} radius={3} />
      <RoundedPath d="M84 122h40l10 8-10 8H84z" color={palette.teal} radius={3} />
      <Stroke d="M90 71h34m-32 59h24" color={palette.paper} width={3.5} />
      <Stroke d="M90 101h20" color={palette.line} width={3.5} />
      <Heart x={76} y={101.5} scale={0.6} color={palette.coral} />
      <Flower
        x={66}
        y={144}
        scale={0.9}
        color={palette.paper}
        centerColor={palette.goldShade}
        stemColor={palette.green}
      />
      <Sprout x={122} y={167} scale={0.8} color={palette.green} />
    </>
  );
}

export function TrailMap({ palette }) {
  return (
    <Group x={100} y={122} rotation={-5}>
      <RoundedPath
        d="M-51-30l34-8 34 8 34-8v68l-34 8-34-8-34 8z"
        color={palette.paper}
        radius={3}
      />
      <Path d="M-17-41l34 8v74l-34-8z" fill={palette.paperShade} />
      <Path d="M20 22c0-10 26-14 26-4S20 32 20 22z" fill={palette.blue} opacity={0.5} />
      <Pines
        trees={[
          [-39, -2, 20],
          [-27, -6, 15],
        ]}
        color={palette.green}
      />
      <Stroke
        d="M-38 24c26 6 20-18 38-16s12-20 28-22"
        color={palette.coral}
        width={3}
        strokeDasharray="3 6.5"
      />
      <Circle cx={-38} cy={24} r={5} fill={palette.blue} />
      <Flag x={30} y={-14} scale={2} color={palette.coral} poleColor={palette.woodShade} />
    </Group>
  );
}

export function FallenCairn({ palette }) {
  return (
    <>
      <Rect x={50} y={138} width={76} height={27} rx={13.5} fill={palette.blueShade} />
      <Group x={90} y={127} rotation={-5}>
        <Rect x={-29} y={-12} width={58} height={24} rx={12} fill={palette.blue} />
      </Group>
      <Group x={87} y={105} rotation={7}>
        <Rect x={-21} y={-10} width={42} height={20} rx={10} fill={palette.teal} />
      </Group>
      <Group x={143} y={156} rotation={-28}>
        <Rect x={-14} y={-8} width={28} height={17} rx={8.5} fill={palette.coral} />
      </Group>
      <Stroke
        d="M96 84c24-16 48 10 48 52"
        color={palette.metal}
        width={2.5}
        strokeDasharray="1 7"
      />
      <Stroke d="M62 146h14m-4-23l10-1" color={palette.paper} width={3} opacity={0.35} />
    </>
  );
}
