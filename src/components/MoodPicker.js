import { StyleSheet, View } from 'react-native';

import { getMoodLabel, MOODS } from '../domain/moods';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { MoodFace } from './illustrations/MoodFace';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Five faces with a word each. Pressing the selected one calls `onChange(null)`. */
export function MoodPicker({ value, onChange }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.blueTint, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.row}>
      {MOODS.map((mood) => (
        <Touchable
          key={mood}
          role="radio"
          aria-label={getMoodLabel(mood)}
          aria-checked={mood === value}
          onPress={() => onChange(mood === value ? null : mood)}
          style={[styles.option, mood === value && selectedStyle]}
        >
          <MoodFace mood={mood} size={40} />
          <Text
            variant={mood === value ? 'captionStrong' : 'caption'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {getMoodLabel(mood)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: SPACING.card,
  },
});
