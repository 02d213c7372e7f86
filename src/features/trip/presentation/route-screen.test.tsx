import { screen, within } from 'expo-router/testing-library';
import { errAsync } from 'neverthrow';

import { press } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const open = (query, now = '2027-01-09T08:00', services = {}) =>
  renderApp(`/route?${query}`, {
    clock: clockAt(`${now}:00+03:30`),
    ...services,
  });
const sees = (text) => expect(screen.getByText(text)).toBeVisible();
const ladder = () => within(screen.getByTestId('ladder'));

const TO_BAHARESTAN = 'from=tajrish&to=baharestan';
const TO_KARAJ = 'from=tajrish&to=karaj';

it('shows each walk and wait, and opens a leg to its stops', async () => {
  await open(TO_BAHARESTAN);
  sees('Arrive 08:49');
  sees('Walk 4 min, wait 4 min');
  expect(ladder().queryByText('Mellat')).toBeNull();
  await press('2 stops · 5 min');
  expect(ladder().getByText('Mellat')).toBeVisible();
  expect(ladder().getByText('08:47')).toBeVisible();
});

it('moves on to the next train when the minute turns', async () => {
  await open(TO_BAHARESTAN);
  sees('Leave now, at 08:00');
  await passTime(60_000);
  sees('Leave 08:05, in 4 min');
});

it('has no countdown on another type of day', async () => {
  await open(`${TO_BAHARESTAN}&day=THU`);
  sees(/^Leave \d\d:\d\d$/);
});

it('steps to later and earlier trains, and back to now', async () => {
  await open(TO_BAHARESTAN);
  await press('Later');
  sees('Leave 08:05, in 5 min');
  await press('Earlier');
  await press('Earlier');
  sees('Leave 07:55, already gone today');
  await press(/Back to now/);
  sees('Now, 08:00');
});

it('says when to leave to arrive by a time', async () => {
  await open(`${TO_BAHARESTAN}&by=08:49`, '2027-01-09T07:30');
  sees('Leave 08:00, in 30 min');
  sees('Arrive 08:49');
});

it('offers the first journey when nothing arrives in time', async () => {
  await open(`${TO_BAHARESTAN}&by=05:00`);
  sees('No train arrives by 05:00');
  await press(/^First journey of the day/, 'radio');
  sees('Arrive 06:20');
});

it('offers a sooner way beside the usual route', async () => {
  await open(`${TO_BAHARESTAN}&day=FRI_HOL&at=00:30`);
  sees('Arrive 06:54');
  await press(/^Arrive 4 min sooner/, 'radio');
  sees('Arrive 06:50');
  await press('Route guide');
  await passTime(1000);
  sees(/change at Darvazeh Dowlat to line 4/);
});

it('counts down to the last train within its last hour only', async () => {
  await open(TO_KARAJ, '2027-01-09T19:47');
  sees('Last train that gets you there: 20:48');
  expect(screen.queryByText(/^It leaves/)).toBeNull();
  await passTime(60_000);
  sees('It leaves Tajrish in 1 h.');
});

it("names the missed connection, and tomorrow's first by its day type", async () => {
  await open(TO_KARAJ, '2027-01-07T21:30');
  sees('No more trains today');
  sees(/reach Sadeghiyeh, line 5 has no train left to Karaj/);
  expect(ladder().queryByText(/\d\d:\d\d/)).toBeNull();
  await press(/^First journey tomorrow, 06:00 .* Friday and holidays/, 'radio');
  sees(/^Tomorrow: arrive/);
});

it('says when leaving later arrives at the same time', async () => {
  await open('from=tajrish&to=imam-khomeini-airport', '2027-01-09T08:45');
  sees('Leave at 10:15 instead');
  await press('Show that train');
  sees('Leave 10:15, in 1 h 30 min');
  sees('Arrive 12:00');
});

it('offers other trains when the usual route has none left', async () => {
  await open('from=tajrish&to=shahid-navab-e-safavi', '2027-01-09T22:00');
  expect(screen.getByLabelText(/^Other trains still get there/)).toBeChecked();
  sees('Arrive 23:01');
  expect(screen.queryByText('No more trains today')).toBeNull();
});

it('marks the times as rough on a line with no timetable', async () => {
  const lineId = '4-mehrabad';
  const stops = ['bimeh', 'mehrabad-1-2', 'mehrabad-4-6'];
  const edges = [stops, [...stops].reverse()].flatMap((ids) =>
    ids.slice(1).map((toStationId, at) => ({
      fromStationId: ids[at],
      toStationId,
      lineId,
      rideMinutes: 2,
    })),
  );
  const timetable = frozenBundle.timetable.filter(
    (trains) => trains.lineId !== lineId,
  );
  await open('from=bimeh&to=mehrabad-4-6', undefined, {
    shippedBundle: { ...frozenBundle, timetable, edges },
  });
  sees('Arrive about 08:07');
  sees(/has no timetable, so its times are rough/);
});

it('shares the guide as text', async () => {
  const { services } = await open(TO_BAHARESTAN);
  await press('Share route');
  expect(services.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Tajrish to Baharestan (Saturday to Wednesday)',
    'Arrive 08:49',
    'About 48 min · 1 transfer · 17 stops',
    '',
    '1. Tajrish, 08:00',
    'Board line 1 towards Kahrizak, ride 15 stops, change at Imam Khomeini to line 2 towards Farhangsara. This train ends at Shahr-e Rey.',
    '',
    '2. Imam Khomeini, 08:44',
    'Board line 2 towards Farhangsara, ride 2 stops, get off at Baharestan.',
  ]);
});

it('says so when sharing fails', async () => {
  await open(TO_BAHARESTAN, undefined, { shareText: () => errAsync('failed') });
  await press('Share route');
  sees('Could not share the route');
});

it.each([
  ['from=tajrish&to=atlantis', /not in the network/],
  ['from=constructor', /not in the network/],
  ['from=tajrish&to=tajrish', 'Start and destination are the same'],
  [`${TO_BAHARESTAN}&at=soon`, /time that cannot be read/],
])('explains the link %s and leads to the planner', async (query, message) => {
  const { app } = await open(query);
  sees(message);
  await press('Open the planner');
  expect(app.getPathname()).toBe('/plan');
});
