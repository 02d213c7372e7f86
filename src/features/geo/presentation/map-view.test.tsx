import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { UIManager } from 'react-native';

import { stationOf } from '@/features/network/domain/lookup';
import { press } from '@/testing/actions';
import { fakeConnectivity } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

// The library's own JavaScript runs. Only its native module and views are
// faked, and the tests send the events that its iOS source sends, in order.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const URL = '/geo-map?station=tajrish';
const HIDDEN = { includeHiddenElements: true };
const nativeViews = (name) =>
  screen.UNSAFE_root.findAll(({ type }) => type === name);
const googleViews = () => nativeViews('RNMapsGoogleMapView');
const markers = () => nativeViews('AIRGoogleMapMarker');
const send = (event) => act(() => googleViews()[0].props[event]({}));
const buildWithKeys = (hasGoogleMapsKey) =>
  Object.assign(Constants.expoConfig, { extra: { hasGoogleMapsKey } });

function expectDrawnMap() {
  fireEvent(screen.getByTestId('drawn-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  expect(googleViews()).toEqual([]);
  expect(screen.getByText('Gheytariyeh', HIDDEN)).toBeTruthy();
  expect(screen.getByText('1 km', HIDDEN)).toBeTruthy();
}

beforeEach(() => {
  UIManager.hasViewManagerConfig.mockReturnValue(true);
  buildWithKeys({ ios: true, android: true });
});

it("without this platform's key, draws its own map", async () => {
  buildWithKeys({ ios: false, android: true });
  await renderApp(URL);
  expectDrawnMap();
  expect(screen.queryByText(/Google/)).toBeNull();
});

it("opens Google's map on the station, with a marker for each", async () => {
  await renderApp(URL);
  const { lat: latitude, lng: longitude } = stationOf(frozenBundle, 'tajrish');
  expect(googleViews()[0].props.initialRegion).toMatchObject({
    latitude,
    longitude,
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
  await renderApp(URL);
  send('onMapReady');
  const marker = markers().find(({ props }) => props.title === 'Kahrizak');
  act(() => marker.props.onPress({ nativeEvent: {} }));
  expect(screen.getByLabelText(/^Kahrizak, Line 1/)).toBeVisible();
});

it('draws its own map when no tiles come in 10 seconds, and can try again', async () => {
  await renderApp(URL);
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
  await renderApp(URL, { connectivity });
  expectDrawnMap();
  act(() => connectivity.set(true));
  expect(googleViews()).toHaveLength(1);
});
