import { Rect } from 'react-native-svg';

import { Group, RoundedPath, Stroke } from './primitives';
import { Cloud, Heart } from './shapes';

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
