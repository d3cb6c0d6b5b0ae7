import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme/layout';
import { CalendarView } from './calendar/CalendarView';
import { InsightsView } from './insights/InsightsView';
import { EntriesView } from './list/EntriesView';
import { NoEntriesView } from './list/NoEntriesView';
import { useJournalEntries } from './list/useJournalEntries';
import { PromptPicker } from './picker/PromptPicker';

const VIEW_OPTIONS = [
  { value: 'entries', label: 'Entries' },
  { value: 'calendar', label: 'Calendar' },
  { value: 'insights', label: 'Insights' },
];

export function JournalScreen({ navigation, route }) {
  const journal = useJournalEntries();
  const [view, setView] = useState('entries');
  // `{ entryDate }` while the user has the prompt picker open.
  const [pickerRequest, setPickerRequest] = useState(null);
  const promptTopic = route.params?.promptTopic;

  const openPicker = (entryDate) => setPickerRequest({ entryDate });

  function closePicker() {
    setPickerRequest(null);
    if (promptTopic) navigation.setParams({ promptTopic: undefined });
  }

  return (
    <Screen title="Journal">
      {journal.entries.length === 0 ? (
        <NoEntriesView journal={journal} onWrite={openPicker} />
      ) : (
        <>
          <View style={styles.viewControl}>
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
          {view === 'entries' && <EntriesView journal={journal} onWrite={openPicker} />}
          {view === 'calendar' && <CalendarView journal={journal} onWrite={openPicker} />}
          {view === 'insights' && <InsightsView journal={journal} onWrite={openPicker} />}
        </>
      )}
      {(pickerRequest || promptTopic) && (
        <PromptPicker
          initialTopic={promptTopic}
          entryDate={pickerRequest?.entryDate}
          onClose={closePicker}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card, paddingBottom: 8 },
});
