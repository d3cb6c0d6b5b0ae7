import Calendar from 'lucide-react-native/icons/calendar';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useConfirm } from '../../../components/ConfirmProvider';
import { MenuButton } from '../../../components/MenuButton';
import { useGoBack } from '../../../hooks/useGoBack';
import { useDeleteEntry } from '../useDeleteEntry';

/** `draft` is the result of `useEntryDraft`. */
export function EntryMenu({ draft, onChangeDate }) {
  const { entry, storedEntry, changeEntry, discardDraft } = draft;
  const goBack = useGoBack();
  const confirm = useConfirm();
  const { confirmDeletion, deleteEntry } = useDeleteEntry();

  async function revertText() {
    const isConfirmed = await confirm({
      icon: Undo2,
      title: 'Undo your changes?',
      message: 'The text goes back to how it was when you opened this entry.',
      confirmLabel: 'Undo changes',
      isDestructive: true,
    });
    if (isConfirmed) changeEntry({ text: storedEntry.text, answers: storedEntry.answers });
  }

  async function deleteDraft() {
    if (!(await confirmDeletion())) return;
    deleteEntry(discardDraft());
    goBack();
  }

  const items = [
    {
      icon: Star,
      accent: 'orange',
      label: entry.isStarred ? 'Remove star' : 'Star this entry',
      onPress: () => changeEntry({ isStarred: !entry.isStarred }),
    },
    { icon: Calendar, label: 'Change date', onPress: onChangeDate },
    storedEntry && {
      icon: Undo2,
      accent: 'violet',
      label: 'Undo my changes',
      disabled: entry.text === storedEntry.text && entry.answers === storedEntry.answers,
      onPress: revertText,
    },
    { icon: Trash, label: 'Delete entry', isDestructive: true, onPress: deleteDraft },
  ];
  return <MenuButton title="This entry" variant="surface" items={items.filter(Boolean)} />;
}
