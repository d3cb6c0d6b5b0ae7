import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ExerciseScreen } from '../../components/ExerciseScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollBody } from '../../components/ScrollBody';
import { StepFooter } from '../../components/StepFooter';
import { Text } from '../../components/Text';
import { INTERVIEW_QUESTIONS } from '../../data/content';
import { toggleOption } from '../../domain/interview';
import { SPACING } from '../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';
import { OptionRow } from './OptionRow';

export function QuestionStep({ questionIndex, selectedIndexes, onChange, onNavigate, onFinish }) {
  const question = INTERVIEW_QUESTIONS[questionIndex];
  const questionCount = INTERVIEW_QUESTIONS.length;
  const stepLabel = `Question ${questionIndex + 1} of ${questionCount}`;
  const isLastQuestion = questionIndex === questionCount - 1;

  // The screen reader's focus stays on Next, so it would not read the new question.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${stepLabel}. ${question.text}`);
  }, [question, stepLabel]);

  return (
    <ExerciseScreen
      isClose
      center={
        <Text variant="control" color="textSecondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {stepLabel}
        </Text>
      }
    >
      <ProgressBar
        percent={Math.round(((questionIndex + 1) / questionCount) * 100)}
        label={stepLabel}
        style={styles.progress}
      />
      <ScrollBody key={question.id} isAboveBar>
        <Text role="heading" variant="promptLarge">
          {question.text}
        </Text>
        <Text color="textSecondary" style={styles.hint}>
          {question.multi ? 'Choose all that fit.' : 'Choose one.'}
        </Text>
        <View
          role={question.multi ? 'group' : 'radiogroup'}
          aria-label={question.text}
          style={styles.options}
        >
          {question.options.map(({ label }, optionIndex) => (
            <OptionRow
              key={label}
              role={question.multi ? 'checkbox' : 'radio'}
              label={label}
              isSelected={selectedIndexes.includes(optionIndex)}
              onPress={() => onChange(toggleOption(question, selectedIndexes, optionIndex))}
            />
          ))}
        </View>
      </ScrollBody>
      <StepFooter
        nextLabel={isLastQuestion ? 'See result' : 'Next'}
        isNextDisabled={selectedIndexes.length === 0}
        onBack={questionIndex > 0 ? () => onNavigate(questionIndex - 1) : undefined}
        onNext={isLastQuestion ? onFinish : () => onNavigate(questionIndex + 1)}
      />
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: SPACING.gutter, marginTop: 2, marginBottom: 4 },
  hint: { marginTop: -4, marginBottom: 4 },
  options: { gap: 10 },
});
