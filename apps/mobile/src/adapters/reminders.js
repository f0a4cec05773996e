import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Scheduling with an existing identifier replaces that notification.
const NOTIFICATION_ID = 'settlement-reminder';
const CHANNEL_ID = 'reminders';

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Evening reminder',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** Android lets the user turn off a channel, and then still reports the permission as granted. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** @returns {object} One daily local notification. No push token is ever requested. */
export function createRemindersAdapter() {
  // Without a handler, a notification that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted && !(await isChannelBlocked());
    },

    async requestPermission() {
      if (await isChannelBlocked()) return { granted: false, canAskAgain: false };

      // Android 13 shows the permission dialog only once the app has a channel.
      await createAndroidChannel();
      const { granted, canAskAgain } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return { granted, canAskAgain };
    },

    async scheduleDaily({ hour, minute, title, body }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          hour,
          minute,
        },
      });
    },

    cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
  };
}
