import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard';
import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Footer } from '../../../components/Footer';
import { preventLineBreaks } from '../../../components/preventLineBreaks';
import { ProgressBar } from '../../../components/ProgressBar';
import { SaveStatus } from '../../../components/SaveStatus';
import { StepFooter } from '../../../components/StepFooter';
import { Text } from '../../../components/Text';
import { getEntryTitle } from '../../../domain/journalEntry';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SPACING } from '../../../theme/layout';
import { EntryCounter, isNearLimit } from '../editor/EntryCounter';
import { EntryMenu } from '../editor/EntryMenu';
import { WritingArea } from '../editor/WritingArea';

function getNextLabel(answerText, isLastStep) {
  if (isLastStep) return 'Finish';
  return answerText.trim() ? 'Next' : 'Skip';
}

/** One question. For a finished entry the footer has one button, which calls `onFinish`. */
export function GuidedStep({ draft, guide, stepIndex, onFinish }) {
  const { entry, changeEntry } = draft;
  const { question, text } = entry.answers[stepIndex];
  // The entry keeps its questions, so a content update can leave it without a matching step.
  const step = guide?.steps.find((candidate) => candidate.question === question);
  const stepLabel = `Step ${stepIndex + 1} of ${entry.answers.length}`;
  const isLastStep = stepIndex === entry.answers.length - 1;
  const percent = Math.round(((stepIndex + 1) / entry.answers.length) * 100);
  useAnnouncement(`${stepLabel}. ${question}`);

  function changeAnswer(nextText) {
    const answers = entry.answers.map((answer, index) =>
      index === stepIndex ? { ...answer, text: nextText } : answer,
    );
    return changeEntry({ answers });
  }

  return (
    <ExerciseScreen
      isClose
      center={<SaveStatus status={draft.saveStatus} onRetry={draft.saveNow} />}
      actions={<EntryMenu draft={draft} />}
    >
      <ProgressBar percent={percent} label={stepLabel} style={styles.progress} />
      <WritingArea
        key={stepIndex}
        eyebrow={
          <Text variant="captionStrong" color="blue">
            {getEntryTitle(entry)} · {preventLineBreaks(stepLabel)}
          </Text>
        }
        question={question}
        reassurance={step?.reassurance}
        starters={step?.starters}
        text={text}
        wasChangeRefused={draft.wasChangeRefused}
        onChangeText={changeAnswer}
      />
      {isNearLimit(entry) && (
        <View style={styles.counter}>
          <EntryCounter entry={entry} />
        </View>
      )}
      {entry.isComplete ? (
        <Footer>
          <Button label="Back to my answers" onPress={onFinish} />
        </Footer>
      ) : (
        <DoubleTapGuard stepIndex={stepIndex}>
          <StepFooter
            nextLabel={getNextLabel(text, isLastStep)}
            onBack={stepIndex > 0 ? () => changeEntry({ stepIndex: stepIndex - 1 }) : undefined}
            onNext={isLastStep ? onFinish : () => changeEntry({ stepIndex: stepIndex + 1 })}
          />
        </DoubleTapGuard>
      )}
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.gutter, marginTop: 2, marginBottom: SPACING.gap },
  counter: { marginTop: 8 },
});
