import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { LinkButton } from '../../components/LinkButton';
import { Text } from '../../components/Text';
import { useBackupState } from '../../hooks/useBackupState';
import { useStores } from '../../hooks/useStores';
import { ROUTES } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

const MIN_ENTRY_COUNT = 5;

/** Suggests a first backup, until the user makes one or dismisses the card. */
export function BackupSuggestion({ entryCount }) {
  const navigation = useNavigation();
  const { backup } = useStores();
  const { status, lastBackupAt, isSuggestionDismissed } = useBackupState();
  if (status !== 'ready' || lastBackupAt !== null || isSuggestionDismissed) return null;
  if (entryCount < MIN_ENTRY_COUNT) return null;
  return (
    <Card style={styles.card}>
      <IconBadge icon={Archive} accent="teal" />
      <View style={styles.content}>
        <Text variant="label">Keep your words safe</Text>
        <Text variant="caption" color="textSecondary">
          Your journal lives only on this phone. A backup keeps it if the phone is lost.
        </Text>
        <View style={styles.actions}>
          <LinkButton label="Back up" onPress={() => navigation.navigate(ROUTES.backup)} />
          <LinkButton label="No thanks" color="textSecondary" onPress={backup.dismissSuggestion} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.gap, paddingBottom: 4 },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20 },
});
