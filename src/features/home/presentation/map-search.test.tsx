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
    screen.getByText(new RegExp(`^Nearest to ${place}, .+m$`)),
  ).toBeTruthy();
});

test.each([
  [35.802, '430 m away, about 10 min walk'],
  [35.83, '2.8 km from you'],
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

test('a rough fix is called approximate, and gives no distance or walk', async () => {
  await openMap({
    location: fixedLocation({ lat: 35.693, lng: 51.412, accuracyMetres: 3000 }),
  });
  await press('Nearest station to me');
  await passTime(10_000);
  expect(sheetTitle()).toBe('Hasanabad');
  expect(screen.getByText('Approximate, to within 3 km')).toBeTruthy();
  expect(screen.queryByText(/away|walk/)).toBeNull();
});

test('"From here" keeps where the rider stands, and "To here" takes the station', async () => {
  await openMap({ location: fixedLocation({ lat: 35.693, lng: 51.412 }) });
  for (const action of ['From here', 'To here']) {
    await press('Map', 'tab');
    await press('Nearest station to me');
    await passTime(500);
    await press(action);
  }
  expect(screen.getAllByText('750 m away, about 15 min walk')).toHaveLength(1);
  await press('Plan');
  expect(screen).toHaveSearchParams({
    from: 'hasan-abad',
    here: 'from',
    to: 'hasan-abad',
  });
});

test('four taps lead from Home to a trip from where the rider stands to a place', async () => {
  await openMap({ location: fixedLocation({ lat: 35.693, lng: 51.412 }) });
  await find('Vanak Square', /^Vanak Square,/);
  await press('To here');
  await press('Plan');
  const { id } = frozenBundle.places.find(
    ({ nameEn }) => nameEn === 'Vanak Square',
  );
  expect(screen).toHaveSearchParams({
    from: 'hasan-abad',
    here: 'from',
    to: 'shahid-haghani',
    toPlace: id,
  });
});

test('pasted coordinates stay a pin', async () => {
  await openMap();
  await find('35.693, 51.412', /750 m from Hasanabad/);
  await press('From here');
  expect(screen.getByText('Pin on the map, 750 m away')).toBeTruthy();
});
