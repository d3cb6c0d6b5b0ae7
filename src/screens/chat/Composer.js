import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip } from '../../components/Chip';
import { HorizontalList } from '../../components/HorizontalList';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { ThemedTextInput } from '../../components/TextField';
import { isSendableText, MAX_MESSAGE_LENGTH } from '../../domain/chatMessage';
import { QUICK_REPLIES } from '../../domain/chatReplies';
import { detectCrisis } from '../../domain/crisis';
import { formatCount, formatNumber } from '../../domain/formatting';
import { CARD_SHADOW, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CHROME_FONT_SCALE } from '../../theme/typography';

const COUNTER_THRESHOLD = 900;

// A draft has no maximum length, so `detectCrisis` must not run on each keystroke.
const CRISIS_CHECK_DEBOUNCE_MS = 400;

function LengthCounter({ length }) {
  if (length < COUNTER_THRESHOLD) return null;
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const limit = formatNumber(MAX_MESSAGE_LENGTH);
  const isTooLong = excessLength > 0;
  return (
    <Text
      variant="caption"
      color={isTooLong ? 'danger' : 'textSecondary'}
      align="right"
      aria-live={isTooLong ? 'polite' : 'off'}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {isTooLong
        ? `${formatCount(excessLength, 'character')} over the ${limit} limit. Shorten it to send.`
        : `${formatNumber(length)} / ${limit}`}
    </Text>
  );
}

/**
 * `onSubmit(text)` returns whether the text joined the history; only then is the draft emptied.
 * `onCrisisChange(isCrisis)` reports the crisis check of a draft that cannot be submitted.
 */
export function Composer({ isOnline, onSubmit, onCrisisChange }) {
  const { colors } = useTheme();
  const [draft, setDraft] = useState('');
  const canSubmit = isOnline && isSendableText(draft);
  // Above the keyboard of a small phone, the chips would leave no height for the messages.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasQuickReplies = isOnline && draft === '' && !isKeyboardVisible;

  useEffect(() => {
    if (canSubmit || draft === '') return onCrisisChange(false);
    const timer = setTimeout(() => onCrisisChange(detectCrisis(draft)), CRISIS_CHECK_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [canSubmit, draft, onCrisisChange]);

  function submitDraft() {
    if (onSubmit(draft)) setDraft('');
  }

  return (
    <View style={styles.composer}>
      {hasQuickReplies && (
        <HorizontalList>
          {QUICK_REPLIES.map(({ text }) => (
            <Chip key={text} label={text} onPress={() => onSubmit(text)} />
          ))}
        </HorizontalList>
      )}
      <LengthCounter length={draft.trim().length} />
      <View style={[styles.box, { backgroundColor: colors.surface }]}>
        <ThemedTextInput
          multiline
          aria-label="Message"
          placeholder={isOnline ? 'Type a message' : 'You’re offline'}
          editable={isOnline}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          disabled={!canSubmit}
          onPress={submitDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 6,
    paddingBottom: SPACING.gap,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: 6,
    paddingLeft: 18,
    borderRadius: RADII.sheet,
    boxShadow: CARD_SHADOW,
  },
  input: { flex: 1, maxHeight: 110, paddingHorizontal: 0, paddingTop: 11, paddingBottom: 11 },
});
