import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { isCodeCorrect } from '../../stores/backup/fileFormat';
import { openBackup, readBackupFile } from '../../stores/backup/readBackup';
import { restoreBackup } from '../../stores/backup/restoreBackup';
import { useTask } from './useTask';

const FIRST_STEP = { name: 'overview' };

/** The state of a restore. `step.name` is 'overview', 'code', 'preview' or 'summary'. */
export function useRestore() {
  const { backupFiles, crypto } = useServices();
  const { backup: backupStore, persistence } = useStores();
  const { progress, problem, runTask, clearProblem } = useTask();
  const [step, setStep] = useState(FIRST_STEP);
  const dependencies = { persistence, crypto };

  async function showPreview(bytes, code, trackProgress) {
    const onProgress = trackProgress('Opening your backup');
    setStep(FIRST_STEP);
    const backup = await openBackup({ bytes, code, onProgress }, dependencies);
    setStep({ name: 'preview', backup, code });
  }

  function pickFile() {
    runTask(async (trackProgress) => {
      const file = await backupFiles.pickFile();
      if (!file) return;
      trackProgress('Opening your backup');
      const bytes = await readBackupFile(file, dependencies);
      await backupStore.load();
      const { recoveryCode } = backupStore.getValue();
      if (recoveryCode !== null && (await isCodeCorrect(bytes, recoveryCode, crypto))) {
        await showPreview(bytes, recoveryCode, trackProgress);
      } else {
        setStep({ name: 'code', bytes, rejectedCode: null });
      }
    });
  }

  function submitCode(code) {
    runTask(async (trackProgress) => {
      if (await isCodeCorrect(step.bytes, code, crypto)) {
        await showPreview(step.bytes, code, trackProgress);
      } else {
        setStep({ ...step, rejectedCode: code });
      }
    });
  }

  function restore() {
    runTask(async (trackProgress) => {
      const { backup, code } = step;
      const onProgress = trackProgress('Restoring your backup');
      const outcomes = await restoreBackup({ backup, onProgress }, dependencies);
      // The user has just shown that they hold this code, so later backups can reuse it.
      backupStore.adoptCode(code);
      setStep({ name: 'summary', outcomes, invalidCount: backup.invalidCount });
    });
  }

  function startAgain() {
    clearProblem();
    setStep(FIRST_STEP);
  }

  return { step, progress, problem, pickFile, submitCode, restore, startAgain };
}
