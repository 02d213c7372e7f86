import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { stationOf } from '@/features/network/domain/lookup';
import { press } from '@/testing/actions';
import { fakeConnectivity } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

// A stand-in: it shows what the library is asked for, not that it would draw.
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: (props) => <View testID="map" {...props} />,
    Marker: ({ ref, ...props }) => <View testID="marker" {...props} />,
  };
});

const URL = '/geo-map?station=tajrish';
const buildWithKeys = (hasGoogleMapsKey) =>
  Object.assign(Constants.expoConfig, { extra: { hasGoogleMapsKey } });

describe("without this platform's key", () => {
  beforeEach(() => buildWithKeys({ ios: false, android: true }));

  it('lists the markers outwards from the station, and says why', async () => {
    await renderApp(URL);
    expect(screen.getByText(/has no Google Maps key/)).toBeVisible();
    const [first, second] = screen.getAllByLabelText(/, Line \d/);
    expect(first).toHaveAccessibleName(/^Tajrish, Line 1, Latitude 35\.8/);
    expect(second).toHaveAccessibleName('Gheytariyeh, Line 1, 1.3 km away');
  });

  it('follows the connection, and links to the schematic', async () => {
    const connectivity = fakeConnectivity();
    const { app } = await renderApp(URL, { connectivity });
    act(() => connectivity.set(false));
    expect(screen.queryByText('Gheytariyeh')).toBeNull();
    await press('Open the network map');
    expect(app.getPathname()).toBe('/');
  });
});

describe('with a key', () => {
  beforeEach(() => buildWithKeys({ ios: true, android: true }));

  it("asks for Google's map at the station, with every marker", async () => {
    await renderApp(URL);
    const { lat, lng } = stationOf(frozenBundle, 'tajrish');
    expect(screen.getByTestId('map').props).toMatchObject({
      provider: 'google',
      initialRegion: { latitude: lat, longitude: lng },
    });
    expect(screen.getAllByTestId('marker').length).toBe(
      frozenBundle.stations.length,
    );
  });

  it("leads from a marker to its station's page", async () => {
    const { app } = await renderApp(URL);
    const markers = screen.getAllByTestId('marker');
    fireEvent.press(markers.find(({ props }) => props.title === 'Kahrizak'));
    await press(/^Kahrizak, Line 1/);
    expect(app.getPathname()).toBe('/station/kahrizak');
  });

  it('says so while tiles are overdue, until they come', async () => {
    await renderApp(URL);
    await passTime(10_000);
    expect(screen.getByText(/^Google Maps is not loading/)).toBeVisible();
    fireEvent(screen.getByTestId('map'), 'mapLoaded');
    expect(screen.queryByText(/^Google Maps is not loading/)).toBeNull();
  });
});
