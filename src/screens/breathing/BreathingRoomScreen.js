import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { LoadingState } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { BREATHING_PATTERNS, EVEN_BREATHING_ID, getContentItem } from '../../data/content';
import { useLoadedStore } from '../../hooks/useLoadedStore';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useStores } from '../../hooks/useStores';
import { SPACING } from '../../theme/layout';
import { PatternCard } from './PatternCard';
import { PatternCaution } from './PatternCaution';
import { RecentSessions } from './RecentSessions';
import { RoundsCard } from './RoundsCard';

// The default comes first, so that it is visible on a small screen.
const DEFAULT_PATTERN = getContentItem(EVEN_BREATHING_ID);
const PATTERNS = [
  DEFAULT_PATTERN,
  ...BREATHING_PATTERNS.filter((pattern) => pattern !== DEFAULT_PATTERN),
];

function SessionSetup({ choice, onChange }) {
  const openContent = useOpenContent();
  const { patternId, rounds } = choice;
  // A content update can remove the remembered pattern.
  const pattern = getContentItem(patternId) ?? DEFAULT_PATTERN;
  return (
    <>
      <ScrollBody isAboveBar>
        <View role="radiogroup" aria-label="Breathing pattern" style={styles.patterns}>
          {PATTERNS.map((option) => (
            <PatternCard
              key={option.id}
              pattern={option}
              isSelected={option === pattern}
              onSelect={() => onChange({ patternId: option.id })}
            />
          ))}
        </View>
        <RoundsCard
          pattern={pattern}
          rounds={rounds}
          onChange={(nextRounds) => onChange({ rounds: nextRounds })}
        />
        <SectionHeading title="Recent sessions" />
        <RecentSessions />
      </ScrollBody>
      <Footer>
        {pattern.caution && <PatternCaution caution={pattern.caution} />}
        <Button label="Start" icon={Play} onPress={() => openContent(pattern, { rounds })} />
      </Footer>
    </>
  );
}

export function BreathingRoomScreen() {
  const { breathingChoice } = useStores();
  const { status, value } = useLoadedStore(breathingChoice);

  return (
    <Screen title="Breathing Room">
      {status === 'loading' ? (
        <LoadingState label="Loading the Breathing Room" />
      ) : (
        <SessionSetup choice={value} onChange={breathingChoice.change} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  patterns: { gap: SPACING.gap },
});
