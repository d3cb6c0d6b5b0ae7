import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { ThemedTextInput } from '../../../components/TextField';
import { formatNumber } from '../../../domain/formatting';
import { MAX_ENTRY_LENGTH } from '../../../domain/journalEntry';
import { insertStarter } from '../../../domain/textEditing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { RADII, SPACING } from '../../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { Starters } from './Starters';
import { useCaret } from './useCaret';

const LIMIT_MESSAGE = `That didn’t fit: an entry holds up to ${formatNumber(MAX_ENTRY_LENGTH)} characters. Your text is unchanged.`;

function FullQuestion({ eyebrow, question, reassurance }) {
  return (
    <View style={styles.fullQuestion}>
      {eyebrow}
      <Text role="heading" variant="promptLarge">
        {question}
      </Text>
      {reassurance ? <Text color="textSecondary">{reassurance}</Text> : null}
    </View>
  );
}

function CompactQuestion({ question, lineCount }) {
  return (
    <Text
      role="heading"
      variant="entry"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {question}
    </Text>
  );
}

/**
 * A question above a text area. `onChangeText` returns whether it accepted the text.
 *
 * Without the keyboard, content that overflows scrolls as one page. With it, the question is
 * truncated and the text area fills the remaining height and scrolls itself.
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
  const { inputProps, getCaretIndex, moveCaret, releaseSelection } = useCaret();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  const showsStarters = Boolean(starters) && !(isKeyboardVisible && isShortWindow);
  useAnnouncement(wasChangeRefused && LIMIT_MESSAGE);

  function addStarter(starter) {
    const result = insertStarter(text, getCaretIndex() ?? text.length, starter);
    if (onChangeText(result.text)) moveCaret(result.caretIndex);
  }

  function changeText(nextText) {
    releaseSelection();
    onChangeText(nextText);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isKeyboardVisible && styles.contentAboveKeyboard]}
    >
      <View style={[styles.header, !showsStarters && styles.headerWithoutStarters]}>
        {isKeyboardVisible ? (
          <CompactQuestion question={question} lineCount={isShortWindow ? 2 : 3} />
        ) : (
          <FullQuestion eyebrow={eyebrow} question={question} reassurance={reassurance} />
        )}
        {showsStarters && <Starters starters={starters} onSelect={addStarter} />}
      </View>
      {wasChangeRefused && (
        <Notice icon={CircleAlert} accent="orange" message={LIMIT_MESSAGE} style={styles.notice} />
      )}
      <Card style={[styles.card, isKeyboardVisible && styles.cardAboveKeyboard]}>
        <ThemedTextInput
          {...inputProps}
          aria-label="Entry text"
          placeholder="Start anywhere…"
          variant="entry"
          multiline
          autoFocus={autoFocus}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the card's shadow inside the scroll view.
  content: { flexGrow: 1, paddingTop: 4, paddingBottom: 6 },
  contentAboveKeyboard: { flex: 1 },
  header: { flexShrink: 1, paddingHorizontal: SPACING.gutter, overflow: 'hidden' },
  headerWithoutStarters: { marginBottom: SPACING.gap },
  fullQuestion: { gap: 8 },
  notice: { marginHorizontal: SPACING.gutter, marginBottom: 8 },
  card: {
    flexGrow: 1,
    minHeight: 140,
    marginHorizontal: SPACING.gutter,
    borderRadius: RADII.input,
  },
  cardAboveKeyboard: { minHeight: 64 },
  // Absolute, so that the length of the text does not affect the height of the card.
  input: {
    position: 'absolute',
    top: 10,
    right: 0,
    bottom: 10,
    left: 0,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 8,
    paddingBottom: 8,
  },
});
