import { frozenBundle } from '@/testing/frozen-bundle';

import queries from './fixtures/place-queries.json';
import { searchPlaces } from './search-places';

const namesFor = (query) =>
  searchPlaces(frozenBundle, query).map(({ name }) => name);

test.each(queries)('$q finds $first first', ({ q, first }) => {
  expect(namesFor(q)[0]).toBe(first);
});

test('every place ranks first for its own name', () => {
  const names = frozenBundle.places.map(({ name }) => name);
  expect(names.filter((name) => namesFor(name)[0] !== name)).toEqual([]);
});

test('an English word for a kind of place finds all of that kind', () => {
  const hospitals = frozenBundle.places.filter(({ name }) =>
    name.startsWith('بیمارستان'),
  );
  expect(hospitals.length).toBeGreaterThan(100);
  expect(searchPlaces(frozenBundle, 'hospital')).toEqual(
    expect.arrayContaining(hospitals),
  );
});

test.each(['', ' ', 'qwerty', 'ققققق', '.*'])(
  '"%s" finds no place',
  (query) => {
    expect(namesFor(query)).toEqual([]);
  },
);

test('a kind of place is not dropped to match a stray word', () => {
  expect(namesFor('Ministry of Oil')).not.toContain('میدان اول قائم');
});

test('a bundle without places finds none', () => {
  expect(searchPlaces({ ...frozenBundle, places: [] }, 'پارک')).toEqual([]);
});
