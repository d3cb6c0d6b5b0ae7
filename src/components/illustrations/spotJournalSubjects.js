import { Circle, Path, Rect } from 'react-native-svg';

import { Group, RoundedPath, Stroke } from './primitives';
import { Heart, Sparkle, Sprout } from './shapes';

export function OpenJournal({ palette }) {
  return (
    <>
      <Group x={98} y={126} rotation={-5}>
        <Rect x={-57} y={-33} width={114} height={70} rx={7} fill={palette.blueShade} />
        <RoundedPath d="M-49-37q28-7 49 4v63q-21-9-49-3z" color={palette.paper} radius={2} />
        <RoundedPath d="M49-37q-28-7-47 4v63q19-9 47-3z" color={palette.paper} radius={2} />
        <Path d="M0-35q4-2 8-3v67l-8 3z" fill={palette.paperShade} />
        <Stroke
          d="M-41-22q16-3 31 2m-31 10q16-3 31 2M-41 2q16-3 31 2m-31 10q9-2 17-1"
          color={palette.line}
          width={2.5}
        />
        <Path d="M-4 31h8v17l-4-4-4 4z" fill={palette.coral} />
      </Group>
      <Group x={124} y={124} rotation={26}>
        <Path d="M-5-12L0 0l5-12z" fill={palette.skin} />
        <Path d="M-2-4.5L0 1l2-5.5z" fill={palette.ink} />
        <Rect x={-5} y={-66} width={10} height={16} rx={4} fill={palette.coral} />
        <Path d="M-5-57H5v45H-5z" fill={palette.gold} />
        <Path d="M1-57h4v45H1z" fill={palette.goldShade} />
      </Group>
      <Sparkle x={112} y={66} scale={1.3} color={palette.gold} />
    </>
  );
}

export function Magnifier({ palette }) {
  return (
    <Group x={92} y={96}>
      <Stroke d="M26 26l14 14" color={palette.blueShade} width={8} />
      <Stroke d="M38 38l20 20" color={palette.coral} width={14} />
      <Circle r={37} fill={palette.paper} stroke={palette.blue} strokeWidth={9} />
      <Stroke d="M-26-6a27 27 0 0 1 14-18" color={palette.paperShade} width={4} />
      <Stroke
        d="M-9-8C-9-20 10-20 10-8 10-1 0-1 0 7m0 11v.1"
        color={palette.goldShade}
        width={5.5}
      />
    </Group>
  );
}

export function Calendar({ palette }) {
  return (
    <Group x={100} y={114} rotation={-4}>
      <Rect x={-43} y={-43} width={90} height={92} rx={11} fill={palette.line} />
      <Rect x={-46} y={-46} width={90} height={92} rx={11} fill={palette.paper} />
      <Path d="M-46-22v-13a11 11 0 0 1 11-11h68a11 11 0 0 1 11 11v13z" fill={palette.coral} />
      <Stroke d="M-24-52v13m46-13v13" color={palette.metal} width={5} />
      <Stroke
        d="M-30-7h.1M9-7h.1M28-7h.1M-11 12h.1M-30 31h.1M-11 31h.1M9 31h.1M28 31h.1M28 12h.1"
        color={palette.paperShade}
        width={11}
      />
      <Circle cx={-11} cy={-7} r={6.5} fill={palette.teal} />
      <Circle cx={-30} cy={12} r={6.5} fill={palette.gold} />
      <Heart x={9} y={12.5} scale={0.85} color={palette.pink} />
    </Group>
  );
}

export function GrowthChart({ palette }) {
  return (
    <>
      <Rect x={54} y={130} width={20} height={34} rx={6} fill={palette.violet} />
      <Rect x={78} y={110} width={20} height={54} rx={6} fill={palette.blue} />
      <Rect x={102} y={120} width={20} height={44} rx={6} fill={palette.gold} />
      <Rect x={126} y={94} width={20} height={70} rx={6} fill={palette.coral} />
      <Stroke d="M60 137v8m24-28v8m24 2v8m24-34v8" color={palette.paper} width={3} opacity={0.45} />
      <Sprout x={136} y={93} scale={1.4} color={palette.green} />
      <Stroke d="M64 116l24-20 24 10" color={palette.metal} width={2} />
      <Stroke d="M64 116h.1M88 96h.1M112 106h.1" color={palette.metal} width={8} />
    </>
  );
}

