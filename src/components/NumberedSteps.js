import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { Text } from './Text';

/** `steps` is an array of plain strings. */
export function NumberedSteps({ steps, accent = 'blue' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors[`${accent}Tint`] }]}>
            <Text variant="captionStrong" color={accent}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
  },
  text: { flex: 1, paddingTop: 3 },
});
