import { StyleSheet } from 'react-native';

import { Text } from '../../../components/Text';
import { formatCount, formatNumber } from '../../../domain/formatting';
import { getEntryLength, getEntryText, MAX_ENTRY_LENGTH } from '../../../domain/journalEntry';
import { countWords } from '../../../domain/textEditing';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';

const NEAR_LIMIT_LENGTH = MAX_ENTRY_LENGTH * 0.9;

export function isNearLimit(entry) {
  return getEntryLength(entry) >= NEAR_LIMIT_LENGTH;
}

/** The word count, or the character count near the limit. */
export function EntryCounter({ entry }) {
  const showsLength = isNearLimit(entry);
  return (
    <Text
      variant="caption"
      color={showsLength ? 'orange' : 'textSecondary'}
      align="center"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.counter}
    >
      {showsLength
        ? `${formatNumber(getEntryLength(entry))} / ${formatNumber(MAX_ENTRY_LENGTH)}`
        : formatCount(countWords(getEntryText(entry)), 'word')}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 1 },
});
