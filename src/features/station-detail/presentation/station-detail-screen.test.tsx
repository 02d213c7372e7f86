import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { stringsIn } from '@/core/i18n/strings';
import { shippedBundle } from '@/features/network/data/shipped-bundle';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { press } from '@/testing/actions';
import { renderApp } from '@/testing/render-app';

it('gives the Persian address too, to show to a driver', async () => {
  await renderApp('/station/imam-khomeini');
  expect(screen.getByText('Imam Khomeini Square')).toBeVisible();
  expect(screen.getByText('میدان امام خمینی')).toBeVisible();
  expect(screen.getByText('Free Wi-Fi')).toBeVisible();
});

it('gives the next trains before the address and the buttons', async () => {
  await renderApp('/station/tajrish');
  const inOrder = screen.getAllByLabelText(
    /Towards Kahrizak|^Show on the map|^To here/,
  );
  expect(inOrder.map(({ props }) => props.accessibilityLabel)).toEqual([
    expect.stringContaining('Towards Kahrizak'),
    'Show on the map',
    'To here',
  ]);
});

it("opens the station in the phone's maps app", async () => {
  await renderApp('/station/tajrish');
  await press('Open in maps app');
  expect(Linking.openURL.mock.lastCall[0]).toContain('35.804649,51.433488');
});

it('names nearby places in both scripts, and leads to each', async () => {
  const { app } = await renderApp('/station/panzdah-e-khordad');
  await press('Nearby places', 'tab');
  expect(screen.getByRole('heading', { name: 'Historical' })).toBeVisible();
  expect(screen.getByText('کاخ گلستان')).toBeVisible();
  await press(/^Golestan Palace, \d+ m$/);
  expect(app.getPathname()).toBe('/places');
  expect(screen.getByDisplayValue('Golestan Palace')).toBeVisible();
});

const scrollDown = (y) =>
  fireEvent.scroll(screen.getByLabelText('Taxi'), {
    nativeEvent: { contentOffset: { y } },
  });

it('routes to the nearby place itself, not to its namesake', async () => {
  await renderApp('/station/hasan-abad?tab=nearby');
  scrollDown(2000);
  await press(/^Alvand Hospital, /);
  expect(screen.getByText('1 place')).toBeVisible();
  await press('Route to here');
  expect(screen.getByLabelText('To')).toHaveDisplayValue(/Hasan/);
});

it('draws nearby places only as far as the rider has scrolled', async () => {
  const rows = () => screen.getAllByLabelText(/, [\d.]+\sk?m$/).length;
  const places = Array.from({ length: 80 }, (_, at) => ({
    ...{ id: `p${at}`, name: `${at}`, category: 'medical', lat: 0, lng: 0 },
    ...{ nearestStationId: 'tajrish', distanceM: at },
  }));
  await renderApp('/station/tajrish?tab=nearby', {
    shippedBundle: { ...firstRelease, places },
  });
  expect(rows()).toBeLessThan(35);
  scrollDown(3000);
  expect(rows()).toBe(80);
});

it('lists nearby places that have no English names', async () => {
  await renderApp('/station/tajrish', { shippedBundle: firstRelease });
  await press('Nearby places', 'tab');
  expect(screen.getByText('امامزاده صالح')).toBeVisible();
});

it('says that nothing is listed, never that nothing exists', async () => {
  await renderApp('/station/fakhrizadeh');
  expect(screen.getByText(/^No facilities have been reported/)).toBeVisible();
  await press('Nearby places', 'tab');
  expect(screen.getByText(/^No places are listed/)).toBeVisible();
  await press('Taxi', 'tab');
  expect(screen.getByText(/^No taxi lines are listed/)).toBeVisible();
  await press('Bus', 'tab');
  expect(screen.getByText(/^No bus lines are listed/)).toBeVisible();
});

it('dates each taxi line', async () => {
  await renderApp('/station/chitgar');
  await press('Taxi', 'tab');
  expect(screen.getByText('میدان ونک')).toBeVisible();
  expect(screen.getAllByText('Reported 27 August 2025').length).toBe(2);
});

it('gives taxi lines in English, with the Persian that drivers call', async () => {
  const taxi = shippedBundle.taxiRoutes[0];
  await renderApp(`/station/${taxi.stationId}?tab=taxi`, { shippedBundle });
  for (const text of [taxi.destinationEn, taxi.destination, taxi.pickupNoteEn])
    expect(screen.getAllByText(text)[0]).toBeVisible();
  expect(screen.queryByText(taxi.pickupNote)).toBeNull();
});

it('avoids the station, and undoes that', async () => {
  await renderApp('/station/tajrish');
  await press(/^Avoid/);
  await press(stringsIn('en', 'closures')('stopAvoiding'));
  expect(screen.getByLabelText(/^Avoid/)).toBeVisible();
});

it("gives a bus's number and both ends", async () => {
  await renderApp('/station/tajrish', { deviceLanguage: 'fa' });
  await press('اتوبوس', 'tab');
  expect(screen.getByText('اتوبوس خط ۲۱۸')).toBeVisible();
  expect(screen.getByText('میدان جماران – میدان درکه')).toBeVisible();
});

it.each([
  ['From here', '/plan'],
  ['To here', '/plan'],
  ['Show on the map', '/geo-map?station=tajrish'],
  [/Towards Kahrizak/, '/timetable/tajrish?line=1&towards=kahrizak'],
])('leads from %s to %s', async (name, url) => {
  const { app } = await renderApp('/station/tajrish');
  await press(name);
  expect(app.getPathnameWithParams()).toBe(url);
});

it.each(['/station/gone', '/timetable/__proto__', '/geo-map?station=gone'])(
  'offers the station list at %s',
  async (url) => {
    const { app } = await renderApp(url);
    expect(screen.getByText(/not in the current data/)).toBeVisible();
    await press('Open the station list');
    expect(app.getPathname()).toBe('/stations');
  },
);
