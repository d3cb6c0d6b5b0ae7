import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SpotIllustration } from '../../components/illustrations/SpotIllustration';
import { LoadingState, UnreadableNotice } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/layout';
import { Bubble } from './Bubble';

/** What precedes the oldest loaded message: the state of the older ones, or the greeting. */
export function HistoryStart({ isEmpty }) {
  const { chatMessages } = useStores();
  const { status, hasMore, corruptCount, newerFormatCount } = useStore(chatMessages);
  return (
    <View style={styles.start}>
      <UnreadableNotice
        corruptCount={corruptCount}
        newerFormatCount={newerFormatCount}
        singular="message"
      />
      {status === 'error' && (
        <Notice
          icon={TriangleAlert}
          accent="orange"
          message="Earlier messages couldn’t be loaded."
          actions={[{ label: 'Retry', onPress: chatMessages.loadNextBatch }]}
        />
      )}
      {status !== 'error' && hasMore && <LoadingState label="Loading earlier messages" />}
      {isEmpty && (
        <View style={styles.illustration}>
          <SpotIllustration name="chat" size={128} />
        </View>
      )}
      {!hasMore && <Bubble author="bot" text="Hi. What’s going on for you right now?" />}
    </View>
  );
}

const styles = StyleSheet.create({
  start: { gap: SPACING.gap },
  illustration: { alignItems: 'center', paddingVertical: SPACING.gap },
});
