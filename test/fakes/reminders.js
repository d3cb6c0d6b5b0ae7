import { createListeners } from './listeners';

export function createFakeReminders() {
  const listeners = createListeners();
  let hasUnreportedOpen = false;

  const reminders = {
    isPermissionGranted: true,
    permissionRequestCount: 0,
    scheduledReminder: null,

    async requestPermission() {
      reminders.permissionRequestCount += 1;
      return reminders.isPermissionGranted;
    },

    hasPermission: async () => reminders.isPermissionGranted,

    async schedule(reminder) {
      reminders.scheduledReminder = reminder;
    },

    async cancel() {
      reminders.scheduledReminder = null;
    },

    subscribeToOpen(listener) {
      if (hasUnreportedOpen) {
        hasUnreportedOpen = false;
        listener();
      }
      return listeners.add(listener);
    },

    /** Taps the notification. Before the app subscribes, this is the tap that launches it. */
    openNotification() {
      hasUnreportedOpen = listeners.isEmpty();
      listeners.notify();
    },
  };
  return reminders;
}
