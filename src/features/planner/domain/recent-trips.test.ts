import { frozenBundle } from '@/testing/frozen-bundle';

import { foundTrips, recentTripsKind, withRecent } from './recent-trips';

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

it('hides a trip whose station is gone, and keeps the station of a place that is', () => {
  const found = foundTrips(frozenBundle, [
    tripTo('gone'),
    tripTo('karaj', 'gone'),
  ]);
  expect(found).toMatchObject([
    [{ station: { id: 'tajrish' } }, { station: { id: 'karaj' }, place: null }],
  ]);
});

it.each(
  [null, [null], [{ fromStationId: 'a' }], [tripTo('b', 7)]].map((trips) => ({
    trips,
  })),
)('refuses the stored trips $trips', ({ trips }) =>
  expect(recentTripsKind.fields.trips(trips)).toBe(false),
);
