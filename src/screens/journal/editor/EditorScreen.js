import { getContentItem } from '../../../data/content';
import { isEmptyEntry } from '../../../domain/journalEntry';
import { useGoBack } from '../../../hooks/useGoBack';
import { useXpeditionItem } from '../../../hooks/useXpeditionItem';
import { EntryDateLine } from './EntryDateLine';
import { EntryFrame } from './EntryFrame';
import { useEntryDraft } from './useEntryDraft';
import { WritingArea } from './WritingArea';

export function EditorScreen({ route }) {
  const goBack = useGoBack();
  const draft = useEntryDraft(route.params);
  const { entry, storedEntry, changeEntry } = draft;
  const { markItemDone } = useXpeditionItem(entry.promptId);
  const prompt = getContentItem(entry.promptId);

  function finishEntry() {
    if (!isEmptyEntry(entry)) markItemDone();
    goBack();
  }

  return (
    <EntryFrame draft={draft} onDone={finishEntry}>
      <WritingArea
        eyebrow={<EntryDateLine entry={entry} />}
        question={entry.promptText ?? 'Free write'}
        reassurance={storedEntry ? undefined : prompt?.reassurance}
        starters={prompt?.starters}
        text={entry.text}
        wasChangeRefused={draft.wasChangeRefused}
        // A prompt is read before the keyboard covers it.
        autoFocus={!storedEntry && !prompt}
        onChangeText={(text) => changeEntry({ text })}
      />
    </EntryFrame>
  );
}
