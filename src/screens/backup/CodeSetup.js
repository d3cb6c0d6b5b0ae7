import { useState } from 'react';

import { Button } from '../../components/Button';
import { useStores } from '../../hooks/useStores';
import { CodeEntryStep } from './CodeEntryStep';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';
import { StepLayout } from './StepLayout';

const MISMATCH_MESSAGE = 'That doesn’t match. Look at the code again and check your copy.';

/** Shows a new recovery code, has the user enter it, then calls `onConfirm(code)`. */
export function CodeSetup({ onConfirm }) {
  const { backup } = useStores();
  const [code] = useState(backup.getProposedCode);
  const [isShowingCode, setIsShowingCode] = useState(true);
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState(null);

  if (isShowingCode) {
    return (
      <StepLayout footer={<Button label="I’ve saved it" onPress={() => setIsShowingCode(false)} />}>
        <RecoveryCodeDisplay title="Save your recovery code" code={code} />
      </StepLayout>
    );
  }
  return (
    <CodeEntryStep
      title="Check your copy"
      message="Enter the code from where you saved it. You only do this once."
      text={text}
      error={text === rejectedText ? MISMATCH_MESSAGE : null}
      backLink={{ label: 'Show the code again', onPress: () => setIsShowingCode(true) }}
      onChangeText={setText}
      onSubmit={(enteredCode) => (enteredCode === code ? onConfirm(code) : setRejectedText(text))}
    />
  );
}
