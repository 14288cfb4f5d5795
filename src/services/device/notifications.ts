import * as Notifications from 'expo-notifications';
import type { NotificationService } from '../deviceServices';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export const notifications: NotificationService = {
  requestPermission: async () => {
    // Android 13 shows its prompt only once the app has a channel. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },
  replaceScheduled: async (scheduledNotifications) => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, showAt } of scheduledNotifications) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: showAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },
};
