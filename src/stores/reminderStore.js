import { createStore } from 'zustand/vanilla';

import { parseReminderTime } from '../domain/reminderTime';

// Anyone can read a notification on the phone's lock screen, so the text names no feature.
const NOTIFICATION_CONTENT = { title: 'Tarn', body: 'A moment for yourself, if you’d like one.' };

/**
 * Keeps the system's schedule and the setting `reminderTime` in step. `problem` is null,
 * 'permissionDenied', or 'failed' when the system rejected the last change.
 */
export function createReminderStore({ reminders, settings }) {
  const store = createStore(() => ({ problem: null }));

  async function updateSchedule(reminderTime) {
    if (reminderTime === null) await reminders.cancel();
    else await reminders.schedule({ ...parseReminderTime(reminderTime), ...NOTIFICATION_CONTENT });
  }

  // On Android a request backgrounds the app, and so locks it, even when already granted.
  async function ensurePermission() {
    return (await reminders.hasPermission()) || reminders.requestPermission();
  }

  /** Resolves to the next value of `problem`. */
  async function applyTime(reminderTime) {
    if (reminderTime !== null && !(await ensurePermission())) return 'permissionDenied';
    await updateSchedule(reminderTime);
    await settings.change({ reminderTime });
    return null;
  }

  /** `reminderTime` null turns the reminder off. Resolves to whether the system accepted it. */
  async function setTime(reminderTime) {
    const problem = await applyTime(reminderTime).catch(() => 'failed');
    store.setState({ problem });
    return problem === null;
  }

  /** Detects a permission that was revoked or granted in system settings. */
  async function refreshPermission() {
    const isGranted = await reminders.hasPermission().catch(() => true);
    if (isGranted) store.setState({ problem: null });
    else if (settings.getValue().reminderTime) store.setState({ problem: 'permissionDenied' });
  }

  // The schedule and the setting diverge after a failed write, a force-quit between the two
  // changes or corrupt settings. Scheduling again also applies a new time zone on Android.
  settings.subscribe(({ status, value }, previousState) => {
    if (status === 'ready' && previousState.status !== 'ready') {
      updateSchedule(value.reminderTime).catch(() => store.setState({ problem: 'failed' }));
    }
  });

  return { ...store, setTime, refreshPermission };
}
