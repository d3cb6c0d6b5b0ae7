import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { RhythmChart } from './RhythmChart';

const SHORT_PHASE_LABELS = { inhale: 'In', hold: 'hold', exhale: 'out' };

/** "In 4, hold 7, out 8". */
function formatRhythm({ phases }) {
  return phases
    .map(({ kind, seconds }) => `${SHORT_PHASE_LABELS[kind]}\u00A0${seconds}`)
    .join(', ');
}

export function PatternCard({ pattern, isSelected, onSelect }) {
  const { colors } = useTheme();
  const rhythm = formatRhythm(pattern);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${pattern.title}. ${rhythm}. ${pattern.body}`}
      onPress={onSelect}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <View style={styles.header}>
        <RhythmChart pattern={pattern} />
        <View style={styles.texts}>
          <Text variant="heading">{pattern.title}</Text>
          <Text variant="captionStrong" color="teal">
            {rhythm}
          </Text>
        </View>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        {pattern.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12, borderWidth: 2, borderColor: 'transparent' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
});
