import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { useStores } from '../../hooks/useStores';

/** Returns `confirmDeletion()` and `deleteSketch(id)`, which resolves to whether it is gone. */
export function useDeleteSketch() {
  const { sketches } = useStores();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmDeletion() {
    return confirm({
      icon: Trash,
      title: 'Delete this sketch?',
      message: 'It will be removed from Tarn for good. Any copy you saved to Photos stays there.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function deleteSketch(id) {
    await sketches.remove(id);
    // A failed removal of the record itself is reported, and retried, by the storage notice.
    const isDeleted = !sketches.getRecord(id);
    showToast({
      message: isDeleted ? 'Sketch deleted' : 'This sketch couldn’t be deleted. Try again.',
    });
    return isDeleted;
  }

  return { confirmDeletion, deleteSketch };
}
