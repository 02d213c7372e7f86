import { screen } from 'expo-router/testing-library';

import { cancellation, notice } from '@/features/closures/testing/notices';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

import { fewTrains, train } from '../testing/few-trains';

const openAt = (time, url = '/timetable/tajrish', services = {}) =>
  renderApp(url, {
    clock: clockAt(`${time}:00+03:30`),
    shippedBundle: fewTrains,
    ...services,
  });
const withNotices = (...notices) => ({
  feed: fakeFeed(release(fewTrains, { notices })),
});
const highlighted = () => screen.queryByLabelText(/^Next train, /);

it('moves the highlight on as the minute turns', async () => {
  await openAt('2027-01-09T08:00');
  expect(highlighted()).toHaveTextContent('08:00');
  expect(screen.getByText('now')).toBeVisible();
  await passTime(60_000);
  expect(highlighted()).toHaveTextContent('08:10*');
  expect(screen.getByText('in 9 min')).toBeVisible();
});

it('folds the hours that have gone until they are asked for', async () => {
  await openAt('2027-01-09T08:00');
  expect(screen.queryByText('06:00')).toBeNull();
  await press('Show earlier trains');
  expect(screen.getByText('06:00')).toBeVisible();
});

it('marks and explains short and express trains', async () => {
  await openAt('2027-01-09T08:00');
  expect(screen.getByLabelText('08:10, Ends at Shahr-e Rey')).toBeVisible();
  expect(screen.getByText('* Ends at Shahr-e Rey')).toBeVisible();
  expect(screen.getByLabelText('08:30, Express')).toBeVisible();
  expect(screen.getByText('Express: stops only at Kahrizak')).toBeVisible();
});

it('highlights nothing on another day type', async () => {
  await openAt('2027-01-09T08:00');
  await press('Friday and holidays', 'radio');
  expect(screen.getByLabelText('10:00, Express')).toBeVisible();
  expect(highlighted()).toBeNull();
  expect(screen.queryByText('No more trains today')).toBeNull();
});

it("names tomorrow's first train once today's are over", async () => {
  await openAt('2027-01-08T23:00');
  expect(screen.getByText('No more trains today')).toBeVisible();
  expect(screen.getByText('Tomorrow’s first is at 06:00.')).toBeVisible();
});

it("offers Thursday's late train just after midnight", async () => {
  await openAt('2027-01-08T00:10');
  expect(screen.getByLabelText('Friday and holidays')).toBeChecked();
  expect(highlighted()).toHaveTextContent('00:20');
});

it('keeps the line and direction in the URL', async () => {
  const { app } = await openAt('2027-01-09T08:00', '/timetable/imam-khomeini');
  await press('Towards Tajrish', 'radio');
  expect(app.getSearchParams()).toMatchObject({
    line: '1',
    towards: 'tajrish',
  });
  expect(screen.getByText('No trains this way today')).toBeVisible();
  await press('Line 2', 'radio');
  expect(screen.getByText('No timetable published')).toBeVisible();
});

it('says so when a link names a line that is not there', async () => {
  await openAt('2027-01-09T08:00', '/timetable/shoush?line=9');
  expect(screen.getByText(/does not serve this station/)).toBeVisible();
  await press('Towards Kahrizak', 'radio');
  expect(screen.queryByText(/does not serve this station/)).toBeNull();
});

it('reads out each direction of a station at a glance', async () => {
  await openAt('2027-01-09T08:25', '/station/imam-khomeini');
  const spoken = screen
    .getAllByLabelText(/Towards/)
    .map(({ props }) => props.accessibilityLabel);
  expect(spoken).toEqual([
    'Line 1, Towards Kahrizak, in 5 min, 08:30, then 08:50',
    'Line 1, Towards Tajrish, No trains this way today',
    'Line 2, Towards Farhangsara, No timetable published',
    'Line 2, Towards Sadeghiyeh, No timetable published',
  ]);
});

it('says that the next train is an express', async () => {
  await openAt('2027-01-09T08:25', '/station/tajrish');
  expect(screen.getByText('08:30 (Express), the last today')).toBeVisible();
});

