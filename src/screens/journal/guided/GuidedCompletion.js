import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Completion } from '../../../components/Completion';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Footer } from '../../../components/Footer';
import { MoodPicker } from '../../../components/MoodPicker';
import { SaveStatus } from '../../../components/SaveStatus';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { getEntryText } from '../../../domain/journalEntry';

export function GuidedCompletion({ draft, guide, onReview, onDone }) {
  const { entry, changeEntry } = draft;
  const hasAnswers = getEntryText(entry).trim() !== '';
  return (
    <ExerciseScreen
      isClose
      center={<SaveStatus status={draft.saveStatus} onRetry={draft.saveNow} />}
    >
      <DoubleTapGuard style={styles.content}>
        <ScrollBody isAboveBar>
          <Completion
            icon={Check}
            title={hasAnswers ? 'Time well spent' : 'That’s the last step'}
            message={hasAnswers ? guide?.closing : 'Just thinking it through counts too.'}
          >
            <Card style={styles.moodCard}>
              <Text role="heading" variant="heading" align="center">
                How do you feel now?
              </Text>
              <Text variant="caption" color="textSecondary" align="center">
                Optional
              </Text>
              <MoodPicker value={entry.mood} onChange={(mood) => changeEntry({ mood })} />
            </Card>
            {hasAnswers && (
              <Button label="Read my answers" variant="text" isCompact onPress={onReview} />
            )}
          </Completion>
        </ScrollBody>
        <Footer>
          <Button label="Done" onPress={onDone} />
        </Footer>
      </DoubleTapGuard>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  moodCard: { gap: 4, paddingHorizontal: 8, paddingBottom: 8 },
});
