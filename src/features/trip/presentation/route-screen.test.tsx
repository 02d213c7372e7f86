import { screen, within } from 'expo-router/testing-library';
import { errAsync } from 'neverthrow';

import { colours } from '@/core/theme';
import { notice } from '@/features/closures/testing/notices';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press, restartApp } from '@/testing/actions';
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
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  await press('08:05 to 08:54', 'radio');
  sees('Leave 08:05, in 5 min');
  await press('Earlier');
  await press('Earlier');
  sees('The 07:55 has gone');
  await press('Back to now');
  sees('Leave now, at 08:00');
  await press('Way back');
  sees('Baharestan to Tajrish');
});

it('says when to leave to arrive by a time, in green only while that can be done', async () => {
  await open(`${TO_BAHARESTAN}&by=08:49`, '2027-01-09T06:59');
  sees('Arrive 08:49');
  expect(screen.getByText('Leave 08:00, in 1 h 1 min')).toHaveStyle({
    color: colours.ink,
  });
  await passTime(60_000);
  expect(screen.getByText('Leave 08:00, in 1 h')).toHaveStyle({
    color: colours.success,
  });
  screen.unmount();
  await open(`${TO_BAHARESTAN}&date=2027-01-09&by=08:49`, '2027-01-09T08:01');
  expect(screen.getByText('The 08:00 has gone')).toHaveStyle({
    color: colours.danger,
  });
  sees('It is too late to arrive by 08:49.');
  sees('Next: leave 08:05, arrive 08:54');
});

it('takes a time that has passed for tomorrow, and names the date', async () => {
  await open(`${TO_BAHARESTAN}&at=08:00`, '2027-01-08T19:00');
  sees('Arrive 08:49');
  sees('Leave 08:00');
  sees('Saturday 9 January');
  sees('Timetable: Saturday to Wednesday, as of 22 September 2025');
});

it('names a holiday, and warns past the end of the holiday list', async () => {
  await open(`${TO_BAHARESTAN}&date=2027-02-11&at=10:00`);
  sees(/^Thursday 11 February · Holiday: /);
  sees(/^Timetable: Friday and holidays/);
  screen.unmount();
  await open(`${TO_BAHARESTAN}&date=2028-04-01&at=10:00`);
  sees(/^The holiday list ends on 19 March 2028/);
});

it('gives the trains’ own duration where it is not the usual one', async () => {
  await open('from=karaj&to=meydan-e-valiasr', '2027-01-09T06:40');
  sees('Leave 06:49, in 9 min');
  sees('Arrive 07:56');
  sees(/^1 h 7 min \(usually 1 h 23 min\)/);
});

it('keeps a place in the title and the ladder, with the way still to go', async () => {
  await open('from=tajrish&to=meydan-e-ketab&toPlace=p391');
  sees('Tajrish to Pounak Square');
  sees('At Meydan-e Ketab, with 2.7 km still to go');
  expect(ladder().getByText('میدان پونک')).toBeVisible();
});

it('shows no countdown on London time, and remembers a choice of Tehran’s', async () => {
  const url =
    '/route?from=tajrish&to=imam-khomeini-airport&date=2027-01-09&by=12:30';
  const { services } = await renderApp(url, {
    clock: clockAt('2027-01-09T08:52:00+00:00'),
  });
  sees('Leave 10:15');
  sees('It is 12:22 in Tehran.');
  await press('Use Tehran time');
  await restartApp(url, services);
  sees('The 10:15 has gone');
  sees('It is too late to arrive by 12:30.');
});

it('offers the first journey when nothing arrives in time', async () => {
  await open(`${TO_BAHARESTAN}&by=05:00`, '2027-01-09T04:00');
  sees('No train arrives by 05:00');
  await press(/^Next: leave 05:30/);
  sees('Arrive 06:20');
});

it('offers a sooner way beside the usual route', async () => {
  await open(`${TO_BAHARESTAN}&day=FRI_HOL&at=00:30`);
  sees('Arrive 06:54');
  await press(/^Arrive 4 min sooner/);
  sees('Arrive 06:50');
  sees('Usual route');
  await press('Route guide');
  await passTime(1000);
  sees(/change at Darvazeh Dowlat to line 4/);
});

it('counts down to the last train within its last hour only', async () => {
  await open(TO_KARAJ, '2027-01-09T19:47');
  sees('The day’s last departure for this trip: 20:48');
  expect(screen.queryByText(/^Last train/)).toBeNull();
  await passTime(60_000);
  sees('Last train that gets you there: 20:48, in 1 h');
});

