import { openSettings } from 'expo-linking';

import type { Notifier, Permission } from '../domain/notifier';

const CHANNEL_ID = 'notices';

// Loaded on first use: it is large, and both toggles are off at first.
const library = () => import('expo-notifications');

const permissionOf = ({ granted }: { granted: boolean }): Permission =>
  granted ? 'granted' : 'refused';

export const deviceNotifier: Notifier = {
  permission: async () =>
    permissionOf(await (await library()).getPermissionsAsync()),

  async askPermission(name) {
    const notifications = await library();
    // Android 13 shows its prompt only once a channel exists. iOS ignores this.
    await notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: notifications.AndroidImportance.DEFAULT,
    });
    return permissionOf(await notifications.requestPermissionsAsync());
  },

  async show(content) {
    const notifications = await library();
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
