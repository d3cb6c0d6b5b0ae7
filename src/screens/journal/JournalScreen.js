import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { BackupSuggestion } from './BackupSuggestion';
import { EntryList } from './list/EntryList';
import { useJournalEntries } from './list/useJournalEntries';
import { PromptPicker } from './picker/PromptPicker';

export function JournalScreen({ route }) {
  const { entries, loadStatus, retryLoad } = useJournalEntries();
  const promptTopic = route.params?.promptTopic;
  const [isPickerOpen, setIsPickerOpen] = useState(Boolean(promptTopic));
  const openPicker = () => setIsPickerOpen(true);
  return (
    <Screen title="Journal">
      {entries.length > 0 ? (
        <>
          <EntryList
            entries={entries}
            hasMonthHeadings
            header={<BackupSuggestion entryCount={entries.length} />}
          />
          <FloatingButton label="New entry" icon={PenLine} onPress={openPicker} />
        </>
      ) : (
        <ScrollBody>
          {loadStatus === 'loading' && <LoadingState label="Loading your entries" />}
          {loadStatus === 'failed' && (
            <LoadErrorState title="Your entries couldn’t be loaded" onRetry={retryLoad} />
          )}
          {loadStatus === 'complete' && (
            <EmptyState
              illustration="journal"
              title="No entries yet — pick a prompt."
              message="Whatever you write stays on this phone."
            >
              <Button label="Pick a prompt" onPress={openPicker} />
            </EmptyState>
          )}
        </ScrollBody>
      )}
      {isPickerOpen && (
        <PromptPicker initialTopic={promptTopic} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
