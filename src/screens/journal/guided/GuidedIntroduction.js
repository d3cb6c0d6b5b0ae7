import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Footer } from '../../../components/Footer';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { compareEntries } from '../../../domain/journalEntry';
import { useStores } from '../../../hooks/useStores';
import { getGuidedAppearance } from './guidedAppearance';

/** Returns the newest of the recent entries for `guideId` that was left halfway. */
function useUnfinishedEntry(guideId) {
  const { journal } = useStores();
  const recordsById = useStore(journal, (state) => state.recordsById);
  useEffect(() => {
    journal.loadFirstBatch();
  }, [journal]);
  return [...recordsById.values()]
    .filter((entry) => entry.promptId === guideId && !entry.isComplete)
    .sort(compareEntries)[0];
}

export function GuidedIntroduction({ guide, onStart, onResume }) {
  const { icon, accent, caption } = getGuidedAppearance(guide);
  const unfinishedEntry = useUnfinishedEntry(guide.id);
  return (
    <ExerciseScreen isClose>
      <ScrollBody isAboveBar contentContainerStyle={styles.body}>
        <Card style={styles.badge}>
          <IconBadge icon={icon} accent={accent} size={72} />
        </Card>
        <Text variant="captionStrong" color="blue" align="center">
          Guided journal · {caption}
        </Text>
        <Text role="heading" variant="display" align="center">
          {guide.title}
        </Text>
        <Text color="textSecondary" align="center">
          {guide.summary}
        </Text>
        <Card style={styles.explanation}>
          <View style={styles.explanationTitle}>
            <Icon icon={Lightbulb} size={18} color="blue" />
            <Text role="heading" variant="label" color="blue">
              Why this helps
            </Text>
          </View>
          <Text>{guide.body}</Text>
        </Card>
      </ScrollBody>
      <Footer>
        {unfinishedEntry ? (
          <>
            <Button
              label={`Continue from step ${unfinishedEntry.stepIndex + 1}`}
              onPress={() => onResume(unfinishedEntry)}
            />
            <Button label="Start a new one" variant="text" isCompact onPress={onStart} />
          </>
        ) : (
          <Button label="Start" onPress={onStart} />
        )}
      </Footer>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', gap: 8 },
  badge: { alignSelf: 'center', marginBottom: 10, padding: 8 },
  explanation: { gap: 8, marginTop: 16, padding: 20 },
  explanationTitle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
