import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { normalizeRecoveryCode } from '../../domain/recoveryCode';
import { CodeEntryStep } from './CodeEntryStep';
import { RESTORE_PROBLEM_MESSAGES } from './problemMessages';
import { ProgressStep } from './ProgressStep';
import { RestoreOverview, RestorePreview, RestoreSummary } from './RestoreSteps';
import { useRestore } from './useRestore';

function RestoreFlow() {
  const { step, progress, problem, pickFile, submitCode, restore, startAgain } = useRestore();
  // Kept across files, so that the code need not be typed again for another copy.
  const [codeText, setCodeText] = useState('');

  if (progress) return <ProgressStep {...progress} />;
  switch (step.name) {
    case 'code': {
      const isRejected = step.rejectedCode === normalizeRecoveryCode(codeText);
      return (
        <CodeEntryStep
          title="Enter your recovery code"
          message="If you still have the old phone, it’s in Tarn’s Settings."
          text={codeText}
          error={RESTORE_PROBLEM_MESSAGES[isRejected ? 'wrongCode' : problem]}
          backLink={{ label: 'Choose another file', onPress: startAgain }}
          onChangeText={setCodeText}
          onSubmit={submitCode}
        />
      );
    }
    case 'preview':
      return (
        <RestorePreview
          backup={step.backup}
          problem={problem}
          onRestore={restore}
          onCancel={startAgain}
        />
      );
    case 'summary':
      return <RestoreSummary outcomes={step.outcomes} invalidCount={step.invalidCount} />;
    default:
      return <RestoreOverview problem={problem} onPickFile={pickFile} />;
  }
}

export function RestoreScreen() {
  return (
    <Screen title="Restore">
      <RestoreFlow />
    </Screen>
  );
}
