import Signpost from 'lucide-react-native/icons/signpost';
import { useState } from 'react';

import { INTERVIEW_QUESTIONS } from '../../data/content';
import { createResult } from '../../domain/interview';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { NewResult } from './NewResult';
import { QuestionStep } from './QuestionStep';
import { useLeaveConfirmation } from './useLeaveConfirmation';

const LEAVE_CONFIRMATION = {
  icon: Signpost,
  title: 'Leave this interview?',
  message: 'Your answers so far won’t be kept.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

function Questions({ onFinish }) {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState(() =>
    INTERVIEW_QUESTIONS.map(({ id }) => ({ questionId: id, optionIdx: [] })),
  );
  const hasAnswer = answers.some(({ optionIdx }) => optionIdx.length > 0);
  useLeaveConfirmation(hasAnswer ? LEAVE_CONFIRMATION : null);

  function changeSelection(optionIdx) {
    setAnswers(
      answers.map((answer, index) => (index === questionIndex ? { ...answer, optionIdx } : answer)),
    );
  }

  return (
    <QuestionStep
      questionIndex={questionIndex}
      selectedIndexes={answers[questionIndex].optionIdx}
      onChange={changeSelection}
      onNavigate={setQuestionIndex}
      onFinish={() => onFinish(answers)}
    />
  );
}

/** The questions and their result share one route, so that answers stay out of route parameters. */
export function QuestionsScreen() {
  const { clock } = useServices();
  const { interviewResults } = useStores();
  const [result, setResult] = useState(null);

  function showResult(answers) {
    setResult(createResult({ id: interviewResults.createId(), nowMs: clock.now(), answers }));
  }

  return result ? <NewResult result={result} /> : <Questions onFinish={showResult} />;
}
