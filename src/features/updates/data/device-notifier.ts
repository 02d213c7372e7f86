import { openSettings } from 'expo-linking';
import type * as Notifications from 'expo-notifications';

import type { Notifier, Permission } from '../domain/notifier';

const CHANNEL_ID = 'notices';

// Loaded on first use: it is large, and both toggles are off at first.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof Notifications => require('expo-notifications');

const permissionOf = ({ granted }: { granted: boolean }): Permission =>
  granted ? 'granted' : 'refused';

export const deviceNotifier: Notifier = {
  permission: async () => permissionOf(await library().getPermissionsAsync()),

  async askPermission(name) {
    const notifications = library();
    // Android 13 shows its prompt only once a channel exists. iOS ignores this.
    await notifications
      .setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: notifications.AndroidImportance.DEFAULT,
      })
      // Expo Go cannot make one, and Android then posts to a default channel.
      .catch(() => {});
    return permissionOf(await notifications.requestPermissionsAsync());
  },

  async show(content) {
    const notifications = library();
    // The app is in front when it learns of news, and by default shows nothing then.
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    await notifications.scheduleNotificationAsync({
      content,
      trigger: { channelId: CHANNEL_ID },
    });
  },

  openSettings,
};
