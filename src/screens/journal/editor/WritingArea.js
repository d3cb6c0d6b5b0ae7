import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { ThemedTextInput } from '../../../components/TextField';
import { formatNumber } from '../../../domain/formatting';
import { MAX_ENTRY_LENGTH } from '../../../domain/journalEntry';
import { insertStarter } from '../../../domain/textEditing';
import { RADII, SPACING } from '../../../theme/layout';
import { Starters } from './Starters';

const LIMIT_MESSAGE = `That didn’t fit: an entry holds up to ${formatNumber(MAX_ENTRY_LENGTH)} characters. Your text is unchanged.`;

/**
 * A question above a text area. `onChangeText` returns whether it accepted the text.
 *
 * The text area fills the space above the keyboard and scrolls itself, so the platform keeps the
 * caret visible. The question gives up its space first.
 */
export function WritingArea({
  eyebrow,
  question,
  reassurance,
  starters,
  text,
  wasChangeRefused,
  autoFocus,
  onChangeText,
}) {
  const inputRef = useRef(null);
  const caretIndexRef = useRef(null);
  // Set only to move the caret after a starter: a controlled selection interrupts IME composition.
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function addStarter(starter) {
    const result = insertStarter(text, caretIndexRef.current ?? text.length, starter);
    if (!onChangeText(result.text)) return;
    inputRef.current.focus();
    caretIndexRef.current = result.caretIndex;
    setRequestedSelection({ start: result.caretIndex, end: result.caretIndex });
  }

  function trackSelection({ nativeEvent }) {
    caretIndexRef.current = nativeEvent.selection.end;
    setRequestedSelection(undefined);
  }

  function changeText(nextText) {
    setRequestedSelection(undefined);
    onChangeText(nextText);
  }

  return (
    <View style={styles.area}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.header}
        contentContainerStyle={styles.headerContent}
      >
        <View style={[styles.texts, !starters && styles.textsWithoutStarters]}>
          {!isKeyboardVisible && eyebrow}
          <Text role="heading" variant={isKeyboardVisible ? 'entry' : 'promptLarge'}>
            {question}
          </Text>
          {reassurance && !isKeyboardVisible ? (
            <Text color="textSecondary">{reassurance}</Text>
          ) : null}
        </View>
        {starters && <Starters starters={starters} onSelect={addStarter} />}
      </ScrollView>
      {wasChangeRefused && (
        <Notice icon={CircleAlert} accent="orange" message={LIMIT_MESSAGE} style={styles.notice} />
      )}
      <Card style={styles.card}>
        <ThemedTextInput
          ref={inputRef}
          aria-label="Entry text"
          placeholder="Start anywhere…"
          variant="entry"
          multiline
          autoFocus={autoFocus}
          value={text}
          selection={requestedSelection}
          onChangeText={changeText}
          onSelectionChange={trackSelection}
          style={styles.input}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  header: { flexGrow: 0 },
  headerContent: { paddingHorizontal: SPACING.gutter, paddingTop: 4 },
  texts: { gap: 8 },
  textsWithoutStarters: { marginBottom: SPACING.gap },
  notice: { marginHorizontal: SPACING.gutter, marginBottom: 8 },
  card: {
    flex: 1,
    minHeight: '45%',
    marginHorizontal: SPACING.gutter,
    padding: 0,
    paddingVertical: 10,
    borderRadius: RADII.input,
  },
  input: { flex: 1, paddingHorizontal: SPACING.gutter, paddingTop: 8, paddingBottom: 8 },
});
