import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { stationOf } from '@/features/network/domain/lookup';
import { press } from '@/testing/actions';
import { fakeConnectivity } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import { openGeoMap } from '../testing/open-geo-map';

jest.mock('./map-view', () => jest.requireActual('../testing/marker-list'));

const URL = '/geo-map?station=tajrish';

it("centres on the station, and leads from a marker to another's page", async () => {
  const { app } = await openGeoMap(URL);
  expect(screen.getByText('Centre: Tajrish')).toBeVisible();
  await press('Marker: Kahrizak');
  await press(/^Kahrizak, Line 1/);
  expect(app.getPathname()).toBe('/station/kahrizak');
});

it('opens the chosen station in the maps app, or says that there is none', async () => {
  await openGeoMap(URL);
  const { lat, lng } = stationOf(frozenBundle, 'tajrish');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await press('Open in maps app');
  await passTime(0);
  expect(screen.getByText(/has no maps app/)).toBeVisible();
  await press('Open in maps app');
  await passTime(0);
  expect(Linking.openURL.mock.lastCall[0]).toContain(`${lat},${lng}`);
  expect(screen.queryByText(/has no maps app/)).toBeNull();
});

it('offline, keeps a map under the message and its link', async () => {
  const connectivity = fakeConnectivity();
  const { app } = await openGeoMap(URL, { connectivity });
  act(() => connectivity.set(false));
  expect(screen.getByText('Map needs an internet connection')).toBeVisible();
  expect(screen.getByText('Centre: Tajrish')).toBeVisible();
  await press('Open the network map');
  expect(app.getPathname()).toBe('/');
});
