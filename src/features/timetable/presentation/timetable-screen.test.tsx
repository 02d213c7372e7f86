import { screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { passTime, renderApp } from '@/testing/render-app';

// Line 1 gets a few trains from Tajrish, and no other line has a timetable.
jest.mock('@/testing/frozen-bundle', () => {
  const train = (stationIds, starts, express = false) => ({
    lineId: '1',
    express,
    stationIds: ['tajrish', ...stationIds],
    offsets: [0, 30, 60].slice(0, stationIds.length + 1),
    starts: { SAT_WED: [], THU: [], FRI_HOL: [], ...starts },
  });
  const timetable = [
    train(['imam-khomeini', 'kahrizak'], {
      SAT_WED: [360, 480, 500],
      THU: [1460],
    }),
    train(['shahr-e-rey'], { SAT_WED: [490] }),
    train(['kahrizak'], { SAT_WED: [510], FRI_HOL: [600] }, true),
  ];
  return {
    frozenBundle: {
      ...require('@/testing/fixtures/frozen-bundle.json'),
      timetable,
    },
  };
});

const openAt = (time, url = '/timetable/tajrish') =>
  renderApp(url, { clock: clockAt(`${time}:00+03:30`) });
const highlighted = () => screen.queryByLabelText(/^Next train, /);

it('moves the highlight on as the minute turns', async () => {
  await openAt('2027-01-09T08:00');
  expect(highlighted()).toHaveTextContent('08:00');
  expect(screen.getByText('Next train 08:00, now')).toBeVisible();
  await passTime(60_000);
  expect(highlighted()).toHaveTextContent('08:10*');
  expect(screen.getByText('Next train 08:10, in 9 min')).toBeVisible();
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
  expect(screen.getByText('10:00')).toBeVisible();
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
  expect(screen.getByText('No trains this way on these days.')).toBeVisible();
  await press('Line 2', 'radio');
  expect(screen.getByText('No timetable published')).toBeVisible();
});

it('says so when a link names a line that is not there', async () => {
  await openAt('2027-01-09T08:00', '/timetable/tajrish?line=9');
  expect(screen.getByText(/does not serve this station/)).toBeVisible();
  await press('Towards Kahrizak', 'radio');
  expect(screen.queryByText(/does not serve this station/)).toBeNull();
});

it('reads out each board of a station at a glance', async () => {
  await openAt('2027-01-09T08:25', '/station/imam-khomeini');
  const spoken = screen
    .getAllByLabelText(/Towards/)
    .map(({ props }) => props.accessibilityLabel);
  expect(spoken).toEqual([
    'Line 1, Towards Kahrizak, Next train in 5 min, 08:30, 08:50',
    'Line 1, Towards Tajrish, No trains this way today',
    'Line 2, Towards Farhangsara, No timetable published',
    'Line 2, Towards Sadeghiyeh, No timetable published',
  ]);
});
