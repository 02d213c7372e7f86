import { Linking, Platform } from 'react-native';

import { openInMapsApp } from './open-in-maps-app';

const TAJRISH = { lat: 35.8045, lng: 51.4335 };
const LABEL = 'A&B (تجریش) #1?';
// jest-expo stands in for the native half of Linking.
const openedLink = () => Linking.openURL.mock.lastCall[0];

afterEach(() => jest.restoreAllMocks());

it('drops a pin in Apple Maps, with the label as text', async () => {
  expect((await openInMapsApp(TAJRISH, LABEL)).isOk()).toBe(true);
  const { host, searchParams, hash } = new URL(openedLink());
  expect([host, hash]).toEqual(['maps.apple.com', '']);
  expect([...searchParams]).toEqual([
    ['ll', '35.8045,51.4335'],
    ['q', LABEL],
  ]);
});

it('lets Android choose the app, with the label as text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openInMapsApp(TAJRISH, LABEL);
  const [, label] = /^geo:35.8045,51.4335\?q=35.8045,51.4335\(([\w%]+)\)$/.exec(
    openedLink(),
  );
  expect(decodeURIComponent(label)).toBe(LABEL);
});

it('fails as a value on a phone with no maps app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect((await openInMapsApp(TAJRISH, LABEL)).error).toBe('noMapsApp');
});
