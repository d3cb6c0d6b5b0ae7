import { memo, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../../theme/typography';

const MIN_DIAMETER = 216;
const MAX_DIAMETER = 340;
// The smallest disc that contains the longest label at `MAX_LABEL_FONT_SCALE`.
const EMPTY_DISC_DIAMETER = 148;
const MAX_LABEL_FONT_SCALE = 1.1;

// From the outside in. `ratio` is the share of the full diameter; `opacities` run from empty to full.
const HALOS = [
  { ratio: 1, emptyDiameter: EMPTY_DISC_DIAMETER + 40, opacities: [0.02, 0.16] },
  { ratio: 0.87, emptyDiameter: EMPTY_DISC_DIAMETER + 20, opacities: [0.04, 0.3] },
];
const DISC = { ratio: 0.74, emptyDiameter: EMPTY_DISC_DIAMETER, opacities: [0.72, 1] };

/** Scales with `level`, or fades at a fixed size when Reduce Motion is on. */
function Layer({ layer, fullDiameter, level, style, children }) {
  const isMotionReduced = useReducedMotion();
  const diameter = fullDiameter * layer.ratio;
  const scales = isMotionReduced ? [1, 1] : [layer.emptyDiameter / diameter, 1];
  const opacities = isMotionReduced ? layer.opacities : [layer.opacities[1], layer.opacities[1]];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(level.get(), [0, 1], opacities),
    transform: [{ scale: interpolate(level.get(), [0, 1], scales) }],
  }));
  return (
    <Animated.View
      style={[styles.layer, { width: diameter, height: diameter }, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const Layers = memo(function Layers(layerProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [, glowColor] = colors.progressGradient;
  const discStyle = { backgroundColor: colors.onHeader };
  return (
    <>
      {HALOS.map((halo) => (
        <Layer
          key={halo.ratio}
          layer={halo}
          style={{ backgroundColor: glowColor }}
          {...layerProps}
        />
      ))}
      <Layer layer={DISC} style={discStyle} {...layerProps}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} cx="35%" cy="28%" fx="35%" fy="28%" r="80%">
              <Stop offset={0} stopColor={glowColor} stopOpacity={0.06} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0.5} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        </Svg>
      </Layer>
    </>
  );
});

/** Fills the free space of its parent. `level` is the shared value of `useLungLevel`. */
export function BreathingCircle({ level, label, count }) {
  const { colors } = useTheme();
  const [fullDiameter, setFullDiameter] = useState(MIN_DIAMETER);
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };
  const textStyle = { color: colors.breathingGradient[0] };

  function fitDiameter({ nativeEvent: { layout } }) {
    setFullDiameter(Math.max(MIN_DIAMETER, Math.min(layout.width, layout.height, MAX_DIAMETER)));
  }

  return (
    <View onLayout={fitDiameter} style={styles.stage}>
      <Layers level={level} fullDiameter={fullDiameter} />
      <Text variant="title" style={[styles.label, textStyle]} {...textProps}>
        {label}
      </Text>
      <Text style={[styles.count, textStyle]} {...textProps}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute', borderRadius: RADII.full },
  label: { marginTop: 10 },
  count: { fontFamily: FONT_FAMILIES.medium, fontSize: 40, lineHeight: 48 },
});
