import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadErrorState, LoadingState, UnreadableNotice } from '../../components/LoadStates';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/formatting';
import { useRequireAuthentication } from '../../hooks/useRequireAuthentication';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { exportJournal } from '../../stores/backup/exportJournal';
import { ProblemNotice } from './ProblemNotice';
import { ProgressStep } from './ProgressStep';
import { StepLayout } from './StepLayout';
import { useTask } from './useTask';

const FAILURE_MESSAGE = 'The file couldn’t be made. Your phone may be out of space.';

function ExportFlow() {
  const services = useServices();
  const { journal } = useStores();
  const requireAuthentication = useRequireAuthentication();
  const { progress, problem, runTask } = useTask();
  const { status, hasMore, recordsById, corruptCount, newerFormatCount } = useStore(journal);

  useEffect(() => {
    journal.loadAll();
  }, [journal]);

  function shareJournal() {
    runTask(async (trackProgress) => {
      if (!(await requireAuthentication('Export your journal'))) return;
      const onProgress = trackProgress('Preparing your journal');
      await exportJournal({ entries: [...recordsById.values()], onProgress }, services);
    });
  }

  if (progress) return <ProgressStep {...progress} />;
  if (hasMore) {
    return (
      <StepLayout>
        {status === 'error' ? (
          <LoadErrorState title="Your entries couldn’t be loaded" onRetry={journal.loadAll} />
        ) : (
          <LoadingState label="Loading your entries" />
        )}
      </StepLayout>
    );
  }

  const hasEntries = recordsById.size > 0;
  return (
    <StepLayout footer={hasEntries && <Button label="Export as text" onPress={shareJournal} />}>
      <ProblemNotice message={problem && FAILURE_MESSAGE} />
      <UnreadableNotice
        corruptCount={corruptCount}
        newerFormatCount={newerFormatCount}
        singular="entry"
        plural="entries"
      />
      {hasEntries ? (
        <>
          <Notice
            icon={LockOpen}
            accent="orange"
            message="This file is not encrypted. Anyone who gets it can read your whole journal."
          />
          <EmptyState
            illustration="journal"
            title={`${formatCount(recordsById.size, 'entry', 'entries')} in one text file`}
            message="To read, print or keep. To move phones, make a backup instead."
          />
        </>
      ) : (
        <EmptyState
          illustration="journal"
          title="Nothing to export yet"
          message="Once you’ve written an entry, you can save your journal as a text file here."
        />
      )}
    </StepLayout>
  );
}

export function ExportScreen() {
  return (
    <Screen title="Export journal">
      <ExportFlow />
    </Screen>
  );
}
