import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { DeviceEventEmitter, Platform } from 'react-native';

import { notifyIfAllowed } from '../domain/notifier';
import { deviceNotifier } from './device-notifier';

const phone = {};

const permissions = () => ({
  status: phone.status,
  granted: phone.status === 'granted',
  canAskAgain: phone.status !== 'denied',
  expires: 'never',
});

const NATIVE_MODULES = {
  // As NotificationPermissionsModule.kt: a refusal is an answer, not an error.
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      phone.calls.push('prompt');
      if (phone.status === 'undetermined') phone.status = phone.answer;
      return permissions();
    },
  },
  // As NotificationsChannelProviderAccessor.kt, which throws with no provider.
  ExpoNotificationChannelManager: {
    async setNotificationChannelAsync(id, channel) {
      if (phone.isExpoGo) throw new Error('No NotificationsChannelsProvider');
      phone.calls.push(`channel ${id}: ${channel.name}, ${channel.importance}`);
      return { id, ...channel };
    },
  },
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (id, behaviour) =>
      (phone.behaviour = behaviour),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id, content, trigger) {
      phone.posted.push({ content, trigger });
      return id;
    },
  },
};

beforeAll(() => {
  jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule')
    .mockImplementation((name) => ({
      addListener: () => ({ remove() {} }),
      ...NATIVE_MODULES[name],
    }));
  // The library remarks on push notifications, and on channels off Android.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'debug').mockImplementation(() => {});
});

const WORDS = { title: 'Service notice', body: 'Line 3 is closed' };
const NEWS = { topic: 'notices', topicName: 'Notices', ...WORDS };
const isAndroid = Platform.OS === 'android';

beforeEach(() => {
  Object.assign(phone, {
    status: 'undetermined',
    answer: 'granted',
    isExpoGo: false,
    calls: [],
    posted: [],
  });
});

it('makes Android’s channel before it prompts, and posts there at once', async () => {
  expect(await deviceNotifier.askPermission(NEWS)).toBe('granted');
  expect(phone.calls).toEqual(
    isAndroid
      ? [
          `channel service-notices: Notices, ${AndroidImportance.HIGH}`,
          'prompt',
        ]
      : ['prompt'],
  );
  expect(await notifyIfAllowed(deviceNotifier, NEWS)).toBe(true);
  expect(phone.posted).toEqual([
    {
      content: { ...WORDS, sound: true, data: { topic: 'notices' } },
      trigger: isAndroid
        ? { type: 'channel', channelId: 'service-notices' }
        : null,
    },
  ]);
});

it.each([
  ['notices', true],
  ['data', false],
])('with the app in front, sounds for %s: %s', async (topic, isSounded) => {
  phone.status = 'granted';
  await notifyIfAllowed(deviceNotifier, { ...NEWS, topic });
  // A rider of the first releases gave permission before this channel existed.
  expect(phone.calls).toHaveLength(isAndroid ? 1 : 0);
  const [request] = phone.posted;
  DeviceEventEmitter.emit('onHandleNotification', {
    id: '1',
    notification: { request },
  });
  await new Promise(setImmediate);
  expect(phone.behaviour).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: isSounded,
  });
});

it('still gets permission and posts when the channel cannot be made', async () => {
  phone.isExpoGo = true;
  expect(await deviceNotifier.askPermission(NEWS)).toBe('granted');
  expect(await notifyIfAllowed(deviceNotifier, NEWS)).toBe(true);
});

it('reports a refusal', async () => {
  phone.answer = 'denied';
  expect(await deviceNotifier.askPermission(NEWS)).toBe('refused');
});

it.each(['undetermined', 'denied'])(
  'neither prompts nor posts while permission is %s',
  async (status) => {
    phone.status = status;
    expect(await notifyIfAllowed(deviceNotifier, NEWS)).toBe(false);
    expect(phone).toMatchObject({ calls: [], posted: [] });
  },
);
