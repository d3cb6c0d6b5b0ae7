import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { MoodFace } from '../../../components/illustrations/MoodFace';
import { Text } from '../../../components/Text';
import { getMoodLabel, MOODS } from '../../../domain/moods';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';

const ROW_HEIGHT = 30;
const PLOT_HEIGHT = ROW_HEIGHT * MOODS.length;
const PLOT_INSET = 7;
const AXIS_WIDTH = 28;

function getMoodY(mood) {
  return PLOT_HEIGHT - (mood - 0.5) * ROW_HEIGHT;
}

function positionDots(points, width) {
  const stepWidth = (width - 2 * PLOT_INSET) / (points.length - 1);
  return points.flatMap(({ mood }, index) =>
    mood === null ? [] : { x: PLOT_INSET + index * stepWidth, y: getMoodY(mood), mood },
  );
}

// The tangents are horizontal at each dot, so the curve never overshoots a recorded mood.
function createCurvePath(dots) {
  return dots
    .map(({ x, y }, index) => {
      if (index === 0) return `M${x} ${y}`;
      const previousDot = dots[index - 1];
      const middleX = (previousDot.x + x) / 2;
      return `C${middleX} ${previousDot.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join('');
}

function formatChartLabel(points, unit) {
  const descriptions = points
    .filter(({ mood }) => mood !== null)
    .map(({ label, mood }) => `${label}: ${getMoodLabel(Math.round(mood))}.`);
  return `Mood by ${unit}. ${descriptions.join(' ')}`;
}

function Plot({ points, width }) {
  const { colors } = useTheme();
  const dots = positionDots(points, width);
  const curvePath = createCurvePath(dots);
  return (
    <Svg width={width} height={PLOT_HEIGHT} style={styles.canvas}>
      <Path d={`${curvePath}V${PLOT_HEIGHT}H${dots[0].x}z`} fill={colors.blueTint} opacity={0.6} />
      {MOODS.map(getMoodY).map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={curvePath} fill="none" stroke={colors.primary} strokeWidth={2} />
      {dots.map(({ x, y, mood }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.moods[Math.round(mood) - 1]}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}

/** `points` are evenly spaced `{ label, mood }`, of which at least one has a mood. */
export function MoodChart({ points, unit }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const labels = [points[0].label, unit === 'day' ? 'Today' : `This ${unit}`];
  return (
    <View accessible role="img" aria-label={formatChartLabel(points, unit)}>
      <View style={styles.chart}>
        <View style={styles.moodAxis}>
          {MOODS.map((mood) => (
            <MoodFace key={mood} mood={mood} size={20} />
          ))}
        </View>
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        >
          {plotWidth > 0 && <Plot points={points} width={plotWidth} />}
        </View>
      </View>
      <View style={styles.timeAxis}>
        {labels.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT, flexDirection: 'row' },
  moodAxis: { width: AXIS_WIDTH, flexDirection: 'column-reverse', justifyContent: 'space-around' },
  plot: { flex: 1 },
  canvas: { position: 'absolute' },
  timeAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 6,
    marginLeft: AXIS_WIDTH,
  },
});
