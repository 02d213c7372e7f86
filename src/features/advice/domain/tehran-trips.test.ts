import { notice } from '@/features/closures/testing/notices';
import { at } from '@/features/routing/domain/testing/small-network';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { advise, FRIDAY, SATURDAY, THURSDAY } from './testing/ask';

const placeId = (nameEn) =>
  bundle.places.find((place) => place.nameEn === nameEn).id;

test('on a Friday morning the trains that arrive two hours sooner open first', () => {
  const advice = advise(bundle, 'moniriyeh parand', 'leaveAt', '05:58', {
    date: FRIDAY,
  });
  expect(advice.journey.arrive).toBe(at('08:25'));
  expect(advice.alternative).toMatchObject({
    kind: 'usual',
    journey: { arrive: at('10:25') },
  });
});

test('one minute to spare for the last connection is a tight change', () => {
  const { journey, tightChanges } = advise(
    bundle,
    'milad-tower fakhrizadeh',
    'leaveAt',
    '15:44',
    { date: THURSDAY },
  );
  expect(
    tightChanges.map(({ legIndex, ifMissed }) => [
      journey.legs[legIndex].fromStationId,
      journey.legs[legIndex].waitMinutes,
      ifMissed,
    ]),
  ).toContainEqual(['sadeghiyeh', 1, null]);
});

describe('on foot', () => {
  test('a place beyond 2 km has a distance and no time', () => {
    const link = { toPlaceId: placeId('Pounak Square') };
    const { walk } = advise(
      bundle,
      'tajrish meydan-e-ketab',
      'leaveAt',
      '08:00',
      { link },
    ).ends.to.place;
    expect([Math.round(walk.metres / 100), walk.minutes]).toEqual([27, null]);
  });

  test('neighbours on one line are quicker by train, until the trains stop', () => {
    const walk = (time) =>
      advise(bundle, 'imam-khomeini mellat', 'leaveAt', time).quickerWalk;
    expect(walk('10:00')).toBeNull();
    expect(walk('23:50').minutes).toBe(12);
  });

  test('a station on the rider’s own line is offered when it saves 5 minutes', () => {
    const between = bundle.stations.filter(({ id }) =>
      ['meydan-e-khorasan', 'shohada-ye-hefdah-e-shahrivar'].includes(id),
    );
    const place = {
      ...bundle.places[0],
      lat: (between[0].lat + between[1].lat) / 2,
      lng: (between[0].lng + between[1].lng) / 2,
    };
    const to = (stationId) =>
      advise(
        { ...bundle, places: [place] },
        `basij ${stationId}`,
        'leaveAt',
        '10:00',
        { link: { toPlaceId: place.id } },
      ).betterStation;
    expect(to('meydan-e-khorasan')).toMatchObject({
      side: 'to',
      station: { id: 'shohada-ye-hefdah-e-shahrivar' },
      walk: { minutes: 4 },
    });
    expect(to('shohada-ye-hefdah-e-shahrivar')).toBeNull();
  });
});

describe('with closures', () => {
  const closed = (stationId, from, until) => ({
    notices: [
      notice(from, until, { effect: 'closed', stationIds: [stationId] }),
    ],
  });

  test('a suspended line has no train in the evening, asked at noon, and says why', () => {
    const notices = [
      notice('17:00', '23:00', { effect: 'suspended', lineIds: ['3'] }),
    ];
    const on = (time) =>
      advise(bundle, 'azadegan qaem', 'leaveAt', time, {
        notices,
        now: '12:00',
      });
    expect(on('18:00')).toMatchObject({
      shown: null,
      hindrance: {
        closureIds: ['works'],
        closedEnd: { side: 'from', until: at('23:00') },
      },
    });
    expect(on('12:00').hindrance).toBeNull();
  });

  test('a closed destination says until when, and offers the nearest open station', () => {
    const advice = advise(
      bundle,
      'tajrish baharestan',
      'leaveAt',
      '08:00',
      closed('baharestan', '07:00', '14:00'),
    );
    expect(advice.journey.arrive).toBeGreaterThanOrEqual(at('14:00'));
    expect(advice.hindrance.closedEnd).toMatchObject({
      side: 'to',
      until: at('14:00'),
      nearestOpen: { station: { id: 'mellat' } },
    });
  });

  test('a closed or avoided interchange changes the journey, and passing through does not', () => {
    const hindrance = (disruptions) =>
      advise(bundle, 'tajrish baharestan', 'leaveAt', '08:00', disruptions)
        .hindrance;
    expect(hindrance(closed('imam-khomeini', '07:00', '14:00'))).toEqual({
      closureIds: ['works'],
      avoidedIds: [],
      closedEnd: null,
    });
    expect(
      hindrance({ avoided: [{ stationId: 'imam-khomeini', date: SATURDAY }] })
        .avoidedIds,
    ).toEqual(['imam-khomeini']);
    expect(hindrance(closed('mellat', '07:00', '14:00'))).toBeNull();
  });
});
