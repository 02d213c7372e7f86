import Constants from 'expo-constants';
import { act, screen } from 'expo-router/testing-library';
import { UIManager } from 'react-native';

import { stationOf } from '@/features/network/domain/lookup';
import { press } from '@/testing/actions';
import { fakeConnectivity } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import { openGeoMap, PIN, withStreets } from '../testing/open-geo-map';

// The library's own JavaScript runs. Only its native module and views are
// faked, and the tests send the events that its iOS source sends, in order.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const URL = '/geo-map?station=tajrish';
const HIDDEN = { includeHiddenElements: true };
const nativeViews = (name) =>
  screen.UNSAFE_root.findAll(({ type }) => type === name);
const googleViews = () => nativeViews('RNMapsGoogleMapView');
const markers = () => nativeViews('AIRGoogleMapMarker');
const send = (event, nativeEvent) =>
  act(() => googleViews()[0].props[event]({ nativeEvent }));
const buildWithKeys = (hasGoogleMapsKey) =>
  Object.assign(Constants.expoConfig, { extra: { hasGoogleMapsKey } });

function expectDrawnMap() {
  expect(googleViews()).toEqual([]);
  expect(screen.getByText('Gheytariyeh', HIDDEN)).toBeTruthy();
}

beforeEach(() => {
  UIManager.hasViewManagerConfig.mockReturnValue(true);
  buildWithKeys({ ios: true, android: true });
});

it("without this platform's key, draws its own map", async () => {
  buildWithKeys({ ios: false, android: true });
  await openGeoMap(URL);
  expectDrawnMap();
  expect(screen.queryByText(/Google/)).toBeNull();
});

it("opens Google's map on the station, with a marker for each", async () => {
  await openGeoMap(URL);
  const { lat: latitude, lng: longitude } = stationOf(frozenBundle, 'tajrish');
  expect(googleViews()[0].props.initialRegion).toMatchObject({
    latitude: expect.closeTo(latitude, 6),
    longitude: expect.closeTo(longitude, 6),
  });
  send('onMapReady');
  expect(markers().map(({ props }) => props.coordinate)).toEqual(
    frozenBundle.stations.map(({ lat, lng }) => ({
      latitude: lat,
      longitude: lng,
    })),
  );
  send('onMapLoaded');
  await passTime(20_000);
  expect(googleViews()).toHaveLength(1);
});

it("puts a pressed marker's station in the card", async () => {
  await openGeoMap(URL);
  send('onMapReady');
  const marker = markers().find(({ props }) => props.title === 'Kahrizak');
  act(() => marker.props.onPress({ nativeEvent: {} }));
  expect(screen.getByLabelText(/^Kahrizak, Line 1/)).toBeVisible();
});

it('draws its own map when no tiles come in 10 seconds, and can try again', async () => {
  await openGeoMap(URL);
  send('onMapReady');
  await passTime(9900);
  expect(googleViews()).toHaveLength(1);
  await passTime(100);
  expect(screen.getByText(/^Google Maps is not loading/)).toBeVisible();
  expectDrawnMap();
  await press('Try again');
  expect(googleViews()).toHaveLength(1);
});

it('draws its own map while offline', async () => {
  const connectivity = fakeConnectivity(false);
  await openGeoMap(URL, { connectivity });
  expectDrawnMap();
  act(() => connectivity.set(true));
  expect(googleViews()).toHaveLength(1);
});

it("drops a pin where Google's map is held, and marks the station's entrances", async () => {
  await openGeoMap(URL, { shippedBundle: withStreets });
  send('onMapReady');
  const coordinate = { latitude: PIN.lat, longitude: PIN.lng };
  send('onLongPress', { coordinate });
  expect(screen.getByText('Pin near Test Street')).toBeVisible();
  const titled = (title) =>
    markers().filter(({ props }) => props.title === title);
  expect(titled('Pin on the map').map(({ props }) => props.coordinate)).toEqual(
    [coordinate],
  );
  expect(titled('Station entrance')).toHaveLength(2);
});
