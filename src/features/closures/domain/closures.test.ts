import { atStation, routerFor } from '@/features/routing/domain/router';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { cancellation, notice } from '../testing/notices';
import { avoidedAt, avoidingFrom } from './avoided';
import { conditionsOn, disruptionsOf } from './conditions-on';
import { noticesFor } from './notices-for';

const SATURDAY = '2027-01-09';
const calm = { bundle, notices: [], avoided: [], extraMinutes: 0 };

const closuresOn = (bundle, notices, date) =>
  conditionsOn({ ...calm, bundle, notices }, date).closures;

describe('a notice’s stoppage', () => {
  const evening = notice('17:00', '23:00', {
    effect: 'suspended',
    lineIds: ['3'],
  });

  it('counts in the city’s minutes from the date asked for', () => {
    const on = (date) => closuresOn(bundle, [evening], date);
    expect(on(SATURDAY)).toMatchObject([{ from: 1020, until: 1380 }]);
    expect(on('2027-01-08')).toMatchObject([{ from: 2460, until: 2820 }]);
    expect(on('2027-01-10')).toMatchObject([{ from: -420, until: -60 }]);
    expect(on('2027-01-20')).toEqual([]);
  });

  it('reads any offset, and holds for whole minutes inside the period', () => {
    const inUtc = {
      ...evening,
      validFrom: '2027-01-09T13:30:20Z',
      validUntil: '2027-01-09T19:30:20Z',
    };
    expect(closuresOn(bundle, [inUtc], SATURDAY)).toMatchObject([
      { from: 1021, until: 1381 },
    ]);
  });

  it('leaves out a notice that is only text', () => {
    expect(closuresOn(bundle, [notice('17:00', '23:00')], SATURDAY)).toEqual(
      [],
    );
  });
});

describe('a cancelled line', () => {
  const cancelled = { ...bundle, specialServices: [cancellation(['7'])] };

  it('is shut from midnight to midnight', () => {
    expect(closuresOn(cancelled, [], SATURDAY)).toMatchObject([
      { reason: 'cancelled', lineIds: ['7'], from: 0, until: 1440 },
    ]);
  });

  it('keeps the late trains of the night before, and loses its own', () => {
    const pattern = bundle.timetable.find(({ lineId }) => lineId === '7');
    const starts = { SAT_WED: [1450], THU: [], FRI_HOL: [1450] };
    const timetable = [...bundle.timetable, { ...pattern, starts }];
    expect(closuresOn({ ...cancelled, timetable }, [], SATURDAY)).toMatchObject(
      [{ from: 180, until: 1620 }],
    );
  });
});

describe('an avoided station', () => {
  const avoided = [
    { stationId: 'baharestan', date: SATURDAY },
    { stationId: 'removed', date: SATURDAY },
  ];
  const journeyOn = (date) =>
    routerFor(bundle).journey({
      ...conditionsOn({ ...calm, avoided }, date),
      from: atStation('tajrish'),
      to: atStation('baharestan'),
      when: { kind: 'leaveAt', time: 480 },
    });

  it('is closed on its own date alone', () => {
    expect(journeyOn(SATURDAY)).toBeNull();
    expect(journeyOn('2027-01-10').arrive).toBe(529);
  });

  it('is open again at 03:00 when it was avoided at 00:10', () => {
    const date = '2027-01-10';
    const late = [avoidingFrom('baharestan', { date, time: 10 })];
    expect(avoidedAt(late, { date, time: 179 })).toEqual(['baharestan']);
    expect(avoidedAt(late, { date, time: 180 })).toEqual([]);
    expect(
      conditionsOn({ ...calm, avoided: late }, SATURDAY).closures,
    ).toMatchObject([{ until: 27 * 60 }]);
  });

  it('stays closed for the trains after midnight', () => {
    const date = '2027-01-10';
    expect(conditionsOn({ ...calm, avoided }, date).closures).toMatchObject([
      { stationIds: ['baharestan'], until: 180 },
    ]);
    expect(avoidedAt(avoided, { date, time: 179 })).toContain('baharestan');
    expect(avoidedAt(avoided, { date, time: 180 })).toEqual([]);
  });
});

describe('noticesFor', () => {
  const isShown = (about, shown) =>
    noticesFor(bundle, [notice('10:00', '14:00', about)], {
      date: SATURDAY,
      from: 720,
      until: 760,
      lineIds: [],
      stationIds: [],
      ...shown,
    }).length === 1;
  const onLine = (id) => ({ lineIds: [id] });

  it('goes by the times shown: its start counts, and its end does not', () => {
    expect(isShown({}, { from: 1080, until: 1120 })).toBe(false);
    expect(isShown({}, { from: 840, until: 900 })).toBe(false);
    expect(isShown({}, { from: 560, until: 600 })).toBe(true);
    expect(isShown({}, { date: '2027-01-10' })).toBe(false);
  });

  it('shows a line’s text on its branch, but not the other way round', () => {
    expect(isShown(onLine('5'), onLine('5-hashtgerd'))).toBe(true);
    expect(isShown(onLine('5-hashtgerd'), onLine('5'))).toBe(false);
    expect(isShown(onLine('5'), onLine('2'))).toBe(false);
  });

  it('shows a closed platform only at that station, on that line', () => {
    const stationIds = ['imam-khomeini'];
    const closed = { effect: 'closed', lineIds: ['1'], stationIds };
    expect(isShown(closed, { lineIds: ['1'], stationIds })).toBe(true);
    expect(isShown(closed, { lineIds: ['2'], stationIds })).toBe(false);
    expect(isShown(closed, onLine('1'))).toBe(false);
  });

  it('shows a suspension all along its line, and on no other', () => {
    const stationIds = ['tajrish', 'imam-khomeini'];
    const suspended = { effect: 'suspended', lineIds: ['1'], stationIds };
    expect(isShown(suspended, onLine('1'))).toBe(true);
    expect(isShown(suspended, { lineIds: ['2'], stationIds })).toBe(false);
  });
});

it('gives all who ask with the same parts the very same closures', () => {
  const closures = (extraMinutes) =>
    conditionsOn(
      disruptionsOf(bundle, calm.notices, calm.avoided, extraMinutes),
      SATURDAY,
    ).closures;
  expect(closures(0)).toBe(closures(0));
  expect(closures(2)).not.toBe(closures(0));
});
