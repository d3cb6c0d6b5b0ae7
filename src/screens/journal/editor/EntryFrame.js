import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Footer } from '../../../components/Footer';
import { SaveStatus } from '../../../components/SaveStatus';
import { EntryCounter } from './EntryCounter';
import { EntryMenu } from './EntryMenu';
import { MoodChip } from './MoodChip';

/** The save status, menu, mood, word count and Done button around an open entry. */
export function EntryFrame({ draft, onDone, children }) {
  const { entry, changeEntry } = draft;
  return (
    <ExerciseScreen
      center={<SaveStatus status={draft.saveStatus} onRetry={draft.saveNow} />}
      actions={<EntryMenu draft={draft} />}
    >
      {children}
      <Footer isRow>
        <MoodChip mood={entry.mood} onChange={(mood) => changeEntry({ mood })} />
        <EntryCounter entry={entry} />
        <Button label="Done" isCompact onPress={onDone} style={styles.doneButton} />
      </Footer>
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  doneButton: { minWidth: 88 },
});
