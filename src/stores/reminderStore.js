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

  async function applyTime(reminderTime) {
    if (reminderTime === null) {
      await reminders.cancel();
    } else {
      // On Android a request backgrounds the app, and so locks it, even when already granted.
      const isGranted = (await reminders.hasPermission()) || (await reminders.requestPermission());
      if (!isGranted) return 'permissionDenied';
      await reminders.schedule({ ...parseReminderTime(reminderTime), ...NOTIFICATION_CONTENT });
    }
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

  // Corrupt settings reset `reminderTime`, which would leave a schedule that shows as off.
  settings.subscribe(({ problem }, previousState) => {
    if (problem === 'corrupt' && previousState.problem !== 'corrupt') {
      reminders.cancel().catch(() => store.setState({ problem: 'failed' }));
    }
  });

  return { ...store, setTime, refreshPermission };
}
