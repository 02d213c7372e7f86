import { fireEvent, screen } from '@testing-library/react-native';

import { stationOf } from '@/features/network/domain/lookup';
import { press, typeInto } from '@/testing/actions';
import { fixedLocation } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import { find, openMap, sheetTitle, tapStation } from '../testing/map-actions';

test('a tap on a station closes the list of suggestions', async () => {
  await openMap();
  await typeInto('Station or place', 'taj');
  expect(screen.getAllByLabelText(/^Tajrish,/)).not.toEqual([]);
  await tapStation('saadi');
  expect(screen.queryByLabelText(/^Tajrish,/)).toBeNull();
});

test('Search settles a whole name that other names begin with', async () => {
  await openMap();
  await typeInto('Station or place', 'Imam Khomeini');
  fireEvent(screen.getByLabelText('Station or place'), 'submitEditing');
  await passTime(500);
  expect(sheetTitle()).toBe('Imam Khomeini');
});

test.each([
  ['Vanak', 'Shahid Haghani'],
  ['Darband', 'Tajrish'],
])('%s leads to %s, and says why', async (place, station) => {
  await openMap();
  await find(place, new RegExp(`^${place},`));
  expect(sheetTitle()).toBe(station);
  expect(
    screen.getByText(new RegExp(`^Nearest station to ${place}, .+m away`)),
  ).toBeTruthy();
});

test.each([
  [35.802, /^Your nearest station, \d+ m away/],
  [35.9, /^You are far from the metro/],
])('"near me" at latitude %d opens the nearest station', async (lat, words) => {
  await openMap({ location: fixedLocation({ lat, lng: 51.43 }) });
  await press('Nearest station to me');
  expect(sheetTitle()).toBe('Tajrish');
  expect(screen.getByText(words)).toBeTruthy();
});

test('a failed location is said, until a station is chosen', async () => {
  await openMap();
  await press('Nearest station to me');
  expect(screen.getByText(/^Location unavailable/)).toBeTruthy();
  await tapStation('saadi');
  expect(screen.queryByText(/^Location unavailable/)).toBeNull();
});

test('a search result opens the sheet, with its address', async () => {
  await openMap();
  await find('teatr', /^Teatr-e Shahr/);
  expect(sheetTitle()).toBe('Teatr-e Shahr');
  const { addressEn } = stationOf(frozenBundle, 'teatr-e-shahr');
  expect(screen.getByText(addressEn)).toBeTruthy();
  expect(screen.getByLabelText('Station or place').props.value).toBe('');
});

test('a search that finds nothing says so', async () => {
  await openMap();
  fireEvent.changeText(screen.getByLabelText('Station or place'), 'qqqqqq');
  expect(screen.getByText(/Check the spelling/)).toBeTruthy();
});
