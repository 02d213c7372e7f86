import { openSettings } from 'expo-linking';
import type * as Notifications from 'expo-notifications';

import type { Notifier, Permission, Topic } from '../domain/notifier';

/**
 * Only a high channel drops down over the screen. An app cannot raise one that
 * exists, so the first releases' `notices` stays, for new data.
 */
const CHANNELS = {
  data: { id: 'notices', importance: 'DEFAULT' },
  notices: { id: 'service-notices', importance: 'HIGH' },
} as const;

// Loaded on first use: it is large, and both toggles are off at first.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const library = (): typeof Notifications => require('expo-notifications');

const permissionOf = ({ granted }: { granted: boolean }): Permission =>
  granted ? 'granted' : 'refused';

/** Makes Android's channel, or renames it. iOS ignores this. */
async function openChannel({ topic, topicName }: Topic): Promise<void> {
  const { id, importance } = CHANNELS[topic];
  await library()
    .setNotificationChannelAsync(id, {
      name: topicName,
      importance: library().AndroidImportance[importance],
    })
    // Expo Go cannot make one, and Android then posts to a default channel.
    .catch(() => {});
}

export const deviceNotifier: Notifier = {
  permission: async () => permissionOf(await library().getPermissionsAsync()),

  async askPermission(topic) {
    // Android 13 shows its prompt only once a channel exists.
    await openChannel(topic);
    return permissionOf(await library().requestPermissionsAsync());
  },

  async show(notification) {
    const { topic, title, body } = notification;
    await openChannel(notification);
    // The app is in front when it learns of news, and by default shows nothing then.
    library().setNotificationHandler({
      handleNotification: async ({ request }) => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Without sound, Android shows no banner either.
        shouldPlaySound: request.content.data?.topic === 'notices',
        shouldSetBadge: false,
      }),
    });
    await library().scheduleNotificationAsync({
      content: { title, body, data: { topic }, sound: topic === 'notices' },
      trigger: { channelId: CHANNELS[topic].id },
    });
  },

  openSettings,
};
