import { frozenBundle } from '@/testing/frozen-bundle';

import {
  distinctEnds,
  recentTripsKind,
  usableTrips,
  withRecent,
} from './recent-trips';

const tripTo = (toStationId, toPlaceId?) => ({
  fromStationId: 'tajrish',
  toStationId,
  toPlaceId,
});

it('keeps the ten newest trips, each once', () => {
  const stored = { trips: [...'abcdefghij'].map((id) => tripTo(id)) };
  const { trips } = withRecent(withRecent(stored, tripTo('c')), tripTo('x'));
  expect(trips.map(({ toStationId }) => toStationId).join('')).toBe(
    'xcabdefghi',
  );
});

it('hides a trip whose station is gone, but not one whose place is', () => {
  const trips = [tripTo('gone'), tripTo('karaj', 'gone')];
  expect(usableTrips(frozenBundle, trips)).toMatchObject([
    { to: { stationId: 'karaj' } },
  ]);
});

it('tells two pins at one station apart', () => {
  const [north, south] = [35.81, 35.8].map((lat) => ({
    ...tripTo('tajrish'),
    toPin: { lat, lng: 51.43 },
  }));
  const { trips } = withRecent({ trips: [north, south] }, south);
  expect(trips).toEqual([south, north]);
  const ends = usableTrips(frozenBundle, trips).flatMap(Object.values);
  expect(distinctEnds(ends, [ends[0]]).map(({ pin }) => pin.lat)).toEqual([
    35.8, 35.81,
  ]);
});

it.each(
  [null, [null], [{ fromStationId: 'a' }], [tripTo('b', 7)]].map((trips) => ({
    trips,
  })),
)('refuses the stored trips $trips', ({ trips }) =>
  expect(recentTripsKind.fields.trips(trips)).toBe(false),
);
