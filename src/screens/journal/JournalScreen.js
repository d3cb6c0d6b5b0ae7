import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { PromptPicker } from './picker/PromptPicker';

export function JournalScreen() {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Screen title="Journal">
      <ScrollBody>
        <EmptyState
          illustration="journal"
          title="No entries yet — pick a prompt."
          message="Whatever you write stays on this phone."
        >
          <Button label="Pick a prompt" onPress={() => setIsPickerOpen(true)} />
        </EmptyState>
      </ScrollBody>
      {isPickerOpen && <PromptPicker onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
