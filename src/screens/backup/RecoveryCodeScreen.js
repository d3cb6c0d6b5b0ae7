import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useBackupState } from '../../hooks/useBackupState';
import { useGoBack } from '../../hooks/useGoBack';
import { RecoveryCodeDisplay } from './RecoveryCodeDisplay';
import { StepLayout } from './StepLayout';

/** Opened from Settings after authentication, and only when there is a code. */
export function RecoveryCodeScreen() {
  const goBack = useGoBack();
  const { recoveryCode } = useBackupState();
  return (
    <Screen title="Recovery code">
      <StepLayout footer={<Button label="Done" onPress={goBack} />}>
        <RecoveryCodeDisplay title="Your recovery code" code={recoveryCode} />
      </StepLayout>
    </Screen>
  );
}
