import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useSetting } from '../../../hooks/useSetting';
import { RADII } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

export function SessionControls({ timer, isRunning }) {
  const { colors } = useTheme();
  const [hasHaptics, setHasHaptics] = useSetting('haptics');
  return (
    <View style={styles.row}>
      <IconButton
        icon={Square}
        label="Stop"
        variant="header"
        fill="onHeader"
        onPress={timer.stop}
        style={styles.secondary}
      />
      <Touchable
        aria-label={isRunning ? 'Pause' : 'Resume'}
        onPress={isRunning ? timer.pause : timer.start}
        style={[styles.primary, { backgroundColor: colors.onHeader }]}
      >
        <Icon icon={isRunning ? Pause : Play} size={26} color="onMood" fill="onMood" />
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={hasHaptics}
        icon={hasHaptics ? Vibrate : VibrateOff}
        label="Haptics"
        variant="header"
        onPress={() => setHasHaptics(!hasHaptics)}
        style={styles.secondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
  primary: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  secondary: { width: 52, height: 52 },
});
