import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { Canvas } from './Canvas';
import { FACE_PALETTE } from './facePalette';
import { Stroke } from './primitives';

const OPEN_EYES_PATH = 'M13.5 16v1.4m13-1.4v1.4';

// Keyed by mood. `lines` are stroked; `openMouth` and `tear` are filled.
const EXPRESSIONS = {
  1: {
    lines: 'M9.5 17.5q4 1 6.5-3m14.5 3q-4 1-6.5-3M13.5 29q6.5-8 13 0',
    tear: 'M9.5 20.5c4 4.5 2 6.5 0 6.5s-4-2 0-6.5z',
  },
  2: { hasOpenEyes: true, lines: 'M14.5 28q5.5-4.5 11 0' },
  3: { hasOpenEyes: true, lines: 'M14.5 26h11' },
  4: { hasOpenEyes: true, hasBlush: true, lines: 'M13.5 24.5q6.5 7 13 0' },
  5: {
    hasBlush: true,
    lines: 'M10 17q3.2-5 6.4 0m7.2 0q3.2-5 6.4 0',
    openMouth: 'M13 22h14q1.2 0 1 1.4a8.1 9.5 0 0 1-16 0q-.2-1.4 1-1.4z',
  },
};

/** `mood` is 1 (awful) to 5 (great). */
export const MoodFace = memo(function MoodFace({ mood, size = 28 }) {
  const { colors } = useTheme();
  const { lines, hasOpenEyes, hasBlush, openMouth, tear } = EXPRESSIONS[mood];
  return (
    <Canvas viewBox="0 0 40 40" width={size} height={size}>
      <Circle cx={20} cy={20} r={20} fill={colors.moods[mood - 1]} />
      <Path d="M36 8A20 20 0 0 1 6 34.3 21 21 0 0 0 36 8z" fill={colors.onMood} opacity={0.06} />
      {hasBlush && (
        <Stroke d="M7.5 22.5h1.5m22 0h1.5" color={FACE_PALETTE.blush} width={4} opacity={0.35} />
      )}
      {hasOpenEyes && <Stroke d={OPEN_EYES_PATH} color={colors.onMood} width={3.6} />}
      <Stroke d={lines} color={colors.onMood} width={2.3} />
      {tear && <Path d={tear} fill={FACE_PALETTE.highlight} />}
      {openMouth && (
        <>
          <Path d={openMouth} fill={colors.onMood} />
          <Path d="M16 29q4-4 8 0-4 3-8 0z" fill={FACE_PALETTE.tongue} />
        </>
      )}
    </Canvas>
  );
});
