import { Circle, Path, Rect } from 'react-native-svg';

import { Group, RoundedPath, Stroke } from './primitives';
import { Cloud, Halo, Heart } from './shapes';

function SpeechBubble({ color, children, ...placement }) {
  return (
    <Group {...placement}>
      <Rect x={-38} y={-25} width={76} height={50} rx={21} fill={color} />
      <RoundedPath d="M-24 20l-4 13 18-11z" color={color} radius={2} />
      {children}
    </Group>
  );
}

export function Conversation({ palette }) {
  return (
    <>
      <SpeechBubble x={80} y={80} scale={1.05} color={palette.violet}>
        <Stroke d="M-16 0h.1M0 0h.1M16 0h.1" color={palette.paper} width={9} />
      </SpeechBubble>
      <Rect x={88} y={102} width={68} height={46} rx={20} fill={palette.gold} />
      <RoundedPath d="M143 142l4 14-18-11z" color={palette.gold} radius={2} />
      <Heart x={122} y={126} scale={1.15} color={palette.coralShade} />
    </>
  );
}

export function SleepingBubble({ palette }) {
  return (
    <>
      <SpeechBubble x={96} y={114} scale={1.25} rotation={-5} color={palette.violet} />
      <SpeechBubble x={94} y={110} scale={1.25} rotation={-5} color={palette.paper}>
        <Stroke d="M-20-3q6 6 12 0M8-3q6 6 12 0M-3 11h6" color={palette.ink} width={2.2} />
        <Stroke d="M-24 8h3m42 0h3" color={palette.pink} width={6} opacity={0.4} />
      </SpeechBubble>
      <Stroke d="M122 60h9l-9 10h9m9-28h13l-13 15h13" color={palette.violet} width={3.2} />
    </>
  );
}

export function OfflineCloud({ palette }) {
  return (
    <>
      <Cloud x={101} y={106} scale={2.9} color={palette.line} />
      <Cloud x={100} y={102} scale={2.9} color={palette.paper} />
      <Stroke d="M76 92q20-17 40 0m-32 9q12-10 24 0m-12 10v.1" color={palette.blue} width={5} />
      <Stroke d="M80 78l34 35" color={palette.paper} width={10} />
      <Stroke d="M80 78l34 35" color={palette.coral} width={4.5} />
    </>
  );
}

export function TwoFriends({ palette }) {
  return (
    <>
      <Halo x={100} y={56} radius={14} color={palette.pink} />
      <Heart x={100} y={57} scale={1.2} color={palette.pink} />
      <Rect x={75} y={106} width={10} height={14} fill={palette.woodShade} />
      <Circle cx={80} cy={97} r={14} fill={palette.woodShade} />
      <Path d="M66 103c-12-30 40-30 28 0-7 9-21 9-28 0z" fill={palette.ink} />
      <Path d="M57 160l2-26q2-19 21-19t21 19l2 26z" fill={palette.blue} />
      <Path d="M100 160l1-22q2-18 19-18t20 18l2 22z" fill={palette.gold} />
      <Circle cx={115} cy={105} r={13} fill={palette.skin} />
      <Path
        d="M103 104c-2-20 26-19 26 0 0 8 4 11 3 17-10 5-22 4-27-1 3-5-1-9-2-16z"
        fill={palette.coralShade}
      />
      <Circle cx={137} cy={133} r={5} fill={palette.woodShade} />
      <Stroke d="M92 126q18 16 39 9" color={palette.blueShade} width={10} />
      <Rect x={44} y={154} width={112} height={14} rx={7} fill={palette.wood} />
      <Stroke d="M56 160h28m14 3h20m10-4h14" color={palette.woodShade} width={1.5} />
    </>
  );
}