it('strikes out the trains of a closed station, and says until when', async () => {
  const closed = notice('07:00', '08:15', {
    effect: 'closed',
    stationIds: ['tajrish'],
  });
  await openAt('2027-01-09T08:00', undefined, withNotices(closed));
  await passTime(50);
  expect(screen.getByText('Closed until 08:15')).toBeVisible();
  expect(screen.getByText('Engineering works.')).toBeVisible();
  expect(
    screen.getByLabelText('08:00, not running from here today'),
  ).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(highlighted()).toHaveTextContent('08:20');
  await press('Thursday', 'radio');
  expect(screen.queryByText('Engineering works.')).toBeNull();
});

it('shows a line’s notice in its branch’s timetable', async () => {
  const onLine = withNotices(notice('17:00', '23:00', { lineIds: ['5'] }));
  await openAt(
    '2027-01-09T12:00',
    '/timetable/golshahr?line=5-hashtgerd',
    onLine,
  );
  await passTime(50);
  expect(
    screen.getByText('Service notice, from 17:00 until 23:00'),
  ).toBeVisible();
});

describe('on the real timetable', () => {
  const sees = (text) => expect(screen.getAllByText(text)[0]).toBeVisible();
  async function openUnder(time, url, notices, specialServices) {
    const shippedBundle = { ...frozenBundle, specialServices };
    const feed = fakeFeed(release(shippedBundle, { notices }));
    await openAt(`2027-01-09T${time}`, url, { shippedBundle, feed });
    await passTime(50);
  }

  it('keeps Golshahr’s morning trains, marked, after their suspension', async () => {
    await openUnder('15:00', '/timetable/golshahr?line=5', [
      notice('06:00', '09:00', { effect: 'suspended', lineIds: ['5'] }),
    ]);
    sees('Line 5 was suspended from 06:00 until 09:00.');
    sees('Engineering works.');
    await press('Show earlier trains');
    expect(screen.getByText(/^05:50/)).toBeVisible();
    expect(screen.queryByLabelText(/^05:.*not running/)).toBeNull();
    expect(screen.getByLabelText(/^06:00.*not running/)).toBeVisible();
    expect(screen.queryByText(/still run/)).toBeNull();
  });

  it.each(['/station/gheytariyeh', '/timetable/gheytariyeh?towards=tajrish'])(
    'names closed Tajrish at %s',
    async (url) => {
      await openUnder('12:00', url, [
        notice('10:00', '23:59', { effect: 'closed', stationIds: ['tajrish'] }),
      ]);
      sees('Tajrish is closed for the rest of today.');
      expect(screen.queryByText(/^(Closed|No more trains)/)).toBeNull();
    },
  );

  it.each([
    '/station/meydan-e-ketab',
    '/timetable/meydan-e-ketab',
    '/settings',
  ])('gives the reason for a cancelled line 7 at %s', async (url) => {
    await openUnder('12:00', url, [], [cancellation(['7'])]);
    sees('Line 7 trains are cancelled today.');
    sees('Track renewal.');
    expect(screen.queryByText(/No trains this way|No more|03:00/)).toBeNull();
  });
});

describe('a special service', () => {
  const special = {
    id: 'fair',
    labelFa: 'نمایشگاه',
    labelEn: 'Book fair',
    fromDate: '2027-01-09',
    untilDate: '2027-01-09',
    effect: 'replaces',
    lineIds: ['1'],
    timetable: [train(['kahrizak'], { SAT_WED: [555] })],
  };
  const shippedBundle = { ...fewTrains, specialServices: [special] };

  it('opens on its date, with the usual times a tap away', async () => {
    await openAt('2027-01-09T08:00', undefined, { shippedBundle });
    expect(screen.getByLabelText('Today: Book fair')).toBeChecked();
    expect(highlighted()).toHaveTextContent('09:15');
    await press('Usual times', 'radio');
    expect(screen.getByText('08:20')).toBeVisible();
    expect(highlighted()).toBeNull();
  });

  it('is named ahead, under the day type that it falls on', async () => {
    await openAt('2027-01-08T08:00', undefined, { shippedBundle });
    expect(screen.queryByText(/Book fair/)).toBeNull();
    await press('Saturday to Wednesday', 'radio');
    expect(
      screen.getByText(/^Saturday 9 January has a special service: Book fair/),
    ).toBeVisible();
  });
});
