import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { formatDay, formatLongDay } from '../../domain/dates';
import { useGoBack } from '../../hooks/useGoBack';
import { useToday } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { ResultView } from './ResultView';

const DELETE_CONFIRMATION = {
  icon: Trash,
  title: 'Delete this result?',
  message: 'The result and your answers will be removed from this phone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function SavedResultScreen({ route }) {
  const { interviewResults } = useStores();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const today = useToday();
  // Held in state, so that the screen still renders while it closes after a deletion.
  const [result] = useState(() => interviewResults.getRecord(route.params.resultId));

  async function deleteResult() {
    if (!(await confirm(DELETE_CONFIRMATION))) return;
    interviewResults.remove(result.id);
    goBack();
  }

  return (
    <ResultView
      result={result}
      eyebrow={formatLongDay(formatDay(result.createdAt), today)}
      actions={
        <IconButton icon={Trash} label="Delete result" variant="header" onPress={deleteResult} />
      }
    />
  );
}
