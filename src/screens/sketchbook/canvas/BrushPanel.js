import Eraser from 'lucide-react-native/icons/eraser';
import Pen from 'lucide-react-native/icons/pen';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { BRUSH_SIZES, INKS } from '../../../domain/sketch';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

const TOOLS = [
  { name: 'Pen', icon: Pen, isEraser: false },
  { name: 'Eraser', icon: Eraser, isEraser: true },
];
const SIZE_DOT_DIAMETERS = [5, 10, 18];

function Option({ label, isSelected, style, ...props }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.option, style]}
      {...props}
    />
  );
}

/** A circle around the selected option. */
function SelectionRing({ isVisible, children }) {
  const { colors } = useTheme();
  const borderColor = isVisible ? colors.primary : colors.surface;
  return <View style={[styles.ring, { borderColor }]}>{children}</View>;
}

export function Swatch({ color }) {
  const { colors, isDark } = useTheme();
  // Black ink has no contrast with the dark surface.
  const borderColor = isDark ? colors.outline : color;
  return <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />;
}

/** Chooses the tool, size and ink of `brush`. `onChange` receives the changed fields. */
export function BrushPanel({ brush, onChange, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>
      <View style={styles.toolColumn}>
        <View
          role="radiogroup"
          aria-label="Tool"
          style={[styles.tools, { backgroundColor: colors.blueTint }]}
        >
          {TOOLS.map(({ name, icon, isEraser }) => {
            const isSelected = isEraser === brush.isEraser;
            return (
              <Option
                key={name}
                label={name}
                isSelected={isSelected}
                onPress={() => onChange({ isEraser })}
                style={isSelected && { backgroundColor: colors.primary }}
              >
                <Icon icon={icon} color={isSelected ? 'onPrimary' : 'blue'} />
              </Option>
            );
          })}
        </View>
        <View role="radiogroup" aria-label="Width" style={styles.sizes}>
          {BRUSH_SIZES.map((size, index) => {
            const diameter = SIZE_DOT_DIAMETERS[index];
            const dotStyle = { width: diameter, height: diameter, backgroundColor: colors.text };
            return (
              <Option
                key={size.name}
                label={size.name}
                isSelected={size === brush.size}
                onPress={() => onChange({ size })}
              >
                <SelectionRing isVisible={size === brush.size}>
                  <View style={[styles.dot, dotStyle]} />
                </SelectionRing>
              </Option>
            );
          })}
        </View>
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.inks}>
        {INKS.map((ink) => {
          const isSelected = ink === brush.ink && !brush.isEraser;
          return (
            <Option
              key={ink.name}
              label={ink.name}
              isSelected={isSelected}
              onPress={() => onChange({ ink, isEraser: false })}
            >
              <SelectionRing isVisible={isSelected}>
                <Swatch color={ink.color} />
              </SelectionRing>
            </Option>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minWidth: 7 * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 8,
    borderRadius: RADII.input,
    boxShadow: CARD_SHADOW,
  },
  toolColumn: { width: 3 * MIN_TOUCH_SIZE, gap: 2 },
  tools: { flexDirection: 'row', marginHorizontal: 4, borderRadius: RADII.full },
  sizes: { flexDirection: 'row' },
  inks: { width: 4 * MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  option: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  ring: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: RADII.full },
  dot: { borderRadius: RADII.full },
});
