import type { Machine } from '../machine';
import { permission } from './permission';

/** expo-notifications needs these to be there, and the app calls none of them. */
const UNUSED = [
  'ExpoApplication',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationPresenter',
  'ExpoNotificationsEmitter',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
  'ExpoTopicSubscriptionModule',
];

export function notifications({
  js,
  effects,
}: Machine): Record<string, object> {
  const allowed = js.later(() => permission(true));
  return {
    ...Object.fromEntries(UNUSED.map((name) => [name, {}])),
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: js.later(() => null),
      deleteNotificationChannelAsync: js.later(() => {}),
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: allowed,
      requestPermissionsAsync: allowed,
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: js.later(
        (id: string, { body }: { body: string }) => {
          effects.notifications.push(body);
          return id;
        },
      ),
    },
    NotificationsServerRegistrationModule: {
      getRegistrationInfoAsync: js.later(() => null),
    },
  };
}
