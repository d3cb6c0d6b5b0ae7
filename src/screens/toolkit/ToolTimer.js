import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatClockDuration } from '../../domain/formatting';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { useCountdown } from './useCountdown';
import { useHapticCue } from './useHapticCue';

const STATUS_LABELS = {
  idle: 'Optional timer',
  running: 'No rush',
  paused: 'Paused',
  finished: 'Time’s up',
};

function TimerControl({ countdown: { status, start, pause } }) {
  if (status === 'finished') return <IconBadge icon={Check} accent="green" />;
  const buttonProps = {
    idle: { icon: Play, label: 'Start timer', onPress: start },
    running: { icon: Pause, label: 'Pause timer', onPress: pause },
    paused: { icon: Play, label: 'Resume timer', onPress: start },
  }[status];
  return <IconButton variant="primary" fill="onPrimary" {...buttonProps} />;
}

export function ToolTimer({ durationSec }) {
  const { keepAwake } = useServices();
  const playCue = useHapticCue();
  const countdown = useCountdown(durationSec);
  const { status, remainingSec } = countdown;
  const shouldKeepAwake = useIsFocused() && status === 'running';

  useEffect(() => {
    if (!shouldKeepAwake) return undefined;
    keepAwake.activate();
    return () => void keepAwake.deactivate();
  }, [keepAwake, shouldKeepAwake]);

  const announceFinish = useEffectEvent(() => {
    playCue('success');
    AccessibilityInfo.announceForAccessibility(STATUS_LABELS.finished);
  });
  useEffect(() => {
    if (status === 'finished') announceFinish();
  }, [status]);

  return (
    <Card style={styles.card}>
      <TimerControl countdown={countdown} />
      <View style={styles.readout}>
        <View style={styles.texts}>
          <Text variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.time}>
            {formatClockDuration(remainingSec)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {STATUS_LABELS[status]}
          </Text>
        </View>
        <ProgressBar label="Timer" percent={Math.floor(100 * (1 - remainingSec / durationSec))} />
      </View>
      <IconButton
        icon={RotateCcw}
        label="Reset timer"
        disabled={status === 'idle'}
        onPress={countdown.reset}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
    padding: 10,
    paddingRight: 4,
  },
  readout: { flex: 1, gap: 4, marginLeft: SPACING.gap, marginRight: 4 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  time: { fontVariant: ['tabular-nums'] },
});
