import { formatDay, formatLongDay } from '../domain/dates';
import { useLoadedStore } from './useLoadedStore';
import { useToday } from './useNow';
import { useStores } from './useStores';

/** Loads the `backup` store. Returns its value, its `status` and `lastBackupLabel`. */
export function useBackupState() {
  const { backup } = useStores();
  const { status, value } = useLoadedStore(backup);
  const today = useToday();

  function describeLastBackup() {
    if (status !== 'ready') return null;
    if (value.lastBackupAt === null) return 'No backup yet';
    const day = formatDay(value.lastBackupAt);
    return `Last backup: ${day === today ? 'today' : formatLongDay(day, today)}`;
  }

  return { ...value, status, lastBackupLabel: describeLastBackup() };
}
