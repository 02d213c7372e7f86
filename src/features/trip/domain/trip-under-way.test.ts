import { formatServiceTime as clock } from '@/core/domain/minutes';
import { advise, calm, SATURDAY } from '@/features/advice/domain/testing/ask';
import { cancellation, notice } from '@/features/closures/testing/notices';
import { at } from '@/features/routing/domain/testing/small-network';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { afterMissing, corrected, joined, trainJustLeft } from './correction';
import { instructionFor, rideAboutToEnd } from './instruction';
import { keptUp } from './keep-up';
import { nearestFor } from './nearest';
import { positionAt } from './position';
import { finishOf, isOver, tripFrom } from './trip';
import { whereaboutsAt } from './whereabouts';

const quiet = calm(bundle);
const started = (trip, time) =>
  tripFrom(bundle, advise(bundle, trip, 'leaveAt', time));
const closing = (stationId, from = '08:20', until = '14:00') => ({
  ...quiet,
  notices: [notice(from, until, { effect: 'closed', stationIds: [stationId] })],
});
const rides = ({ legs }) =>
  legs.map((leg) => `${leg.lineId} ${clock(leg.depart)} ${leg.toStationId}`);
const arrival = (trip) => clock(finishOf(bundle, trip).reach);
const kindAt = (trip, time) => positionAt(bundle, trip, at(time)).kind;
const said = (trip, time) =>
  instructionFor(trip, positionAt(bundle, trip, at(time)));
const platform = (stationId, lineId) => ({
  kind: 'platform',
  stationId,
  lineId,
});
const train = (stationId, lineId, towardsStationId) => ({
  kind: 'train',
  stationId,
  lineId,
  towardsStationId,
});

const toBaharestan = started('tajrish baharestan', '08:00');
const fromKaraj = started('karaj meydan-e-valiasr', '06:40');

describe('by the clock', () => {
  const trip = started('@p477 @p138', '08:00');
  const [first, second] = trip.legs;

  test('a rider passes through each position once, in order', () => {
    const kinds = Array.from(
      { length: 90 },
      (_, minute) => positionAt(bundle, trip, at('08:00') + minute).kind,
    );
    expect(kinds.filter((kind, at) => kind !== kinds[at - 1])).toEqual([
      'walkingToStation',
      'platform',
      'aboard',
      'changing',
      'platform',
      'aboard',
      'walkingToDoor',
      'arrived',
    ]);
  });

  test('"Get off at" keeps its station until the next train leaves', () => {
    for (let time = first.depart + 1; time <= second.depart; time++)
      expect(said(trip, clock(time))).toMatchObject({
        kind: 'getOff',
        stationId: first.toStationId,
        next: second,
      });
  });

  test('it buzzes from the stop before', () => {
    const ending = (time) =>
      rideAboutToEnd(toBaharestan, at(time))?.toStationId;
    expect(['08:32', '08:33', '08:36', '08:37'].map(ending)).toEqual([
      undefined,
      'imam-khomeini',
      'imam-khomeini',
      undefined,
    ]);
  });

  test('it is over 30 minutes after the door', () => {
    const { reach } = finishOf(bundle, trip);
    expect(
      [29, 30].map((minutes) => isOver(bundle, trip, reach + minutes)),
    ).toEqual([false, true]);
  });

  test('nothing changes while nothing touches it', () => {
    for (const time of ['07:00', '08:20', '08:40', '09:00'])
      expect(keptUp(closing('karaj'), toBaharestan, at(time))).toBe(
        toBaharestan,
      );
  });
});

