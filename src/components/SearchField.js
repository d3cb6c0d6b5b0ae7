import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../theme/typography';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ThemedTextInput } from './TextField';

/** `label` is the placeholder and the accessibility label; `trailing` is an optional button. */
export function SearchField({ label, value, onChangeText, trailing }) {
  return (
    <Card style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <ThemedTextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />
      )}
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingLeft: 14,
    borderRadius: SPACING.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
});
