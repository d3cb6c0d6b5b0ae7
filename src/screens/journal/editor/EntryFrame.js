import { useState } from 'react';

import { Button } from '../../../components/Button';
import { DateTimeDialog } from '../../../components/DateTimeDialog';
import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Footer } from '../../../components/Footer';
import { SaveStatus } from '../../../components/SaveStatus';
import { formatDay, parseDay } from '../../../domain/dates';
import { useServices } from '../../../hooks/useServices';
import { EntryCounter } from './EntryCounter';
import { EntryMenu } from './EntryMenu';
import { MoodChip } from './MoodChip';

/** The save status, menu, mood, word count and Done button around an open entry. */
export function EntryFrame({ draft, onDone, children }) {
  const { entry, changeEntry } = draft;
  const { clock } = useServices();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function changeDate(date) {
    setIsPickingDate(false);
    changeEntry({ entryDate: formatDay(date) });
  }

  return (
    <ExerciseScreen
      center={<SaveStatus status={draft.saveStatus} onRetry={draft.saveNow} />}
      actions={<EntryMenu draft={draft} onChangeDate={() => setIsPickingDate(true)} />}
    >
      {children}
      <Footer isRow>
        <MoodChip mood={entry.mood} onChange={(mood) => changeEntry({ mood })} />
        <EntryCounter entry={entry} />
        <Button label="Done" isCompact onPress={onDone} style={{ minWidth: 88 }} />
      </Footer>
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
    </ExerciseScreen>
  );
}
