import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { GradientPath, Stroke } from '../../components/illustrations/primitives';
import { getKeyframes } from '../../domain/breathing';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const WIDTH = 76;
const HEIGHT = 56;
const PLOT = { left: 9, width: 58, bottom: 42, height: 28 };

/** Returns an SVG path through the keyframes of one round, level at each of them. */
function createCurve(pattern) {
  const { timesSec, levels } = getKeyframes(pattern);
  const [firstPoint, ...points] = timesSec.map((timeSec, index) => ({
    x: PLOT.left + (PLOT.width * timeSec) / timesSec.at(-1),
    y: PLOT.bottom - PLOT.height * levels[index],
  }));
  const segments = points.map(({ x, y }, index) => {
    const start = points[index - 1] ?? firstPoint;
    const middleX = (start.x + x) / 2;
    return `C${middleX} ${start.y} ${middleX} ${y} ${x} ${y}`;
  });
  return `M${firstPoint.x} ${firstPoint.y}${segments.join('')}`;
}

/** One round of `pattern`: the line rises on an inhale, is flat on a hold and falls on an exhale. */
export function RhythmChart({ pattern }) {
  const { colors } = useTheme();
  const curve = createCurve(pattern);
  return (
    <View aria-hidden style={[styles.chart, { backgroundColor: colors.tealTint }]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <GradientPath d={`${curve}z`} colors={[colors.teal, colors.teal]} opacities={[0.3, 0.02]} />
        <Stroke d={curve} color={colors.teal} width={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { borderRadius: RADII.badge },
});
