import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { Canvas } from '../../../components/illustrations/Canvas';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatLongDay } from '../../../domain/dates';
import { formatCount } from '../../../domain/formatting';
import { getMoodLabel } from '../../../domain/moods';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

// The number has to fit a disc of fixed size.
const MAX_DAY_FONT_SCALE = 1.15;

// Keyed by mood. The mouth of the mood's face, so that colour is not the only signal.
const MOUTH_PATHS = {
  1: 'M3 6q4-9 8 0',
  2: 'M2.5 4.5q4.5-3.5 9 0',
  3: 'M3 3.5h8',
  4: 'M2.5 2q4.5 4.5 9 0',
  5: 'M2 1.5q5 9 10 0z',
};

function formatDayLabel(day, summary, today) {
  return [
    formatLongDay(day, today),
    day === today && 'today',
    summary && formatCount(summary.entryCount, 'entry', 'entries'),
    summary && (summary.mood ? `feeling ${getMoodLabel(summary.mood).toLowerCase()}` : 'no mood'),
  ]
    .filter(Boolean)
    .join(', ');
}

function getTextColor(summary, isToday) {
  if (summary?.mood) return 'onMood';
  return isToday ? 'blue' : 'text';
}

/** The dashed disc of a day that has entries but no mood. */
export function NoMoodMark({ style, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.outline };
  return <View style={[styles.noMoodMark, colorStyle, style]}>{children}</View>;
}

/** `summary` is the day's value from `summarizeDays`, or undefined when it has no entries. */
export function DayCell({ day, summary, today, isSelected, onPress }) {
  const { colors } = useTheme();
  const mood = summary?.mood;
  const Disc = mood === null ? NoMoodMark : View;
  return (
    <Touchable
      aria-label={formatDayLabel(day, summary, today)}
      accessibilityState={{ selected: isSelected }}
      disabled={day > today && !summary}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <Disc style={[styles.disc, mood && { backgroundColor: colors.moods[mood - 1] }]}>
          <Text
            variant={summary || day === today ? 'label' : 'body'}
            color={getTextColor(summary, day === today)}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {Number(day.slice(8))}
          </Text>
          {mood && (
            <Canvas viewBox="0 0 14 7" width={14} height={7} style={styles.mouth}>
              <Path
                d={MOUTH_PATHS[mood]}
                fill={mood === 5 ? colors.onMood : 'none'}
                stroke={colors.onMood}
                strokeWidth={1.4}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Canvas>
          )}
        </Disc>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE + 2, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    aspectRatio: 1,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.full,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  noMoodMark: { borderWidth: 1.5, borderStyle: 'dashed', borderRadius: RADII.full },
  mouth: { marginTop: -2 },
});
