import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function StatusText(props) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.text}
      {...props}
    />
  );
}

/** Shows the `status` of `useAutosave`: nothing for 'idle', and Retry for 'failed'. */
export function SaveStatus({ status, onRetry }) {
  useAnnouncement(status === 'failed' && 'Not saved');

  if (status === 'idle') return null;
  if (status === 'failed') {
    return (
      <Touchable aria-label="Not saved. Retry" onPress={onRetry} style={styles.row}>
        <Icon icon={CircleAlert} size={16} color="danger" />
        <StatusText color="danger">Not saved</StatusText>
        <StatusText variant="captionStrong" color="blue" style={styles.retry}>
          Retry
        </StatusText>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {status === 'saved' && <Icon icon={Check} size={16} color="green" />}
      <StatusText>{status === 'saved' ? 'Saved on this phone' : 'Saving…'}</StatusText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  text: { flexShrink: 1 },
  retry: { marginLeft: 3 },
});
