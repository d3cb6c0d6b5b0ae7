import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Completion } from '../../components/Completion';
import { EmptyState } from '../../components/EmptyState';
import { LoadErrorState, LoadingState } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatCount } from '../../domain/formatting';
import { useBackupState } from '../../hooks/useBackupState';
import { useGoBack } from '../../hooks/useGoBack';
import { useRequireAuthentication } from '../../hooks/useRequireAuthentication';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { createBackup } from '../../stores/backup/createBackup';
import { CodeSetup } from './CodeSetup';
import { BACKUP_PROBLEM_MESSAGES } from './problemMessages';
import { ProblemNotice } from './ProblemNotice';
import { ProgressStep } from './ProgressStep';
import { RecordCounts } from './RecordCounts';
import { StepLayout } from './StepLayout';
import { useTask } from './useTask';

function BackupOverview({ hasCode, lastBackupLabel, problem, onStart }) {
  return (
    <StepLayout
      footer={<Button label={hasCode ? 'Back up now' : 'Set up backup'} onPress={onStart} />}
    >
      <ProblemNotice message={BACKUP_PROBLEM_MESSAGES[problem]} />
      <EmptyState
        isCompact={problem !== null}
        illustration="backup"
        title="Keep a copy of everything"
        message={lastBackupLabel}
      />
      <RowGroup>
        <GroupRow
          icon={NotebookPen}
          label="All in one file"
          caption="Your journal, sketches, chats, tools and progress."
        />
        <GroupRow
          icon={KeyRound}
          accent="violet"
          label="Encrypted"
          caption="It only opens with your recovery code."
        />
        <GroupRow
          icon={FolderOpen}
          accent="teal"
          label="You choose the folder"
          caption="Pick a cloud drive, or copy it off this phone afterwards."
        />
      </RowGroup>
    </StepLayout>
  );
}

function BackupSummary({ fileName, counts, unreadableCount }) {
  const goBack = useGoBack();
  return (
    <StepLayout footer={<Button label="Done" onPress={goBack} />}>
      <Completion icon={Check} accent="teal" title="Backup saved" message={fileName}>
        {unreadableCount > 0 && (
          <Notice
            icon={TriangleAlert}
            accent="orange"
            message={`This backup leaves out ${formatCount(unreadableCount, 'item')} that couldn’t be read. Nothing has been deleted.`}
          />
        )}
        <RecordCounts counts={counts} />
      </Completion>
    </StepLayout>
  );
}

function BackupFlow({ recoveryCode, lastBackupLabel }) {
  const services = useServices();
  const { backup, persistence } = useStores();
  const requireAuthentication = useRequireAuthentication();
  const { progress, problem, runTask } = useTask();
  const [isSettingUpCode, setIsSettingUpCode] = useState(false);
  const [summary, setSummary] = useState(null);

  async function saveBackup(code, trackProgress) {
    const directory = await services.backupFiles.pickDirectory();
    if (!directory) return;
    const onProgress = trackProgress('Making your backup');
    const result = await createBackup(
      { directory, code, onProgress },
      { ...services, persistence },
    );
    backup.recordBackup(result.createdAt);
    setSummary(result);
  }

  function startBackup() {
    runTask(async (trackProgress) => {
      if (!(await requireAuthentication('Back up your data'))) return;
      if (recoveryCode === null) setIsSettingUpCode(true);
      else await saveBackup(recoveryCode, trackProgress);
    });
  }

  function confirmCode(code) {
    // On a full phone this write fails, and the backup goes ahead with the user's copy of the code.
    backup.adoptCode(code);
    setIsSettingUpCode(false);
    runTask((trackProgress) => saveBackup(code, trackProgress));
  }

  if (summary) return <BackupSummary {...summary} />;
  if (progress) return <ProgressStep {...progress} />;
  if (isSettingUpCode) return <CodeSetup onConfirm={confirmCode} />;
  return (
    <BackupOverview
      hasCode={recoveryCode !== null}
      lastBackupLabel={lastBackupLabel}
      problem={problem}
      onStart={startBackup}
    />
  );
}

export function BackupScreen() {
  const { backup } = useStores();
  const { status, recoveryCode, lastBackupLabel } = useBackupState();
  return (
    <Screen title="Back up">
      {status === 'ready' ? (
        <BackupFlow recoveryCode={recoveryCode} lastBackupLabel={lastBackupLabel} />
      ) : (
        <ScrollBody>
          {status === 'loading' ? (
            <LoadingState label="Loading your backup settings" />
          ) : (
            <LoadErrorState title="Your recovery code couldn’t be loaded" onRetry={backup.load} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
