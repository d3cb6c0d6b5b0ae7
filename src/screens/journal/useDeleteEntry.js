import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { isEmptyEntry } from '../../domain/journalEntry';
import { useStores } from '../../hooks/useStores';

/** Returns `confirmDeletion()` and `deleteEntry(entry)`, which offers a brief Undo. */
export function useDeleteEntry() {
  const { journal } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmDeletion() {
    return confirm({
      icon: Trash,
      title: 'Delete this entry?',
      message: 'It will be removed from this phone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  function deleteEntry(entry) {
    journal.remove(entry.id);
    if (isEmptyEntry(entry)) return;
    showToast({
      message: 'Entry deleted',
      actionLabel: 'Undo',
      onAction: () => journal.save(entry),
    });
  }

  return { confirmDeletion, deleteEntry };
}
