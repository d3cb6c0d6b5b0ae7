import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button';
import { Completion } from '../../components/Completion';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { GroupRow, RowGroup } from '../../components/RowGroup';
import { formatDay, formatLongDay, formatTime } from '../../domain/dates';
import { formatCount } from '../../domain/formatting';
import { useGoBack } from '../../hooks/useGoBack';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { RESTORE_PROBLEM_MESSAGES } from './problemMessages';
import { ProblemNotice } from './ProblemNotice';
import { RecordCounts } from './RecordCounts';
import { StepLayout } from './StepLayout';

const OUTCOME_ROWS = [
  { outcome: 'added', icon: Plus, accent: 'green', suffix: 'added' },
  { outcome: 'updated', icon: RefreshCw, accent: 'blue', suffix: 'updated' },
  {
    outcome: 'keptBoth',
    icon: Copy,
    accent: 'violet',
    suffix: 'kept in both versions',
    caption: 'The backup’s version is next to the one from this phone.',
  },
  { outcome: 'unchanged', icon: CheckCheck, accent: 'teal', suffix: 'already here' },
];

export function RestoreOverview({ problem, onPickFile }) {
  return (
    <StepLayout footer={<Button label="Choose backup file" onPress={onPickFile} />}>
      <ProblemNotice message={RESTORE_PROBLEM_MESSAGES[problem]} />
      <EmptyState
        isCompact={problem !== null}
        illustration="backup"
        title="Bring everything back"
        message="From this phone or an old one."
      />
      <RowGroup>
        <GroupRow
          icon={KeyRound}
          accent="violet"
          label="Have your code ready"
          caption="It’s the recovery code you saved with your first backup."
        />
        <GroupRow
          icon={ListChecks}
          label="See what’s inside first"
          caption="Nothing changes until you say so."
        />
        <GroupRow
          icon={ShieldCheck}
          accent="green"
          label="Nothing is deleted"
          caption="The backup is added to what’s here."
        />
      </RowGroup>
    </StepLayout>
  );
}

export function RestorePreview({ backup, problem, onRestore, onCancel }) {
  const { locale } = useServices();
  const day = formatLongDay(formatDay(backup.createdAt), useToday());
  const time = formatTime(backup.createdAt, locale.uses24HourClock());
  const footer = (
    <>
      <Button label="Restore this backup" onPress={onRestore} />
      <Button label="Choose another file" variant="text" isCompact onPress={onCancel} />
    </>
  );
  return (
    <StepLayout footer={footer}>
      <ProblemNotice message={RESTORE_PROBLEM_MESSAGES[problem]} />
      <EmptyState
        isCompact
        illustration="backup"
        title="In this backup"
        message={`Made on ${day} at ${time}.`}
      />
      <RecordCounts counts={backup.counts} />
      <Notice
        icon={ShieldCheck}
        accent="green"
        message="Nothing on this phone is deleted. If an entry or sketch is different here, you keep both. Your lock and other settings stay as they are."
      />
    </StepLayout>
  );
}

/** `outcomes` is the result of `restoreBackup`, and `invalidCount` is from `openBackup`. */
export function RestoreSummary({ outcomes, invalidCount }) {
  const goBack = useGoBack();
  const skippedCount = outcomes.skipped + invalidCount;
  const rows = OUTCOME_ROWS.filter(({ outcome }) => outcomes[outcome] > 0);
  const hasChanges = rows.some(({ outcome }) => outcome !== 'unchanged');
  return (
    <StepLayout footer={<Button label="Done" onPress={goBack} />}>
      <Completion
        icon={Check}
        accent="teal"
        title="Restore finished"
        message={hasChanges ? 'Pick up where you left off.' : 'There was nothing new to add.'}
      >
        {skippedCount > 0 && (
          <Notice
            icon={TriangleAlert}
            accent="orange"
            message={`${formatCount(skippedCount, 'item')} couldn’t be restored. Keep the backup file, update Tarn and restore again.`}
          />
        )}
        {rows.length > 0 && (
          <RowGroup>
            {rows.map(({ outcome, suffix, ...row }) => (
              <GroupRow
                key={outcome}
                label={`${formatCount(outcomes[outcome], 'item')} ${suffix}`}
                {...row}
              />
            ))}
          </RowGroup>
        )}
      </Completion>
    </StepLayout>
  );
}