it('warns of one minute to spare for the last connection', async () => {
  await open('from=milad-tower&to=fakhrizadeh', '2027-01-14T15:44');
  sees('One minute to spare at Sadeghiyeh, for the last connection.');
  expect(
    ladder().getAllByText(/no later train gets there today/)[0],
  ).toBeVisible();
});

it("names the missed connection, and tomorrow's first by its day type", async () => {
  await open(TO_KARAJ, '2027-01-07T21:30');
  sees('No more trains today');
  sees(/reach Sadeghiyeh, line 5 has no train left to Karaj/);
  expect(ladder().queryByText(/\d\d:\d\d/)).toBeNull();
  await press(/^Tomorrow: 06:/);
  sees('Friday 8 January');
  sees(/^Timetable: Friday and holidays/);
});

it('says when leaving later arrives at the same time', async () => {
  await open('from=tajrish&to=imam-khomeini-airport', '2027-01-09T08:45');
  await press('Leave at 10:15 instead');
  sees('Leave 10:15, in 1 h 30 min');
  sees('Arrive 12:00');
});

it('shows other trains when the usual route has none left', async () => {
  await open('from=tajrish&to=shahid-navab-e-safavi', '2027-01-09T22:00');
  sees('Arrive 23:01');
  expect(screen.queryByText('No more trains today')).toBeNull();
});

it('avoids a change from the ladder, and undoes that in a tap', async () => {
  await open(TO_BAHARESTAN);
  await press(/^Change at Imam Khomeini/);
  await press('Avoid this station today');
  sees('Changed to avoid Imam Khomeini today.');
  sees('Change at Darvazeh Dowlat');
  await press(/^Stop avoiding/);
  sees('Change at Imam Khomeini');
});

it('names the special service that has taken a line’s trains away', async () => {
  const specialServices = [
    {
      id: 'rally',
      labelFa: 'مراسم',
      labelEn: 'Ceremony',
      fromDate: '2027-01-09',
      untilDate: '2027-01-09',
      effect: 'replaces',
      lineIds: ['1-parand'],
      timetable: [],
    },
  ];
  await open('from=tajrish&to=parand', undefined, {
    shippedBundle: { ...frozenBundle, specialServices },
  });
  sees('No more trains today');
  sees(/^Special service: Ceremony\. By the time you reach Shahed/);
  sees(/^Timetable: Saturday to Wednesday, Ceremony, as of/);
});

describe('with notices', () => {
  const withNotice = async (query, now, published) => {
    const feed = fakeFeed(release(frozenBundle, { notices: [published] }));
    const opened = await open(query, now, { feed });
    await passTime(2000);
    return opened;
  };

  it('says that tomorrow’s destination is closed, in the shared text too', async () => {
    const closed = notice('00:00', '23:59', {
      effect: 'closed',
      stationIds: ['baharestan'],
    });
    const { services } = await withNotice(
      `${TO_BAHARESTAN}&date=2027-01-09&at=08:00`,
      '2027-01-08T12:00',
      closed,
    );
    sees(/^Baharestan has no trains until 9 January/);
    await press('Share route');
    const [[text]] = services.shareText.mock.calls;
    expect(text).toContain('Engineering works');
    expect(text).not.toContain('get off at');
    await press(/^Use Mellat/);
    sees('Tajrish to Mellat');
  });

  it('shows a notice by the times of the trip, and on its line’s branch', async () => {
    const onLine5 = notice('05:00', '14:00', { lineIds: ['5'] });
    await withNotice(
      'from=golshahr&to=hashtgerd&at=13:00',
      '2027-01-09T12:00',
      { ...onLine5, validUntil: '2027-01-09T23:00:00+03:30' },
    );
    sees('Engineering works');
    screen.unmount();
    await withNotice(
      'from=sadeghiyeh&to=karaj&at=18:00',
      '2027-01-09T12:00',
      onLine5,
    );
    expect(screen.queryByText('Engineering works')).toBeNull();
  });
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

it('shares the guide as text, with a link to the same journey', async () => {
  const { services } = await open(TO_BAHARESTAN);
  await press('Share route');
  expect(services.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Tajrish to Baharestan',
    'Saturday 9 January',
    'Arrive 08:49',
    'About 48 min · 1 transfer · 17 stops',
    '',
    '1. Tajrish, 08:00',
    'Board line 1 towards Kahrizak, ride 15 stops, change at Imam Khomeini to line 2 towards Farhangsara. This train ends at Shahr-e Rey.',
    '',
    '2. Imam Khomeini, 08:44',
    'Board line 2 towards Farhangsara, ride 2 stops, get off at Baharestan.',
    '',
    'https://metro.example/route?from=tajrish&to=baharestan&date=2027-01-09&at=08:00&route=usual',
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
