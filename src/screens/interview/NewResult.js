import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { useToast } from '../../components/ToastProvider';
import { useGoBack } from '../../hooks/useGoBack';
import { useStores } from '../../hooks/useStores';
import { ResultView } from './ResultView';
import { useLeaveConfirmation } from './useLeaveConfirmation';

const DISCARD_CONFIRMATION = {
  icon: Trash,
  title: 'Discard this result?',
  message: 'It isn’t saved, so you won’t be able to come back to it.',
  confirmLabel: 'Discard result',
  cancelLabel: 'Keep it open',
  isDestructive: true,
};

/** A result that was just calculated, with Save and Discard. */
export function NewResult({ result }) {
  const { interviewResults } = useStores();
  const goBack = useGoBack();
  const showToast = useToast();
  // After a failed write the store keeps the result, and the storage notice offers Retry.
  const [isInStore, setIsInStore] = useState(false);
  useLeaveConfirmation(isInStore ? null : DISCARD_CONFIRMATION);

  async function saveResult() {
    setIsInStore(true);
    if (await interviewResults.save(result)) showToast({ message: 'Saved to your past results' });
  }

  return (
    <ResultView
      result={result}
      eyebrow="Your starting point"
      footer={
        isInStore ? (
          <Footer>
            <Button label="Done" onPress={goBack} />
          </Footer>
        ) : (
          <Footer isRow>
            <Button label="Discard" variant="surface" onPress={goBack} />
            <Button label="Save" onPress={saveResult} style={styles.save} />
          </Footer>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  save: { flex: 1, paddingHorizontal: 8 },
});
