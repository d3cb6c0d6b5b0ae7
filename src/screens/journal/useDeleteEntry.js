import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { isEmptyEntry } from '../../domain/journalEntry';
import { useStores } from '../../hooks/useStores';

const DELETE_CONFIRMATION = {
  icon: Trash,
  title: 'Delete this entry?',
  message: 'It will be removed from this phone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns the memoised `confirmDeletion()` and `deleteEntry(entry)`, which offers a brief Undo. */
export function useDeleteEntry() {
  const { journal } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  const confirmDeletion = useCallback(() => confirm(DELETE_CONFIRMATION), [confirm]);

  const deleteEntry = useCallback(
    (entry) => {
      journal.remove(entry.id);
      if (isEmptyEntry(entry)) return;
      showToast({
        message: 'Entry deleted',
        actionLabel: 'Undo',
        onAction: () => journal.save(entry),
      });
    },
    [journal, showToast],
  );

  return { confirmDeletion, deleteEntry };
}
