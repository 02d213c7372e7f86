import { screen, within } from '@testing-library/react-native';

import { stationOf } from '@/features/network/domain/lookup';
import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import {
  avoiding,
  find,
  HIDDEN,
  openMap,
  sheetTitle,
  tap,
  tapStation,
} from '../testing/map-actions';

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
  await tapStation('saadi');
  expect(sheetTitle()).toBe(stationOf(frozenBundle, 'saadi').nameEn);
  await tap({ x: 30, y: 560 });
  expect(sheetTitle()).toBeUndefined();
});

test('an avoided station is crossed out', async () => {
  await openMap({ storage: avoiding('saadi') });
  expect(screen.getByTestId('map-crosses', HIDDEN)).toBeTruthy();
});

test('even with large text, the sheet keeps From and To out of what scrolls; it has no Avoid', async () => {
  await openMap();
  await tapStation('imam-khomeini');
  const body = within(screen.getByTestId('sheet-body'));
  for (const action of ['From here', 'To here']) {
    expect(screen.getByLabelText(action)).toBeTruthy();
    expect(body.queryByLabelText(action)).toBeNull();
  }
  expect(screen.queryByLabelText(/^Avoid/)).toBeNull();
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

test('"From here" and "To here" each fill one field and keep the other', async () => {
  const app = await openMap();
  await find('tajrish', /^Tajrish,/);
  await press('From here');
  expect(app.getPathname()).toBe('/plan');
  await press('Map', 'tab');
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

test('the ⓘ has the bundle’s credits, and leads to a first ride', async () => {
  const app = await openMap();
  await press('Riding guide and credits');
  expect(frozenBundle.credits).not.toEqual([]);
  for (const { labelEn } of frozenBundle.credits) {
    expect(screen.getByText(labelEn)).toBeTruthy();
  }
  await press('Riding the metro');
  expect(app.getPathname()).toBe('/riding');
});
