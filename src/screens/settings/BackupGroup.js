import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';

import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useBackupState } from '../../hooks/useBackupState';
import { useRequireAuthentication } from '../../hooks/useRequireAuthentication';
import { ROUTES } from '../../navigation/routes';
import { LinkRow } from './LinkRow';

export function BackupGroup() {
  const navigation = useNavigation();
  const requireAuthentication = useRequireAuthentication();
  const { recoveryCode, lastBackupLabel } = useBackupState();

  async function openRecoveryCode() {
    if (await requireAuthentication('Show your recovery code')) {
      navigation.navigate(ROUTES.recoveryCode);
    }
  }

  return (
    <>
      <SectionHeading title="Backup" />
      <RowGroup>
        <LinkRow
          icon={Archive}
          accent="teal"
          label="Back up"
          caption={lastBackupLabel}
          onPress={() => navigation.navigate(ROUTES.backup)}
        />
        <LinkRow
          icon={ArchiveRestore}
          label="Restore"
          caption="Bring back what’s in a backup file"
          onPress={() => navigation.navigate(ROUTES.restore)}
        />
        {recoveryCode !== null && (
          <LinkRow
            icon={KeyRound}
            accent="violet"
            label="Recovery code"
            caption="Opens your backup files"
            onPress={openRecoveryCode}
          />
        )}
        <LinkRow
          icon={FileText}
          accent="orange"
          label="Export journal"
          caption="A text file you can read anywhere"
          onPress={() => navigation.navigate(ROUTES.journalExport)}
        />
      </RowGroup>
    </>
  );
}
