import { shippedBundle } from '@/features/network/data/shipped-bundle';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { listPlaces, scopesOf } from './list-places';

const sureFor = (query, scope = 'all', language = 'en') =>
  listPlaces(bundle, language, query, scope)
    .filter(({ isSimilar, place }) => place && !isSimilar)
    .map(({ place }) => place.nameEn);
const named = (pattern) =>
  bundle.places
    .map(({ nameEn }) => nameEn)
    .filter((name) => pattern.test(name));

it('opens on the sights, or on everything when the data marks none', () => {
  expect(sureFor('', scopesOf(bundle)[0]).slice(0, 3)).toEqual([
    'Azadi Tower',
    'Bam-e Tehran',
    'Carpet Museum of Iran',
  ]);
  expect(scopesOf(firstRelease)[0]).toBe('all');
});

it.each(['en', 'fa'])('sorts numbers in names as numbers in %s', (language) => {
  const districts = sureFor('', 'administrative', language)
    .map((name) => Number(/^District (\d+) Municipality$/.exec(name)?.[1]))
    .filter(Boolean);
  expect(districts).toEqual(Array.from({ length: 22 }, (_, at) => at + 1));
});

it('narrows a search to a category', () => {
  expect(sureFor('Milad', 'medical')).toEqual(['Milad Hospital']);
});

it.each([
  ['Golestan palace', 'Golestan Palace'],
  ['Rajaei heart hospital', 'Rajaei Heart Hospital'],
  ['Noor eye hospital', 'Nour Eye Clinic'],
  ['Baqiyatallah hospital', 'Baghiyatollah Hospital'],
  ['پارک ملت', 'Mellat Park'],
])('finds "%s" first', (query, name) => {
  expect(sureFor(query)[0]).toBe(name);
});

it.each([
  ['Jordan', 'جردن', 'Jordan'],
  ['Gisha', 'گیشا', 'Gisha'],
  ['National Museum', 'موزه ملی', 'National Museum of Iran'],
  ["Sa'dabad", 'سعدآباد', 'Saadabad Palace Complex'],
  ['Tochal', 'توچال', 'Tochal Cable Car'],
  ['Iran Mall', 'ایران مال', 'Iran Mall'],
])('finds %s in either script', (latin, persian, name) => {
  expect([sureFor(latin)[0], sureFor(persian)[0]]).toEqual([name, name]);
});

it.each([
  ['hosp', /Hospital/],
  ['parks', /\bPark\b/],
])('finds every one of "%s"', (query, pattern) => {
  expect(named(pattern).length).toBeGreaterThan(57);
  expect(sureFor(query)).toEqual(expect.arrayContaining(named(pattern)));
});

it('can tell any two namesakes apart by category or nearest station', () => {
  for (const name of ['name', 'nameEn']) {
    const rows = listPlaces(bundle, 'en', '', 'all').map(({ place, station }) =>
      [place[name], place.category, station.id].join(),
    );
    expect(new Set(rows).size).toBe(bundle.places.length);
  }
});

it.each([
  ['فرودگاه امام', 'imam-khomeini-airport'],
  ['Karaj', 'karaj'],
])('leads with the station for "%s", which no place is called', (query, id) => {
  for (const data of [bundle, shippedBundle]) {
    expect(listPlaces(data, 'en', query, 'all')[0]).toMatchObject({
      kind: 'station',
      station: { id },
      isSimilar: false,
    });
  }
});

it('finds both airports, the place first', () => {
  const names = listPlaces(bundle, 'en', 'airport', 'all').map(
    ({ place, station }) => (place ?? station).nameEn,
  );
  expect(names[0]).toBe('Mehrabad Airport');
  expect(names).toContain('Imam Khomeini Airport');
});
