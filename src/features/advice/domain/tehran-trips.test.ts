import { at } from '@/features/routing/domain/testing/small-network';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import {
  advise,
  FRIDAY,
  going,
  journeyOf,
  THURSDAY,
  timed,
  TUESDAY,
} from './testing/ask';

test('on a Friday morning the trains that arrive two hours sooner open first', () => {
  const advice = advise(bundle, 'moniriyeh parand', 'leaveAt', '05:58', {
    date: FRIDAY,
  });
  expect(advice.shown.journey.arrive).toBe(at('08:25'));
  expect(advice.alternative).toMatchObject({
    kind: 'usual',
    journey: { arrive: at('10:25') },
  });
});

test('one minute to spare for the last connection is a tight change', () => {
  const { tightChanges } = advise(
    bundle,
    'milad-tower fakhrizadeh',
    'leaveAt',
    '15:44',
    { date: THURSDAY },
  );
  expect(
    tightChanges.map(({ leg, ifMissed }) => [
      leg.fromStationId,
      leg.waitMinutes,
      ifMissed,
    ]),
  ).toContainEqual(['sadeghiyeh', 1, null]);
});

test('a tight change falls back on another line, if that is sooner', () => {
  const { tightChanges } = advise(
    bundle,
    'nobonyad baharestan',
    'leaveAt',
    '05:45',
  );
  expect(tightChanges).toMatchObject([
    {
      leg: { lineId: '1' },
      ifMissed: { legs: [{ lineId: '3', depart: at('06:18') }, {}, {}] },
    },
  ]);
});

test('from Karaj at 06:40, the 06:41 is to be let go for the express', () => {
  const { shown, trainsToLetGo } = advise(
    bundle,
    'karaj meydan-e-valiasr',
    'leaveAt',
    '06:40',
  );
  expect(shown).toMatchObject(going('06:49', '07:56'));
  expect(trainsToLetGo[0]).toEqual([{ time: at('06:41'), isSlower: true }]);
});

describe('to the airport', () => {
  const TRIP = 'tajrish imam-khomeini-airport';

  test('nobody waits for the shuttle at Shahed', () => {
    expect(journeyOf(bundle, TRIP, 'leaveAt', '08:45')).toMatchObject(
      timed('10:15', '12:00'),
    );
    expect(
      advise(bundle, TRIP, 'arriveBy', '12:30', { now: '10:40' })
        .missedDeadline,
    ).toMatchObject({
      kind: 'tooLate',
      next: going('12:12', '14:00'),
    });
  });

  test.each(['02:00', '04:00'])(
    'by %s on Tuesday is Monday’s last train',
    (time) => {
      const advice = advise(bundle, TRIP, 'arriveBy', time, { date: TUESDAY });
      expect(advice).toMatchObject({
        day: { date: '2027-01-11' },
        shown: { journey: { arrive: at('18:00') } },
        missedDeadline: { kind: 'eveningBefore', next: { date: TUESDAY } },
      });
      expect(advice.shown.journey.depart).toBe(advice.last.depart);
    },
  );

  test('the evening before is not offered once it has gone', () => {
    expect(
      advise(bundle, TRIP, 'arriveBy', '04:00', {
        date: TUESDAY,
        now: '01:00',
      }),
    ).toMatchObject({
      shortfall: { kind: 'tooEarly' },
      next: { date: TUESDAY },
    });
  });
});
