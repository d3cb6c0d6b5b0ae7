import { useRestartApp } from '../../hooks/useRestartApp';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';

/** Returns `deleteAllData()`, which restarts at first run, or rejects and can be called again. */
export function useDeleteAllData() {
  const { sharing, sketchStore } = useServices();
  const { persistence, reminder } = useStores();
  const restartApp = useRestartApp();

  return async function deleteAllData() {
    const isReminderCancelled = await reminder.setTime(null);
    if (!isReminderCancelled) throw new Error('reminder.setTime(null) failed.');
    await sharing.removeTemporaryFiles();
    await sketchStore.removeAll();
    // Last, because it removes the lock setting, which must guard whatever a failure leaves.
    // It also closes the write queue to pending saves and to replies that arrive later.
    await persistence.deleteAll();
    restartApp();
  };
}