export function Easel({ palette }) {
  return (
    <>
      <Stroke d="M94 54l-24 110m36-110l24 110" color={palette.woodShade} width={6} />
      <Rect x={56} y={62} width={88} height={70} rx={6} fill={palette.paper} />
      <Circle cx={122} cy={82} r={9} fill={palette.gold} />
      <Stroke d="M70 104c8-30 20-26 18-12s10 16 18 6" color={palette.pink} width={6} />
      <Stroke d="M70 119q10-7 20-2t20-1 20-2" color={palette.teal} width={6} />
      <Stroke d="M54 134h92M90 60h20" color={palette.wood} width={7} />
      <Group x={150} y={164}>
        <Stroke d="M0-14v-24" color={palette.woodShade} width={3.5} />
        <Path d="M0-36c-8-3-3-12 2-16 0 6 6 13-2 16z" fill={palette.pink} />
        <Rect x={-9} y={-18} width={18} height={20} rx={4} fill={palette.blue} />
      </Group>
    </>
  );
}

export function Padlock({ palette }) {
  return (
    <>
      <Stroke d="M77 104V84a23 23 0 0 1 46 0v20" color={palette.metal} width={11} />
      <Stroke d="M77 84a23 23 0 0 1 14-21" color={palette.paper} width={3} opacity={0.4} />
      <Rect x={60} y={98} width={80} height={66} rx={16} fill={palette.goldShade} />
      <Rect x={60} y={98} width={73} height={61} rx={16} fill={palette.gold} />
      <Heart x={99} y={124} scale={1.1} color={palette.ink} />
      <Stroke d="M99 128v13" color={palette.ink} width={6} />
      <Sprout x={50} y={166} color={palette.green} />
    </>
  );
}

export function ArchiveBox({ palette }) {
  return (
    <>
      <Group x={86} y={102} rotation={-10}>
        <Rect x={-22} y={-30} width={44} height={60} rx={5} fill={palette.coral} />
        <Heart y={-10} scale={0.8} color={palette.paper} />
      </Group>
      <Group x={116} y={100} rotation={8}>
        <Rect x={-21} y={-32} width={42} height={60} rx={5} fill={palette.paper} />
        <Stroke d="M-11-19h22m-22 10h22m-22 10H2" color={palette.line} width={3} />
      </Group>
      <Rect x={58} y={116} width={84} height={48} rx={9} fill={palette.blue} />
      <Rect x={53} y={110} width={94} height={15} rx={5} fill={palette.blueShade} />
      <Stroke d="M100 133v15m-7-6l7 7 7-7m-19 13h24" color={palette.paper} width={3.5} />
    </>
  );
}

export function ShieldedPhone({ palette }) {
  return (
    <>
      <Rect x={62} y={54} width={64} height={110} rx={13} fill={palette.ink} />
      <Rect x={66} y={58} width={56} height={102} rx={10} fill={palette.paper} />
      <Stroke d="M88 65h12" color={palette.ink} width={4} />
      <Stroke d="M76 84h36M76 95h36m-36 11h20m-20 11h14" color={palette.line} width={3.5} />
      <Group x={124} y={132}>
        <RoundedPath
          d="M0-30q11 8 24 8C26 6 17 21 0 29-17 21-26 6-24-22q13 0 24-8z"
          color={palette.blue}
          radius={3}
        />
        <Path d="M0-33q12 8 27 9C29 7 20 23 0 32z" fill={palette.blueShade} opacity={0.5} />
        <Heart y={-1} scale={1.2} color={palette.paper} />
      </Group>
    </>
  );
}
