import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { TEXT_STYLES } from '../theme/typography';
import { Text } from './Text';

/** A TextInput with the theme's colours. */
export function ThemedTextInput({ variant = 'body', style, ...props }) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = TEXT_STYLES[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      // Keeps private text away from Android's autofill service.
      importantForAutofill="no"
      style={[
        styles.input,
        font,
        // On iOS a line height misaligns the text of a single-line input.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        { color: colors.text },
        style,
      ]}
      {...props}
    />
  );
}

/** A labelled form field with an optional `hint`, which `error` replaces. */
export function TextField({ label, hint, error, style, ...props }) {
  const { colors } = useTheme();
  const borderColor = error ? colors.danger : colors.border;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <ThemedTextInput
        aria-label={label}
        style={[styles.box, { backgroundColor: colors.surface, borderColor }, style]}
        {...props}
      />
      {error || hint ? (
        <Text variant="caption" color={error ? 'danger' : 'textSecondary'} aria-live="polite">
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  field: { gap: 8 },
  box: {
    minHeight: 54,
    paddingHorizontal: SPACING.card,
    paddingTop: 14,
    paddingBottom: 14,
    borderWidth: 1.5,
    borderRadius: RADII.card,
  },
});
