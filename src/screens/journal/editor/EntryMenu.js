import Calendar from 'lucide-react-native/icons/calendar';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { useConfirm } from '../../../components/ConfirmProvider';
import { DateTimeDialog } from '../../../components/DateTimeDialog';
import { MenuButton } from '../../../components/MenuButton';
import { formatDay, parseDay } from '../../../domain/dates';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { DELETE_ITEM, getStarItem } from '../menuItems';
import { useDeleteEntry } from '../useDeleteEntry';

/** `draft` is the result of `useEntryDraft`. */
export function EntryMenu({ draft }) {
  const { entry, storedEntry, changeEntry, discardDraft } = draft;
  const { clock } = useServices();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const { confirmDeletion, deleteEntry } = useDeleteEntry();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function changeDate(date) {
    setIsPickingDate(false);
    changeEntry({ entryDate: formatDay(date) });
  }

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
      ...getStarItem(entry.isStarred),
      onPress: () => changeEntry({ isStarred: !entry.isStarred }),
    },
    { icon: Calendar, label: 'Change date', onPress: () => setIsPickingDate(true) },
    storedEntry && {
      icon: Undo2,
      accent: 'violet',
      label: 'Undo my changes',
      disabled: entry.text === storedEntry.text && entry.answers === storedEntry.answers,
      onPress: revertText,
    },
    { ...DELETE_ITEM, onPress: deleteDraft },
  ];
  return (
    <>
      <MenuButton title="This entry" variant="surface" items={items.filter(Boolean)} />
      {isPickingDate && (
        <DateTimeDialog
          title="Change date"
          mode="date"
          value={parseDay(entry.entryDate)}
          maximumDate={new Date(clock.now())}
          onConfirm={changeDate}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
