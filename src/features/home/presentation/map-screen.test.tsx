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
import { press } from '@/testing/actions';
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

test('a tap on a station opens its sheet, and a tap on paper closes it', async () => {
  await openMap();
  const diagram = diagramOf(frozenBundle);
  const area = { left: 0, top: 68, right: 390, bottom: 724 };
  const tap = async (at) => {
    act(() => fireGestureHandler(getByGestureTestId('map-tap'), [at]));
    await passTime(1000);
  };
  await tap(screenPointOf(openingView(diagram, area), diagram.stopOf('saadi')));
  expect(sheetTitle()).toBe(stationOf(frozenBundle, 'saadi').nameEn);
  await tap({ x: 30, y: 560 });
  expect(sheetTitle()).toBeUndefined();
});

test('a search result opens the sheet, with its lines and address', async () => {
  await openMap();
  await find('teatr', /^Teatr-e Shahr/);
  expect(sheetTitle()).toBe('Teatr-e Shahr');
  expect(screen.getByText('Line 3, Line 4')).toBeTruthy();
  const { addressEn } = stationOf(frozenBundle, 'teatr-e-shahr');
  expect(screen.getByText(addressEn)).toBeTruthy();
  expect(screen.getByLabelText('Find a station').props.value).toBe('');
});

test('a search that finds nothing says so', async () => {
  await openMap();
  fireEvent.changeText(screen.getByLabelText('Find a station'), 'qqqqqq');
  expect(screen.getByText(/^No station matches/)).toBeTruthy();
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
  fireEvent.press(screen.getByRole('switch', { checked: false }));
  expect(screen.getByRole('switch', { checked: true })).toBeTruthy();
  expect(screen.getByText('Minutes from Tajrish, leaving now')).toBeTruthy();
  expect(screen.getAllByTestId('map-minutes', HIDDEN)).not.toEqual([]);

  await find('mosalla', /^Mosalla,/);
  expect(screen.getByText(/^\d+ min from Tajrish$/)).toBeTruthy();
  await press('Hide travel times');
  expect(screen.queryAllByTestId('map-minutes', HIDDEN)).toEqual([]);
});

test('the credits are the bundle’s', async () => {
  await openMap();
  await press('Credits');
  expect(frozenBundle.credits).not.toEqual([]);
  for (const { labelEn } of frozenBundle.credits) {
    expect(screen.getByText(labelEn)).toBeTruthy();
  }
});
