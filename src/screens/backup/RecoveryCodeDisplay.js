import EyeOff from 'lucide-react-native/icons/eye-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { splitRecoveryCode } from '../../domain/recoveryCode';
import { useTheme } from '../../theme/ThemeProvider';

/** Two groups fit on a line at 200% text, so every text size shows the same three lines. */
function formatCodeLines(groups) {
  const lines = [groups.slice(0, 2), groups.slice(2, 4), groups.slice(4)];
  return lines.map((line) => line.join('  ')).join('\n');
}

export function RecoveryCodeDisplay({ title, code }) {
  const { colors } = useTheme();
  const groups = splitRecoveryCode(code);
  // A screen reader would otherwise pronounce each group as a word.
  const spelledCode = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <>
      <EmptyState
        isCompact
        illustration="lock"
        title={title}
        message="It opens your backups on a new phone."
      />
      <Card
        accessible
        role="group"
        aria-label={`Recovery code: ${spelledCode}`}
        style={[styles.card, { borderColor: colors.primary }]}
      >
        <Text selectable variant="title" align="center" style={styles.code}>
          {formatCodeLines(groups)}
        </Text>
      </Card>
      <RowGroup>
        <GroupRow
          icon={PenLine}
          label="Keep it off this phone"
          caption="Write it on paper, or press and hold to copy it to a password manager."
        />
        <GroupRow
          icon={EyeOff}
          accent="violet"
          label="Only you have it"
          caption="If you lose the code and this phone, nobody can open your backups."
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4, borderWidth: 1.5 },
  code: { lineHeight: 30, letterSpacing: 0.5 },
});
