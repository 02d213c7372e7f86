import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { listPlaces } from './list-places';
import { placesNear } from './places-near';

const tajrish = stationOf(frozenBundle, 'tajrish');
const { lat, lng } = tajrish;
const place = (id, name, category, nearestStationId?, distanceM?) => ({
  ...{ id, name, category, nearestStationId, distanceM },
  ...{ lat: lat + 0.001, lng },
});
const bundle = {
  ...frozenBundle,
  places: [
    place('far', 'درمانگاه قدس', 'medical', 'tajrish', 900),
    place('gym', 'ورزشگاه قدس', 'sport', 'tajrish', 500),
    place('unplaced', 'بیمارستان شهدا', 'medical'),
    place('elsewhere', 'پارک قیطریه', 'entertainment', 'gheytariyeh', 50),
  ],
};
const idsFor = (query, category) =>
  listPlaces(bundle, query, category).map(({ id }) => id);

it('lists places alphabetically until something is typed', () => {
  expect(idsFor('', null)).toEqual(['unplaced', 'elsewhere', 'far', 'gym']);
});

it('narrows by category, with or without a query', () => {
  expect(idsFor('', 'medical')).toEqual(['unplaced', 'far']);
  expect(idsFor('قدس', 'sport')).toEqual(['gym']);
});

it("groups a station's places, measuring any that the bundle did not", () => {
  const groups = placesNear(bundle, tajrish).map(({ category, places }) => [
    category,
    ...places.map((near) => `${near.place.id} ${near.metres}`),
  ]);
  expect(groups).toEqual([
    ['sport', 'gym 500'],
    ['medical', 'unplaced 111', 'far 900'],
  ]);
});
