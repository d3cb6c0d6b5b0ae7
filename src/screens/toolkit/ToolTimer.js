import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatClockDuration } from '../../domain/formatting';
import { useHapticCue } from '../../hooks/useHapticCue';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { useToolTimer } from './useToolTimer';

const STATUS_LABELS = { idle: 'Optional timer', paused: 'Paused', ended: 'Time’s up' };

function TimerControl({ timer, status }) {
  const { colors } = useTheme();
  if (status === 'ended') {
    return (
      <View style={[styles.endMark, { backgroundColor: colors.greenTint }]}>
        <Icon icon={Check} size={22} color="green" />
      </View>
    );
  }
  const buttonProps = {
    idle: { icon: Play, label: 'Start timer', onPress: timer.start },
    running: { icon: Pause, label: 'Pause timer', onPress: timer.pause },
    paused: { icon: Play, label: 'Resume timer', onPress: timer.start },
  }[status];
  return <IconButton variant="primary" fill="onPrimary" {...buttonProps} />;
}

export function ToolTimer({ durationSec }) {
  const playHapticCue = useHapticCue();
  const { timer, status, elapsedSec } = useToolTimer(durationSec);

  const announceEnd = useEffectEvent(() => {
    playHapticCue('success');
    AccessibilityInfo.announceForAccessibility(STATUS_LABELS.ended);
  });
  useEffect(() => {
    if (status === 'ended') announceEnd();
  }, [status]);

  return (
    <Card style={styles.card}>
      <TimerControl timer={timer} status={status} />
      <View style={styles.readout}>
        <Text variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.time}>
          {formatClockDuration(durationSec - elapsedSec)}
        </Text>
        {status === 'running' ? (
          <ProgressBar
            label="Timer"
            percent={Math.floor((100 * elapsedSec) / durationSec)}
            style={styles.progress}
          />
        ) : (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {STATUS_LABELS[status]}
          </Text>
        )}
      </View>
      {status !== 'idle' && (
        <IconButton icon={RotateCcw} label="Reset timer" onPress={timer.reset} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 3,
    flexBasis: 174,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    borderRadius: RADII.full,
  },
  endMark: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  readout: { flex: 1, marginLeft: 10 },
  time: { fontVariant: ['tabular-nums'] },
  // With its margins the bar is as high as the caption that it replaces.
  progress: { marginVertical: 5 },
});
