import {
  clampUsage,
  EMPTY_USAGE,
  getResumeTime,
  isBreakDue,
  isValidUsage,
  recordSend,
} from '../domain/chatUsage';
import { createValueStore } from './createValueStore';

/** The send log behind the hourly limit and the break reminder. It describes this phone only. */
export function createChatUsageStore(dependencies) {
  const { clock } = dependencies;
  const store = createValueStore(
    { name: 'chatUsage', defaultValue: EMPTY_USAGE, isValid: isValidUsage, isBackedUp: false },
    dependencies,
  );

  /** Loads the log, and corrects it after the clock was set backwards. */
  async function refresh() {
    await store.load();
    const nowMs = clock.now();
    store.update((usage) => clampUsage(usage, nowMs));
  }

  /** Logs a send and returns true, unless the hourly limit is reached. Call `refresh` first. */
  function reserveSend() {
    const nowMs = clock.now();
    if (getResumeTime(store.getValue(), nowMs) !== null) return false;
    store.update((usage) => recordSend(usage, nowMs));
    return true;
  }

  /** Returns true once for each hour of continuous use. */
  function claimBreakReminder() {
    if (!isBreakDue(store.getValue())) return false;
    const nowMs = clock.now();
    store.update((usage) => ({ ...usage, periodStartMs: nowMs }));
    return true;
  }

  return { ...store, refresh, reserveSend, claimBreakReminder };
}
