import { act, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { press } from '@/testing/actions';
import { passTime } from '@/testing/render-app';

import {
  AREA,
  openGeoMap,
  PIN,
  SOUTH_ENTRANCE,
  withStreets,
} from '../testing/open-geo-map';

const HIDDEN = { includeHiddenElements: true };
const open = (query, overrides) =>
  openGeoMap(`/geo-map?${query}`, { shippedBundle: withStreets, ...overrides });

/** Where Tajrish opens, and 330 m south of it. */
const STATION = { x: 195, y: AREA.y + AREA.height / 2 - 14 };
const SOUTH = { x: 195, y: STATION.y + 102 };

async function touch(gesture, at) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    ...at,
  }));
  act(() => fireGestureHandler(getByGestureTestId(gesture), events));
  await passTime(1000);
}

it('draws the streets with their names, the entrances and the credit', async () => {
  await open('station=tajrish');
  expect(screen.getByTestId('map-primary', HIDDEN)).toBeTruthy();
  expect(screen.getAllByTestId('map-street', HIDDEN)[0]).toHaveTextContent(
    'Test',
  );
  expect(screen.getByTestId('map-entrances', HIDDEN)).toBeTruthy();
  expect(screen.getByText(/^© Mappers, 6.August.2021/)).toBeVisible();
});

it('a long press drops a pin that is named after its street, and a tap takes it away', async () => {
  await open('station=tajrish');
  await touch('map-long-press', SOUTH);
  expect(screen.getByText('Pin near Test Street')).toBeVisible();
  expect(screen.getByText(/^330.m from Tajrish station/)).toBeVisible();
  await touch('map-tap', { x: 60, y: 200 });
  expect(screen.queryByTestId('map-pin', HIDDEN)).toBeNull();
  expect(screen.getByLabelText(/^Tajrish, Line 1/)).toBeVisible();
});

it.each([
  ['a point', SOUTH, true],
  ['a station', STATION, false],
])('choosing, a tap on %s fills the planner’s field', async (_, at, isPin) => {
  const { app } = await open('choose=from&station=tajrish');
  expect(screen.getByRole('button', { name: 'From here' })).toBeDisabled();
  await touch('map-tap', at);
  await press('From here');
  expect(app.getPathname()).toBe('/plan');
  expect(screen.getByLabelText('From')).toHaveDisplayValue('Tajrish');
  expect(screen.queryAllByText(/Pin near Test Street/).length > 0).toBe(isPin);
});

it('marks a street, and says when an update has taken it away', async () => {
  await open(`street=${encodeURIComponent('خیابان آزمون')}`);
  expect(screen.getByText('Test Street')).toBeVisible();
  expect(screen.getByTestId('map-highlight', HIDDEN)).toBeTruthy();
  screen.unmount();
  await open('street=gone');
  expect(screen.getByText(/does not have what this link names/)).toBeVisible();
});

it('a walk to a station leads the maps app to the nearest entrance', async () => {
  await open(`station=tajrish&from=tajrish&fromPin=${PIN.lat},${PIN.lng}`);
  expect(
    screen.getByText('Pin near Test Street to Tajrish station'),
  ).toBeVisible();
  expect(screen.getAllByTestId('map-pin', HIDDEN)).toHaveLength(1);
  await press('Open in maps app');
  expect(Linking.openURL.mock.lastCall[0]).toContain(
    `${SOUTH_ENTRANCE.lat},${SOUTH_ENTRANCE.lng}`,
  );
});
