import { screen, within } from 'expo-router/testing-library';
import { errAsync } from 'neverthrow';

import { palettes } from '@/core/theme';
import { cancellation, notice } from '@/features/closures/testing/notices';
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
  await press(/2 stops · 5 min/);
  expect(ladder().getByText('Mellat')).toBeVisible();
  expect(ladder().getByText('08:47')).toBeVisible();
});

it('moves on to the next train when the minute turns', async () => {
  await open(TO_BAHARESTAN);
  sees('Leave now');
  await passTime(60_000);
  sees('Leave in 4 min');
});

it('has no countdown on another type of day', async () => {
  await open(`${TO_BAHARESTAN}&day=THU`);
  sees(/^Leave \d\d:\d\d$/);
});

it('steps to later and earlier trains, and back to now', async () => {
  await open(TO_BAHARESTAN);
  expect(screen.getAllByRole('radio')).toHaveLength(4);
  await press('08:05 to 08:54', 'radio');
  sees('Leave in 5 min');
  await press('Earlier');
  await press('Earlier');
  sees('The 07:55 has gone');
  await press('Back to now');
  sees('Leave now');
  await press('Way back');
  sees('Baharestan to Tajrish');
});

it('says when to leave to arrive by a time, in green only while that can be done', async () => {
  await open(`${TO_BAHARESTAN}&by=08:49`, '2027-01-09T06:59');
  sees('Arrive 08:49');
  expect(screen.getByText('Leave 08:00')).toHaveStyle({
    color: palettes.light.ink,
  });
  await passTime(60_000);
  expect(screen.getByText('Leave in 1 h')).toHaveStyle({
    color: palettes.light.success,
  });
  screen.unmount();
  await open(`${TO_BAHARESTAN}&date=2027-01-09&by=08:49`, '2027-01-09T08:01');
  expect(screen.getByText('The 08:00 has gone')).toHaveStyle({
    color: palettes.light.danger,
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
  sees(/^Saturday 1 April 2028/);
  sees(/^The holiday list ends on 19 March 2028/);
});

it('gives the trains’ own duration where it is not the usual one', async () => {
  await open('from=karaj&to=meydan-e-valiasr', '2027-01-09T06:40');
  sees('Leave in 9 min');
  sees('Arrive 07:56');
  sees('1 h 7 min · 2 transfers · 11 stops');
  sees('The usual route takes about 1 h 23 min.');
  sees('Let the 06:41 go: it arrives later.');
});

it('names the station and the distance left for a place beyond 2 km, and leads to its buses', async () => {
  const { app } = await open('from=tajrish&to=meydan-e-ketab&toPlace=p391');
  sees('Tajrish to Pounak Square');
  sees(/^Arrive \d\d:\d\d at Meydan-e Ketab$/);
  sees('2.7 km still to go.');
  await press(/Buses and taxis/);
  expect(app.getPathnameWithParams()).toBe('/station/meydan-e-ketab?tab=bus');
});

it('has no countdown for a rider whose position is not known', async () => {
  await open(`here=from&${TO_BAHARESTAN}`);
  sees('Train at 08:00');
  sees(/^Your position is approximate/);
});

it('has no countdown from a place beyond 2 km', async () => {
  await open('fromPlace=p391&to=tajrish');
  sees(/^Train at 08:\d\d$/);
});

it('gives the doors’ times, and shares the first walk', async () => {
  const { services } = await open('fromPlace=p477&toPlace=p138');
  sees('Leave in 3 min');
  expect(
    screen.getByLabelText('Walk about 28 min to Shahid Haghani, 08:03'),
  ).toBeVisible();
  const last = screen.getByLabelText(/^Walk about 8 min to Firouzgar Hospital/);
  sees(`Arrive ${last.props.accessibilityLabel.slice(-5)}`);
  await press('Share route');
  expect(services.shareText.mock.calls[0][0]).toMatch(
    /Leave 08:03\n[^]*Walk about 28 min to Shahid Haghani\./,
  );
});

it('answers with the walk when both ends have one station', async () => {
  await open('from=tajrish&to=tajrish&toPlace=p53');
  sees('Walk 200 m');
  sees('About 4 min on foot');
});

it('repeats a deadline that only the evening before can meet', async () => {
  await open('from=tajrish&to=imam-khomeini-airport&date=2027-01-12&by=02:00');
  sees('Arrive 18:00');
  sees('Monday 11 January · To be there by 02:00 on Tuesday 12 January');
});

it('names the other line that a missed change falls back on', async () => {
  await open('from=nobonyad&to=baharestan', '2027-01-09T05:45');
  sees(/If you miss it, take line 3 towards Azadegan at 06:18/);
});

it('says to take the express before the ride that it is about', async () => {
  const { services } = await open('from=karaj&to=tajrish', '2027-01-09T06:45');
  await press('Share route');
  expect(services.shareText.mock.calls[0][0]).toMatch(
    /1\. Karaj, 06:49\nTake the express, which skips stops\. Board line 5/,
  );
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

it('opens the later start that arrives as soon', async () => {
  await open('from=tajrish&to=imam-khomeini-airport', '2027-01-09T08:45');
  sees('Leave 10:15');
  sees('Arrive 12:00');
});

it('shows other trains when the usual route has none left', async () => {
  await open('from=tajrish&to=shahid-navab-e-safavi', '2027-01-09T22:00');
  sees('Arrive 23:01');
  expect(screen.queryByText('No more trains today')).toBeNull();
});

it('avoids a change by way of its station, shares that journey, and undoes it in a tap', async () => {
  const { services } = await open(TO_BAHARESTAN);
  await press(/^Change at Imam Khomeini/);
  await press('Avoid this station today');
  await restartApp(`/route?${TO_BAHARESTAN}`, services);
  sees(/^Avoiding Imam Khomeini today/);
  await press('Share route');
  const link = services.shareText.mock.calls[0][0].split('\n').at(-1);
  await press(/^Stop avoiding/);
  expect(screen.getByLabelText(/^Change at Imam Khomeini/)).toBeVisible();

  screen.unmount();
  await open(link.split('?')[1]);
  expect(screen.getByLabelText(/^Change at Darvazeh Dowlat/)).toBeVisible();
  await press('Plan it my way');
  expect(screen.getByLabelText(/^Change at Imam Khomeini/)).toBeVisible();
});

it('draws no ladder through an avoided station that has no way round', async () => {
  await open('from=tajrish&to=parand&avoid=shahed');
  sees('No way there without Shahed - Baghershahr');
  expect(screen.queryByTestId('ladder')).toBeNull();
});

it('names the special service that has taken a line’s trains away', async () => {
  const specialServices = [cancellation(['1-parand'])];
  await open('from=tajrish&to=parand', undefined, {
    shippedBundle: { ...frozenBundle, specialServices },
  });
  sees('Trains cancelled today');
  sees(/Track renewal/);
  sees(/^Tomorrow: /);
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
    sees('Closed on Saturday 9 January');
    await press('Share route');
    const [[text]] = services.shareText.mock.calls;
    expect(text).toContain('Engineering works');
    expect(text).not.toContain('get off at');
    await press('Use Saadi, 760 m away');
    sees('Tajrish to Saadi');
  });

  it('says why tomorrow has no first train, once today’s are over', async () => {
    const closed = notice('00:00', '23:59', {
      effect: 'closed',
      stationIds: ['baharestan'],
    });
    await withNotice(TO_BAHARESTAN, '2027-01-08T23:40', closed);
    sees('No more trains today');
    sees(/Baharestan is closed on Saturday 9 January/);
  });

  it('says nothing of the trains that still run on a line that is wholly shut', async () => {
    await withNotice(
      TO_BAHARESTAN,
      '2027-01-09T08:00',
      notice('07:00', '09:30', { effect: 'suspended', lineIds: ['2'] }),
    );
    sees(/^Line 2 is suspended until 09:30/);
    expect(screen.queryByText(/still run/)).toBeNull();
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
    'This train ends at Shahr-e Rey. Board line 1 towards Kahrizak, ride 15 stops, change at Imam Khomeini to line 2 towards Farhangsara.',
    '',
    '2. Imam Khomeini, 08:44',
    'Board line 2 towards Farhangsara, ride 2 stops, get off at Baharestan.',
    '',
    'https://metro.example/route?from=tajrish&to=baharestan&date=2027-01-09&at=08:00&route=usual&extra=0',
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
