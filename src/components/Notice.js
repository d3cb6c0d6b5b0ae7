import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

/** A tinted inline message. `actions` is an array of `{ label, onPress }`. */
export function Notice({ icon, accent = 'blue', message, actions = [], style }) {
  const { colors } = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${accent}Tint`] }, style]}
    >
      <Icon icon={icon} color={accent} />
      <View style={styles.content}>
        <Text>{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <LinkButton key={label} label={label} color={accent} onPress={onPress} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.gap, padding: 14, borderRadius: RADII.card },
  content: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, marginBottom: -6 },
});
