import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../../components/illustrations/MoodFace';
import { Text } from '../../../components/Text';
import { getMoodLabel, MOODS } from '../../../domain/moods';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { NoMoodMark } from './DayCell';

const MARK_SIZE = 22;

function LegendItem({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <Text
        variant="tileCaption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, since the label of each day names its mood. */
export function MoodLegend() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.legend, { borderColor: colors.border }]}>
      {MOODS.map((mood) => (
        <LegendItem key={mood} label={getMoodLabel(mood)}>
          <MoodFace mood={mood} size={MARK_SIZE} />
        </LegendItem>
      ))}
      <LegendItem label="No mood">
        <NoMoodMark style={styles.noMoodMark} />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 6,
    marginHorizontal: 10,
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 1,
  },
  item: { alignItems: 'center', gap: 3 },
  noMoodMark: { width: MARK_SIZE, height: MARK_SIZE },
});
