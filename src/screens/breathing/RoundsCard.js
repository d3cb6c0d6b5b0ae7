import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import {
  formatRounds,
  formatSessionTime,
  getTotalSec,
  isValidRoundCount,
  MAX_ROUNDS,
  MIN_ROUNDS,
} from '../../domain/breathing';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The rounds slider with the total time. `onChange(rounds)` is called when a drag ends. */
export function RoundsCard({ pattern, rounds, onChange }) {
  const { colors } = useTheme();
  const [draggedRounds, setDraggedRounds] = useState(null);
  const shownRounds = draggedRounds ?? rounds;
  const totalTime = formatSessionTime(getTotalSec(pattern, shownRounds));

  function commitRounds(nextRounds) {
    setDraggedRounds(null);
    if (isValidRoundCount(nextRounds)) onChange(nextRounds);
  }

  function stepRounds({ nativeEvent: { actionName } }) {
    commitRounds(actionName === 'increment' ? rounds + 1 : rounds - 1);
  }

  // The native slider reads out percentages, so the card is the screen reader's control.
  return (
    <Card
      accessible
      // iOS gives the adjustable trait only to this role name, not to role="slider".
      accessibilityRole="adjustable"
      aria-label="Rounds"
      aria-valuemin={MIN_ROUNDS}
      aria-valuemax={MAX_ROUNDS}
      aria-valuenow={shownRounds}
      aria-valuetext={`${formatRounds(shownRounds)}, ${totalTime}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={stepRounds}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="heading">{formatRounds(shownRounds)}</Text>
        <Text variant="label" color="blue">
          {totalTime}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          tapToSeek
          minimumValue={MIN_ROUNDS}
          maximumValue={MAX_ROUNDS}
          step={1}
          value={rounds}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          onValueChange={setDraggedRounds}
          onSlidingComplete={commitRounds}
          style={styles.slider}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  slider: { height: MIN_TOUCH_SIZE },
});
