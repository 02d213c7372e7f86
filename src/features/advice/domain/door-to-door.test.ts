import { at } from '@/features/routing/domain/testing/small-network';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { doorOf, hasDoorTime, walkAt } from './doors';
import { pinEnd } from './end';
import { sharedAdvice } from './shared-advice';
import { restoreEnds, storeEnds } from './stored-ends';
import {
  advise,
  ask,
  calm,
  endFor,
  journeyOf,
  SATURDAY,
  TUESDAY,
} from './testing/ask';
import { tripAddress } from './trip-link';

const [DEY, TAJRISH_HOSPITAL, PARS, POUNAK, VANAK] = [
  '@p51',
  '@p53',
  '@p93',
  '@p391',
  '@p477',
];
const STANDING = { lat: 35.693, lng: 51.412, accuracyMetres: 20 };

describe('where the rider stands', () => {
  const toKaraj = (time, fix) =>
    advise(bundle, 'here karaj', 'leaveAt', time, {
      date: TUESDAY,
      now: time,
      fix,
    });

  test('a last train that is a 750 m walk away cannot be reached in 6 minutes', () => {
    const advice = toKaraj('21:28', STANDING);
    expect(advice).toMatchObject({
      kind: 'shortfall',
      shortfall: { kind: 'over' },
    });
    expect(advice.last.setOff).toBeLessThan(at('21:28'));
    expect(
      toKaraj('21:19', STANDING).shown.journey.setOff,
    ).toBeGreaterThanOrEqual(at('21:19'));
  });

  test('within 150 m of a station there is no walk', () => {
    const { lat, lng } = bundle.stations.find(
      ({ nameEn }) => nameEn === 'Hasanabad',
    );
    const walk = (north) =>
      doorOf(bundle, endFor('here'), { ...STANDING, lat: lat + north, lng })
        .access[0].minutes;
    expect([walk(0.0013), walk(0.0014)]).toEqual([0, 5]);
  });

  test('a rough fix gives no walk and no door time', () => {
    const { from } = toKaraj('12:00', {
      ...STANDING,
      accuracyMetres: 3000,
    }).doors;
    expect([
      from.isApproximate,
      hasDoorTime(from),
      walkAt(from, from.station),
    ]).toEqual([true, false, null]);
  });

  test('enters no link, shared answer or record', () => {
    const advice = toKaraj('12:00', STANDING);
    const now = { date: TUESDAY, time: at('12:00'), isCityTime: true };
    const shared = sharedAdvice(calm(bundle), advice, now);
    expect(shared.shown.journey.legs).toEqual(advice.shown.journey.legs);
    expect(shared.doors.from).toMatchObject({
      end: { kind: 'station' },
      point: null,
    });
    const written = JSON.stringify([
      tripAddress(advice.link),
      shared,
      storeEnds(bundle, advice.link),
    ]);
    expect(written).not.toMatch(/35\.693\b|51\.412\b/);
  });
});

describe('a place', () => {
  test.each([
    [PARS, '08:00'],
    [DEY, '10:00'],
  ])('%s is reached by %s, walk included', (place, time) => {
    const { reach, arrive } = journeyOf(
      bundle,
      `sadeghiyeh ${place}`,
      'arriveBy',
      time,
    );
    expect(reach).toBeLessThanOrEqual(at(time));
    expect(reach - arrive).toBeGreaterThanOrEqual(8);
  });

  test('is left in time to walk to the train', () => {
    const advice = advise(bundle, `${VANAK} baharestan`, 'leaveAt', '08:00');
    expect(advice.shown.journey).toMatchObject({
      setOff: at('08:03'),
      depart: at('08:31'),
    });
    expect(advice.minutes).toBe(
      advise(bundle, 'shahid-haghani baharestan', 'leaveAt', '08:00').minutes +
        28,
    );
  });

  test('beyond 2 km has a distance and no time', () => {
    const { doors, shown } = advise(
      bundle,
      `tajrish ${POUNAK}`,
      'leaveAt',
      '08:00',
    );
    expect(walkAt(doors.to, doors.to.station)).toEqual({
      kind: 'far',
      metres: expect.closeTo(2700, -2),
    });
    expect(shown.journey.reach).toBe(shown.journey.arrive);
  });

  test('keeps the station that its link names while that is in reach', () => {
    const station = (stationId) =>
      doorOf(bundle, { ...endFor(PARS), stationId }).station.id;
    expect(['meydan-e-valiasr', 'karaj', ''].map(station)).toEqual([
      'meydan-e-valiasr',
      'bustan-e-laleh',
      'bustan-e-laleh',
    ]);
  });

  test('with no station in reach keeps whichever its link names', () => {
    const station = (stationId) =>
      doorOf(bundle, { ...endFor(POUNAK), stationId }).station.id;
    expect(['sadeghiyeh', ''].map(station)).toEqual([
      'sadeghiyeh',
      'meydan-e-ketab',
    ]);
  });

  test('that the data has lost is its station', () => {
    expect(
      doorOf(bundle, { kind: 'place', stationId: 'saadi', placeId: 'gone' })
        .end,
    ).toEqual({ kind: 'station', stationId: 'saadi' });
  });
});

describe('on foot', () => {
  test('a station and a place beside it get the walk', () => {
    expect(
      advise(bundle, `tajrish ${TAJRISH_HOSPITAL}`, 'leaveAt', '08:00'),
    ).toMatchObject({
      kind: 'walk',
      walk: { metres: 202, minutes: 4 },
    });
    expect(ask(bundle, `${VANAK} ${VANAK}`, 'leaveAt', '08:00').error).toBe(
      'sameStation',
    );
  });

  test('neighbours on one line are quicker by train, until the trains stop', () => {
    const walk = (time) =>
      advise(bundle, 'imam-khomeini mellat', 'leaveAt', time).quickerWalk;
    expect(walk('10:00')).toBeNull();
    expect(walk('23:50').minutes).toBe(12);
  });
});

test('a pin comes back from a record as it went in', () => {
  const pin = { lat: 35.7, lng: 51.4 };
  const stored = JSON.parse(
    JSON.stringify(
      storeEnds(bundle, { from: pinEnd('saadi', pin), to: endFor('karaj') }),
    ),
  );
  expect(restoreEnds(stored)).toMatchObject({
    from: { kind: 'pin', pin },
    to: { kind: 'station' },
  });
});

test('a shared link opens the sender’s journey, whatever the reader has set', () => {
  const avoiding = (stationId, extraMinutes) => ({
    avoided: [{ stationId, date: SATURDAY }],
    extraMinutes,
  });
  const now = { date: SATURDAY, time: at('08:00'), isCityTime: true };
  const sender = avoiding('imam-khomeini', 0);
  const sent = advise(bundle, 'tajrish baharestan', 'leaveAt', '08:00', sender);
  const { link } = sharedAdvice({ ...calm(bundle), ...sender }, sent, now);
  const opened = advise(bundle, 'tajrish baharestan', 'leaveAt', '08:00', {
    link,
    ...avoiding('darvazeh-dolat', 9),
  });
  expect(opened.shown.journey).toEqual(sent.shown.journey);
  expect(opened.shown.journey.legs[0].toStationId).toBe('darvazeh-dolat');
});
