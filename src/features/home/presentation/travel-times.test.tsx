import { screen } from '@testing-library/react-native';

import { cancellation, notice } from '@/features/closures/testing/notices';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import {
  avoiding,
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

async function timesFrom(name, overrides) {
  await openMap(overrides);
  await passTime(3000);
  await find(name, new RegExp(`^${name},`));
  await press('Travel times');
}

const closing = (stationId, until) => ({
  feed: fakeFeed(
    release(frozenBundle, {
      notices: [
        notice('05:00', until, { effect: 'closed', stationIds: [stationId] }),
      ],
    }),
  ),
});

test('from a place they count its walk, and "To here" keeps it as the origin', async () => {
  await timesFrom('Vanak Square');
  expect(screen.getByText('Minutes from Vanak Square, now')).toBeTruthy();
  await find('Baharestan', /^Baharestan, Line/);
  const [, arrival] = /arriving (.+)$/.exec(
    screen.getByText(/from Vanak Square, arriving/).props.children,
  );
  await press('To here');
  expect(screen.getByText(/^Nearest to Vanak Square/)).toBeTruthy();
  await press('Plan');
  expect(screen.getByText(`Arrive ${arrival}`)).toBeTruthy();
});

test('at 22:20 from Imam Khomeini, no train reaches Mellat, though others run', async () => {
  await timesFrom('Imam Khomeini', {
    clock: clockAt('2027-01-09T22:20:00+03:30'),
  });
  await find('Mellat', /^Mellat, Line/);
  expect(
    screen.getByText('No train from Imam Khomeini reaches here today.'),
  ).toBeTruthy();
  expect(screen.queryByText(/No more trains today from/)).toBeNull();
});

test.each([
  [
    'closed',
    () => closing('chitgar', '23:50'),
    /^Chitgar is closed until 23:50/,
  ],
  [
    'avoided',
    () => ({ storage: avoiding('chitgar') }),
    /^Avoiding Chitgar today/,
  ],
  [
    'cancelled',
    () => ({
      shippedBundle: {
        ...frozenBundle,
        specialServices: [cancellation(['5'])],
      },
    }),
    /^Line 5 trains are cancelled/,
  ],
])('from a %s station they give that reason', async (_, device, reason) => {
  await timesFrom('Chitgar', device());
  expect(screen.getByText(reason)).toBeTruthy();
  expect(screen.queryByText(/No more trains/)).toBeNull();
});

test.each([
  ['23:50', 'No train from Tajrish reaches here today.'],
  ['14:00', /from Tajrish, arriving 14:0\d$/],
])(
  'to a station closed until %s they give that reason, once',
  async (until, words) => {
    await timesFrom('Tajrish', closing('baharestan', until));
    await find('Baharestan', /^Baharestan, Line/);
    expect(screen.getByText(words)).toBeTruthy();
    expect(
      screen.getByText(new RegExp(`Baharestan is closed until ${until}`)),
    ).toBeTruthy();
  },
);

test('beyond the only change, when that is avoided, they name it', async () => {
  await timesFrom('Tajrish', { storage: avoiding('golshahr') });
  await find('Hashtgerd', /Hashtgerd.*, Line/);
  expect(
    screen.getByText(/reaches here today.\sAvoiding Golshahr today/),
  ).toBeTruthy();
});
