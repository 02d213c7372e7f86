import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { screenPointOf } from '@/features/map/domain/camera';
import { diagramOf } from '@/features/map/domain/diagram';
import { openingView } from '@/features/map/domain/framing';
import { stationOf } from '@/features/network/domain/lookup';
import { press, typeInto } from '@/testing/actions';
import { clockAt, fixedLocation } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const HIDDEN = { includeHiddenElements: true };
const sheetTitle = () => screen.queryByRole('heading')?.props.children;

async function openMap(overrides) {
  const { app } = await renderApp('/', overrides);
  fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  await passTime(0);
  return app;
}

async function find(query, suggestion) {
  fireEvent.changeText(screen.getByLabelText('Find a station'), query);
  await press(suggestion);
  await passTime(500);
}

test('the map opens with its ends named and the date of its data', async () => {
  await openMap();
  expect(screen.getByText('Tajrish', HIDDEN)).toBeTruthy();
  expect(screen.getByText(/^Data updated \d+ \w+ \d{4}$/)).toBeTruthy();
});

test('in Persian the names are Persian', async () => {
  await openMap({ deviceLanguage: 'fa' });
  expect(screen.getByText('تجریش', HIDDEN)).toBeTruthy();
  expect(screen.queryByText(/[a-z]{3}/i, HIDDEN)).toBeNull();
});

const tap = async (at) => {
  act(() => fireGestureHandler(getByGestureTestId('map-tap'), [at]));
  await passTime(1000);
};

function tapStation(id) {
  const diagram = diagramOf(frozenBundle);
  const area = { left: 0, top: 68, right: 390, bottom: 724 };
  return tap(screenPointOf(openingView(diagram, area), diagram.stopOf(id)));
}

test('a tap on a station opens its sheet, and a tap on paper closes it', async () => {
  await openMap();
  await tapStation('saadi');
  expect(sheetTitle()).toBe(stationOf(frozenBundle, 'saadi').nameEn);
  await tap({ x: 30, y: 560 });
  expect(sheetTitle()).toBeUndefined();
});

test('a tap on a station closes the list of suggestions', async () => {
  await openMap();
  await typeInto('Find a station', 'taj');
  expect(screen.getAllByLabelText(/^Tajrish,/)).not.toEqual([]);
  await tapStation('saadi');
  expect(screen.queryByLabelText(/^Tajrish,/)).toBeNull();
});

test('Search settles a whole name that other names begin with', async () => {
  await openMap();
  await typeInto('Find a station', 'Imam Khomeini');
  fireEvent(screen.getByLabelText('Find a station'), 'submitEditing');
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

test('an avoided station is crossed out, until that is undone', async () => {
  await openMap();
  await tapStation('saadi');
  await press('Avoid this station today');
  expect(screen.getByTestId('map-crosses', HIDDEN)).toBeTruthy();
  await press(/^Stop avoiding/);
  expect(screen.queryByTestId('map-crosses', HIDDEN)).toBeNull();
});

test("the sheet's body takes a touch before the modal can, so that it scrolls", async () => {
  await openMap();
  await tapStation('saadi');
  const takers = [];
  for (let view = screen.getByTestId('sheet-body'); view; view = view.parent) {
    if (typeof view.type !== 'string') continue;
    if (view.type === 'RCTScrollView') break;
    if (view.props.onStartShouldSetResponder?.()) takers.push(view);
  }
  // A taker with a grant handler could tell Android to block the scroll view.
  expect(takers.map(({ props }) => props.onResponderGrant)).toEqual([
    undefined,
  ]);
});

test('a search result opens the sheet, with its address', async () => {
  await openMap();
  await find('teatr', /^Teatr-e Shahr/);
  expect(sheetTitle()).toBe('Teatr-e Shahr');
  const { addressEn } = stationOf(frozenBundle, 'teatr-e-shahr');
  expect(screen.getByText(addressEn)).toBeTruthy();
  expect(screen.getByLabelText('Find a station').props.value).toBe('');
});

test('a search that finds nothing says so', async () => {
  await openMap();
  fireEvent.changeText(screen.getByLabelText('Find a station'), 'qqqqqq');
  expect(screen.getByText(/Check the spelling/)).toBeTruthy();
});

test('"From here" and "To here" each fill one field and keep the other', async () => {
  const app = await openMap();
  await find('tajrish', /^Tajrish,/);
  await press('From here');
  expect(app.getPathname()).toBe('/plan');
  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  expect(sheetTitle()).toBeUndefined();
  await find('karaj', /^Karaj, Line/);
  await press('To here');
  await passTime(0);
  expect(screen.getByLabelText('From').props.value).toBe('Tajrish');
  expect(screen.getByLabelText('To').props.value).toBe('Karaj');
});

test('"Details" opens the station', async () => {
  const app = await openMap();
  await find('tajrish', /^Tajrish,/);
  await press('Details');
  await passTime(0);
  expect(app.getPathname()).toBe('/station/tajrish');
});

test('the back button closes the sheet', async () => {
  await openMap();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await find('tajrish', /^Tajrish,/);
  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  await passTime(1000);
  expect(sheetTitle()).toBeUndefined();
});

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

test('the credits are the bundle’s', async () => {
  await openMap();
  await press('Credits');
  expect(frozenBundle.credits).not.toEqual([]);
  for (const { labelEn } of frozenBundle.credits) {
    expect(screen.getByText(labelEn)).toBeTruthy();
  }
});
