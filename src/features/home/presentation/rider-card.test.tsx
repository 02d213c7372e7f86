import { screen, within } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { notice } from '@/features/closures/testing/notices';
import { storedFavourites } from '@/features/favourites/testing/stored-favourites';
import { stationOf } from '@/features/network/domain/lookup';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press } from '@/testing/actions';
import { clockAt, fixedLocation } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime } from '@/testing/render-app';

import { openMap } from '../testing/map-actions';

const WORK = ['karaj', 'meydan-e-valiasr', 'Work'];
const placeId = (name) =>
  frozenBundle.places.find(({ nameEn }) => nameEn === name).id;
const at = (time, day = '09') => ({
  clock: clockAt(`2027-01-${day}T${time}:00+03:30`),
});
const standingAt = (id) => ({
  location: fixedLocation(stationOf(frozenBundle, id)),
});
const closing = (stationId, fields) => ({
  feed: fakeFeed(
    release(frozenBundle, {
      notices: [
        notice('05:00', '14:00', {
          effect: 'closed',
          stationIds: [stationId],
          ...fields,
        }),
      ],
    }),
  ),
});

/** What each of the card's rows says. */
async function rowsWith(trips, device) {
  await openMap({
    storage: memoryStorage(storedFavourites([], trips)),
    ...device,
  });
  await passTime(3000);
  return within(screen.getByTestId('rider-card'))
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

it('on Sunday at 21:15 puts the last train home before tomorrow’s to work', async () => {
  expect(await rowsWith([WORK], at('21:15', '10'))).toEqual([
    'Work, way back, Meydan-e Valiasr to Karaj, Leave 21:15, now, arrive 22:45, Last train: leave by 21:22',
    'Work, Karaj to Meydan-e Valiasr, Leave tomorrow 05:29, arrive 06:35',
  ]);
  await press(/^Work, way back/);
  expect(screen).toHavePathnameWithParams(
    '/route?from=meydan-e-valiasr&to=karaj',
  );
});

it.each([
  ['20:21', /arrive \d\d:\d\d$/],
  ['20:22', /Last train: leave by 21:22$/],
  ['21:20', /Leave 21:22, in 2 min, arrive 22:45, Last train today$/],
  ['21:23', /Leave tomorrow .*arrive \d\d:\d\d$/],
])('at %s the way home reads %s', async (time, words) => {
  const rows = await rowsWith([WORK], at(time, '10'));
  expect(rows.find((row) => row.includes('way back'))).toMatch(words);
});

it.each([
  ['karaj', /^Work, Karaj to/],
  ['teatr-e-shahr', /^Work, way back/],
])('puts first the way that starts near a rider at %s', async (id, words) => {
  expect((await rowsWith([WORK], standingAt(id)))[0]).toMatch(words);
});

it('shows a trip that is saved both ways once, each way by its name', async () => {
  const rows = await rowsWith([WORK, ['meydan-e-valiasr', 'karaj', 'Home']]);
  expect(rows.map((row) => row.split(',')[0])).toEqual(['Work', 'Home']);
});

it('counts the trips that it has no room for, and keeps the one nearby', async () => {
  const others = frozenBundle.stations
    .slice(-12)
    .map(({ id }) => ['baharestan', id, 'Other']);
  const rows = await rowsWith([...others, WORK], standingAt('karaj'));
  expect(rows[0]).toMatch(/^Work/);
  expect(rows.at(-1)).toBe(`${13 - (rows.length - 1) / 2} more saved trips`);
  await press(/more saved trips$/);
  expect(screen).toHavePathname('/favourites');
});

it('counts down to setting off from a place, not to its train', async () => {
  const fromPlaceId = placeId('Vanak Square');
  const [row] = await rowsWith([
    ['shahid-haghani', 'baharestan', 'Work', { fromPlaceId }],
  ]);
  expect(row).toBe(
    'Work, Vanak Square to Baharestan, Leave 08:03, in 3 min, arrive 09:04',
  );
  await press(/^Work, Vanak/);
  expect(screen.getByText('Arrive 09:04')).toBeVisible();
});

it('names the station and the distance beyond 2 km, with no countdown from there', async () => {
  const fromPin = { lat: 35.83, lng: 51.43, street: null };
  expect(
    await rowsWith([['tajrish', 'baharestan', 'Hill', { fromPin }]]),
  ).toEqual([
    'Hill, Pin on the map to Baharestan, Leave 08:00, arrive 08:49, Starts at Tajrish, 2.8 km away',
    'Hill, way back, Baharestan to Pin on the map, Leave 08:00, now, arrive 08:49, Ends at Tajrish, with 2.8 km to go',
  ]);
});

it('answers with a walk where no train helps', async () => {
  const toPlaceId = placeId('Shohada-ye Tajrish Hospital');
  const [row] = await rowsWith([['tajrish', 'tajrish', 'Ward', { toPlaceId }]]);
  expect(row).toMatch(/Hospital, Walk 200 m, about \d min$/);
});

it('says why the next train to a closed station is hours away', async () => {
  const rows = await rowsWith(
    [['tajrish', 'baharestan', 'Work']],
    closing('baharestan'),
  );
  expect(rows[0]).toMatch(/arrive 14:0\d, Baharestan is closed until 14:00.$/);
  expect(rows[1]).toMatch(/Leave 14:0\d, .*Baharestan is closed until 14:00.$/);
});

it('gives that reason for tomorrow too, once today’s trains are over', async () => {
  const [row] = await rowsWith([['tajrish', 'baharestan', 'Work']], {
    ...at('23:30'),
    ...closing('baharestan', { validUntil: '2027-01-12T12:00:00+03:30' }),
  });
  expect(row).toMatch(
    /^Work, Tajrish to Baharestan, Baharestan is closed until .*12 January/,
  );
});

it('says why the last train is an early one', async () => {
  const cut = notice('09:00', '23:59', { effect: 'suspended', lineIds: ['2'] });
  const feed = fakeFeed(release(frozenBundle, { notices: [cut] }));
  const [row] = await rowsWith([['baharestan', 'tajrish', 'Home']], { feed });
  expect(row).toMatch(/Last train: leave by 08:5\d\sLine 2 is suspended/);
});
