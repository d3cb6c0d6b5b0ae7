import * as Notifications from 'expo-notifications';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

// Does nothing on iOS.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

export function createRemindersService() {
  // Without a handler, a reminder that is due while the app is in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only after a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted;
    },

    async hasPermission() {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted;
    },

    /** Replaces the previous schedule, which has the same identifier. */
    async schedule({ hour, minute, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    },

    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),

    /** Calls `listener` for each opened reminder, including the one that launched the app. */
    subscribeToOpen(listener) {
      function handleOpen() {
        // A response that is not cleared would be reported again to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener();
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleOpen);
      if (Notifications.getLastNotificationResponse()) {
        handleOpen();
      }
      return () => subscription.remove();
    },
  };
}
