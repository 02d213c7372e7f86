import { screen } from '@testing-library/react-native';

import { press } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';

import {
  find,
  HIDDEN,
  openMap,
  sheetTitle,
  tapStation,
} from '../testing/map-actions';

test('travel times stay on the map, and each sheet tells its own', async () => {
  await openMap();
  await find('tajrish', /^Tajrish,/);
  await press('Travel times');
  expect(sheetTitle()).toBeUndefined();
  expect(screen.getByText('Minutes from Tajrish, now')).toBeTruthy();
  expect(screen.getAllByTestId('map-minutes', HIDDEN)).not.toEqual([]);

  await find('mosalla', /^Mosalla,/);
  expect(
    screen.getByText(/^\d+ min from Tajrish, arriving 08:\d\d$/),
  ).toBeTruthy();
  await press('Close');
  await press('Hide travel times');
  expect(screen.queryAllByTestId('map-minutes', HIDDEN)).toEqual([]);
});

test('with no train left, travel times say so and show none', async () => {
  await openMap({ clock: clockAt('2027-01-09T23:55:00+03:30') });
  await tapStation('tajrish');
  await press('Travel times');
  expect(screen.getByText('No more trains today from Tajrish')).toBeTruthy();
  expect(screen.queryByText(/^Minutes from/)).toBeNull();
});

test("on another zone's clock, travel times offer the city's", async () => {
  await openMap({ clock: clockAt('2027-01-09T08:00:00+01:00') });
  await tapStation('tajrish');
  await press('Travel times');
  expect(screen.getByText('It is 10:30 in Tehran.')).toBeTruthy();
});
