import { createLockStore } from './lockStore';
import { createReminderStore } from './reminderStore';

export function createLockStores(dependencies) {
  return { lock: createLockStore(dependencies), reminder: createReminderStore(dependencies) };
}
