import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is an array of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.border }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface }]}>
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: 4, borderRadius: RADII.full },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  thumb: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