describe('when the change closes', () => {
  const news = closing('imam-khomeini');

  test('at 08:20 the rider stays aboard to Darvazeh Dowlat', () => {
    const trip = keptUp(news, toBaharestan, at('08:20'));
    expect([rides(trip)[0], arrival(trip), trip.changedBy]).toEqual([
      '1 08:00 darvazeh-dolat',
      '08:50',
      ['works'],
    ]);
    expect(keptUp(news, trip, at('08:21'))).toBe(trip);
  });

  test('at 08:34 they ride past it and turn back', () => {
    const trip = keptUp(news, toBaharestan, at('08:34'));
    expect(finishOf(bundle, trip).reach).toBeLessThanOrEqual(at('09:05'));
    expect(said(trip, '08:36')).toMatchObject({
      kind: 'getOff',
      stationId: 'panzdah-e-khordad',
    });
  });

  test('news that comes late finds them still on line 1', () => {
    expect(rides(keptUp(news, toBaharestan, at('08:46')))[0]).toMatch(
      /^1 08:00/,
    );
  });

  test('avoiding it counts too, but not once it is behind them', () => {
    const avoiding = {
      ...quiet,
      avoided: [{ stationId: 'imam-khomeini', date: SATURDAY }],
    };
    expect(rides(keptUp(avoiding, toBaharestan, at('08:20')))[0]).toBe(
      '1 08:00 darvazeh-dolat',
    );
    for (const time of ['08:38', '08:46'])
      expect(keptUp(avoiding, toBaharestan, at(time))).toBe(toBaharestan);
  });
});

test('when the destination closes, the way on is from the train, with a station to walk from', () => {
  const news = closing('baharestan');
  const trip = keptUp(news, toBaharestan, at('08:49'));
  expect(rides(trip)[0]).toBe('2 08:44 darvazeh-shemiran');
  expect(kindAt(trip, '08:50')).toBe('aboard');
  const { station, trip: there } = nearestFor(news, trip, at('08:49'));
  expect([station.id, rides(there), there.link.toStationId]).toEqual([
    'darvazeh-shemiran',
    ['2 08:44 darvazeh-shemiran'],
    station.id,
  ]);
  expect(arrival(keptUp(quiet, trip, at('08:49')))).toBe('08:49');
});

test('a line that is cancelled strands its riders, with the reason', () => {
  const cancelled = calm({ ...bundle, specialServices: [cancellation(['7'])] });
  const trip = keptUp(
    cancelled,
    started('tajrish meydan-e-ketab', '08:00'),
    at('08:10'),
  );
  expect(trip).toMatchObject({
    isStranded: true,
    changedBy: ['cancelled renewal'],
  });
});

test('a new timetable moves the trains that are ahead, and not the one that the rider is on', () => {
  const later = (starts) => ({
    ...starts,
    SAT_WED: starts.SAT_WED.map((time) => time + 2),
  });
  const timetable = bundle.timetable.map((it) => ({
    ...it,
    starts: later(it.starts),
  }));
  const trip = keptUp(
    calm({ ...bundle, timetable }),
    toBaharestan,
    at('08:33'),
  );
  expect(rides(trip)).toEqual(['1 08:00 imam-khomeini', '2 08:41 baharestan']);
  expect(trip.changedBy).toEqual([]);
});

