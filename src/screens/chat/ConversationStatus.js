import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { MAX_SENDS_PER_HOUR } from '../../domain/chatUsage';
import { formatTime } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';
import { CrisisHelpCard } from './CrisisHelpCard';
import { TypingIndicator } from './TypingIndicator';
import { useResumeTime } from './useResumeTime';

const MINUTE_MS = 60_000;
const NO_BREAK_SPACE = '\u00A0';

/** What follows the newest message: the typing indicator, and the notices about sending. */
export function ConversationStatus({ isOnline, isAwaitingReply, hasCrisisDraft }) {
  const navigation = useNavigation();
  const { locale } = useServices();
  const resumeTimeMs = useResumeTime();

  function formatResumeTime() {
    const roundedTimeMs = Math.ceil(resumeTimeMs / MINUTE_MS) * MINUTE_MS;
    return formatTime(roundedTimeMs, locale.uses24HourClock()).replace(' ', NO_BREAK_SPACE);
  }

  return (
    <>
      {isAwaitingReply && <TypingIndicator />}
      {!isOnline && (
        <Notice
          icon={WifiOff}
          message="Chat needs a connection — try Breathing Room meanwhile."
          actions={[
            {
              label: 'Open Breathing Room',
              onPress: () => navigation.navigate(ROUTES.breathingRoom),
            },
          ]}
          style={styles.notice}
        />
      )}
      {isOnline && resumeTimeMs !== null && (
        <Notice
          icon={Hourglass}
          accent="violet"
          message={`That’s ${MAX_SENDS_PER_HOUR} messages in an hour. You can send again at ${formatResumeTime()}.`}
          style={styles.notice}
        />
      )}
      {hasCrisisDraft && <CrisisHelpCard style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.gap },
});
