import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { placesNear } from './places-near';

const tajrish = stationOf(frozenBundle, 'tajrish');
const place = (id, category, nearestStationId?, distanceM?) => ({
  ...{ id, category, nearestStationId, distanceM },
  ...{ lat: tajrish.lat + 0.001, lng: tajrish.lng },
});

it("groups a station's places, measuring any that the bundle did not", () => {
  const places = [
    place('far', 'medical', 'tajrish', 900),
    place('gym', 'sport', 'tajrish', 500),
    place('unplaced', 'medical'),
    place('elsewhere', 'entertainment', 'gheytariyeh', 50),
  ];
  const near = placesNear({ ...frozenBundle, places }, tajrish);
  expect(near.map((each) => `${each.place.id} ${each.metres}`)).toEqual([
    'unplaced 111',
    'far 900',
    'gym 500',
  ]);
});

it('leaves out a town 21 km away, though no station is nearer to it', () => {
  const near = placesNear(frozenBundle, stationOf(frozenBundle, 'kahrizak'));
  const all = frozenBundle.places.filter(
    ({ nearestStationId }) => nearestStationId === 'kahrizak',
  );
  expect(all.some(({ distanceM }) => distanceM > 20_000)).toBe(true);
  expect(near.map(({ place }) => place)).toEqual(
    all.filter(({ distanceM }) => distanceM <= 2000),
  );
});