describe('"Not where I am"', () => {
  test('on the last train from Karaj, the rider stays aboard', () => {
    const last = started('karaj meydan-e-valiasr', '21:01');
    const { stationIds, offsets, depart } = last.legs[0];
    const due = depart + offsets[2] - offsets[0];
    expect(arrival(keptUp(quiet, last, at('21:15')))).toBe('22:23');
    expect(
      arrival(
        corrected(quiet, last, train(stationIds[2], '5', 'sadeghiyeh'), due),
      ),
    ).toBe('22:23');
  });

  test('on line 4’s platform, the walk is not counted again, and the past stays as it was', () => {
    const trip = corrected(
      quiet,
      fromKaraj,
      platform('eram-e-sabz', '4'),
      at('07:21'),
    );
    expect([rides(trip)[0], kindAt(trip, '07:21')]).toEqual([
      '4 07:23 teatr-e-shahr',
      'platform',
    ]);
    expect(trip.done).toEqual([fromKaraj.legs[0]]);
  });

  test('on line 5’s platform, it is', () => {
    expect(
      rides(
        corrected(quiet, fromKaraj, platform('eram-e-sabz', '5'), at('07:21')),
      )[0],
    ).toMatch(/^(4 07:33|5 )/);
  });

  test('a late train keeps the connections that it still makes', () => {
    const trip = corrected(
      quiet,
      toBaharestan,
      train('saadi', '1', 'kahrizak'),
      at('08:35'),
    );
    expect(rides(trip)).toEqual([
      '1 08:35 imam-khomeini',
      '2 08:44 baharestan',
    ]);
  });

  test('a delay that loses the last connection strands the rider, who is led off the train', () => {
    const last = started('tajrish karaj', '20:48');
    const [, leg] = last.legs;
    const trip = corrected(
      quiet,
      last,
      train('tarasht', '2', 'sadeghiyeh'),
      leg.arrive + 19,
    );
    expect(said(trip, clock(leg.arrive + 19))).toMatchObject({
      kind: 'stranded',
      stationId: 'sadeghiyeh',
    });
    expect(kindAt(trip, '23:59')).toBe('stranded');
  });

  test('a rider who has slept past their stop is turned back', () => {
    const [where] = whereaboutsAt(bundle, toBaharestan.legs, 'khayyam');
    expect(where).toEqual(train('khayyam', '1', 'kahrizak'));
    const trip = corrected(quiet, toBaharestan, where, at('08:41'));
    expect(said(trip, '08:41')).toMatchObject({
      kind: 'getOff',
      stationId: 'khayyam',
      next: { towardsStationId: 'tajrish' },
    });
  });

  test('a rider who is there has arrived', () => {
    expect(
      kindAt(
        corrected(
          quiet,
          toBaharestan,
          platform('baharestan', '2'),
          at('08:45'),
        ),
        '08:45',
      ),
    ).toBe('arrived');
  });
});

describe('"Missed it"', () => {
  const missing = (trip, time) =>
    afterMissing(quiet, trip, trainJustLeft(trip, at(time)), at(time));

  test('applies for 10 minutes from a train’s own', () => {
    const left = (time) => trainJustLeft(toBaharestan, at(time))?.lineId;
    expect(['07:59', '08:00', '08:10', '08:11', '08:44'].map(left)).toEqual([
      undefined,
      '1',
      '1',
      undefined,
      '2',
    ]);
  });

  test('gives a train that can be reached', () => {
    const trip = missing(started('meydan-e-shohada fadak', '12:27'), '12:27');
    const [next] = trip.legs;
    expect(next.depart).toBeGreaterThanOrEqual(
      at(next.lineId === '6' ? '12:28' : '12:32'),
    );
  });

  test('on the last train strands the rider for the night, with the nearest that they can get', () => {
    const trip = missing(started('tajrish karaj', '20:48'), '20:49');
    expect(
      ['20:49', '23:00', '26:59'].map((time) =>
        kindAt(keptUp(quiet, trip, at(time)), time),
      ),
    ).toEqual(Array(3).fill('stranded'));
    expect([
      isOver(bundle, trip, at('26:59')),
      isOver(bundle, trip, at('27:00')),
    ]).toEqual([false, true]);
    const nearest = nearestFor(quiet, trip, at('20:49'));
    expect(nearest.metres).toBeLessThan(30_000);
    expect(finishOf(bundle, nearest.trip).stationId).toBe(nearest.station.id);
  });
});

test('"Already on the way?" takes the train that is there now, whichever was looked at', () => {
  const { legs } = started('tajrish baharestan', '08:15');
  const trip = joined(
    quiet,
    toBaharestan,
    legs,
    train('shahid-sadr', '1', 'kahrizak'),
    at('08:14'),
  );
  expect(arrival(trip)).toBe(arrival(started('tajrish baharestan', '08:10')));
  expect(trip.done).toEqual([]);
});
