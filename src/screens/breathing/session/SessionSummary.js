import { LinearGradient } from 'expo-linear-gradient';
import Wind from 'lucide-react-native/icons/wind';
import { useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Completion } from '../../../components/Completion';
import { Footer } from '../../../components/Footer';
import { MoodPicker } from '../../../components/MoodPicker';
import { ScreenNoticeContext } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { formatRounds, formatSessionTime } from '../../../domain/breathing';
import { useGoBack } from '../../../hooks/useGoBack';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { SessionTopBar } from './SessionTopBar';
import { SupportOffer } from './SupportOffer';

const LOWEST_FEELING = 1;

export function SessionSummary({ pattern, session }) {
  const { colors, isDark } = useTheme();
  const { breathingSessions } = useStores();
  const goBack = useGoBack();
  const storageNotice = useContext(ScreenNoticeContext);
  const scrollRef = useRef(null);
  const [feeling, setFeeling] = useState(session.feeling);
  const offersSupport = feeling === LOWEST_FEELING;

  function changeFeeling(nextFeeling) {
    setFeeling(nextFeeling);
    breathingSessions.updateEvent(session, { feeling: nextFeeling });
  }

  function revealSupportOffer() {
    if (offersSupport) scrollRef.current.scrollToEnd();
  }

  return (
    <LinearGradient colors={colors.exerciseGradient} style={styles.screen}>
      <SessionTopBar variant="surface" statusBarStyle={isDark ? 'light' : 'dark'} />
      {storageNotice}
      <ScrollBody ref={scrollRef} isAboveBar onContentSizeChange={revealSupportOffer}>
        <Completion
          icon={Wind}
          accent="teal"
          title={formatSessionTime(session.durationSec)}
          message={`${pattern.title} · ${formatRounds(session.rounds)}`}
        >
          <Card style={styles.feelingCard}>
            <Text role="heading" variant="heading" align="center">
              How do you feel?
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              Optional
            </Text>
            <MoodPicker value={feeling} onChange={changeFeeling} />
          </Card>
          {offersSupport && (
            <View style={styles.supportOffer}>
              <SupportOffer />
            </View>
          )}
        </Completion>
      </ScrollBody>
      <Footer>
        <Button label="Done" onPress={goBack} />
      </Footer>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  feelingCard: { gap: 4, paddingHorizontal: 8, paddingBottom: 8 },
  supportOffer: { gap: SPACING.gap, marginTop: 4 },
});
