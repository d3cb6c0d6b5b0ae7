import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '../../../components/illustrations/Landscape';
import { Text } from '../../../components/Text';
import {
  formatPatternName,
  getSessionPosition,
  getTotalSec,
  PHASE_LABELS,
} from '../../../domain/breathing';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { BreathingCircle } from './BreathingCircle';
import { RoundProgress } from './RoundProgress';
import { SessionControls } from './SessionControls';
import { SessionTopBar } from './SessionTopBar';
import { useLungLevel } from './useLungLevel';
import { usePhaseCues } from './usePhaseCues';
import { useSessionTimer } from './useSessionTimer';

const MIN_WINDOW_HEIGHT_FOR_LANDSCAPE = 740;

/** Starts on mount, and calls `onEnd(elapsedSec)` after the last round or on Stop. */
export function ActiveSession({ pattern, rounds, notice, onEnd }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const showsLandscape = height / fontScale >= MIN_WINDOW_HEIGHT_FOR_LANDSCAPE;
  const totalSec = getTotalSec(pattern, rounds);
  const { timer, isRunning, elapsedSec } = useSessionTimer(totalSec, onEnd);
  const position = getSessionPosition(pattern, elapsedSec);
  const level = useLungLevel({ pattern, totalSec, timer, isRunning });
  usePhaseCues(position, isRunning);

  return (
    <LinearGradient colors={colors.breathingGradient} style={styles.screen}>
      <SessionTopBar variant="header">
        <Text
          role="heading"
          variant="heading"
          color="onHeader"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {formatPatternName(pattern)}
        </Text>
      </SessionTopBar>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {notice}
        <BreathingCircle
          level={level}
          label={isRunning ? PHASE_LABELS[position.kind] : 'Paused'}
          count={position.remainingSec}
        />
        <RoundProgress roundIndex={position.roundIndex} rounds={rounds} />
      </ScrollView>
      <SessionControls timer={timer} isRunning={isRunning} />
      {showsLandscape ? (
        <Landscape timeOfDay="night" />
      ) : (
        <View style={{ height: insets.bottom + SPACING.gap }} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flexGrow: 1, gap: 8, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.card },
});
