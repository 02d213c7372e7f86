import { shippedBundle } from '@/features/network/data/shipped-bundle';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { frozenBundle } from '@/testing/frozen-bundle';

import { find } from './find';
import absent from './fixtures/absent-places.json';
import queries from './fixtures/place-queries.json';

const sureIn = (bundle, text, options?) =>
  find(bundle, text, options).filter(({ isSimilar }) => !isSimilar);
const firstPlace = (bundle, text) =>
  find(bundle, text, { first: 'place' })[0].place?.name;

test('what riders type ranks its place first', () => {
  const misses = queries.filter(
    ({ q, first }) => firstPlace(frozenBundle, q) !== first,
  );
  expect(misses).toEqual([]);
});

test('the palace comes before the town of its name', () => {
  expect(find(frozenBundle, 'Golestan palace')[0].place.name).toBe(
    'کاخ گلستان',
  );
});

describe.each([
  ['with English names', frozenBundle],
  ['without English names', firstRelease],
])('%s', (_, bundle) => {
  test.each([
    ['Rajaei heart hospital', /^بیمارستان قلب رجایی/],
    ['Noor eye hospital', /چشم‌پزشکی نور/],
    ['Baqiyatallah hospital', /^بیمارستان بقیه‌الله/],
    ['Vanak', /ونک/],
    ['Darband', /دربند/],
  ])('%s is found', (text, name) => {
    expect(find(bundle, text)[0].place.name).toMatch(name);
  });

  test.each([
    ['hospital', /^بیمارستان /],
    ['hosp', /^بیمارستان /],
    ['بیمارستانها', /^بیمارستان /],
    ['parks', /^(پارک|بوستان) /],
    ['universities', /^دانشگاه /],
  ])('"%s" finds all of that kind', (text, name) => {
    const all = bundle.places.filter((place) => name.test(place.name));
    expect(all.length).toBeGreaterThan(40);
    expect(sureIn(bundle, text).map(({ place }) => place)).toEqual(
      expect.arrayContaining(all),
    );
  });

  test('a place that is not in the data gives only similar results', () => {
    expect(absent.filter((text) => sureIn(bundle, text).length > 0)).toEqual(
      [],
    );
  });
});

test.each([
  ['a word that the name lacks', 'Vanak hospital', 'Vanak'],
  ['"metro" beside a place', 'Vanak metro', 'Vanak'],
  ['a word that only starts the name', 'Pars hospital', 'Parsian Hospital'],
])('%s makes it only similar', (_, text, name) => {
  const found = find(frozenBundle, text).find(
    ({ place }) => place?.nameEn === name,
  );
  expect(found.isSimilar).toBe(true);
});

test('a name in another spelling only resembles the start of a longer one', () => {
  expect(sureIn(frozenBundle, 'karadj').map(({ kind }) => kind)).toEqual([
    'station',
  ]);
});

test.each([
  ['Golhak', 'qolhak'],
  ['miramad', 'mirdamad'],
  ['khajeh andollah ansari', 'khajeh-abdollah-e-ansari'],
])(
  'no street or suburb hides the station that "%s" nearly spells',
  (text, id) => {
    const ids = find(shippedBundle, text).map(({ station }) => station?.id);
    expect(ids.slice(0, 2)).toContain(id);
  },
);

test('a respelt word finds every name that holds it', () => {
  const all = frozenBundle.places.filter(({ name }) =>
    name.includes('بقیه‌الله'),
  );
  expect(all).toHaveLength(5);
  expect(
    sureIn(frozenBundle, 'Baqiyatallah').map(({ place }) => place),
  ).toEqual(expect.arrayContaining(all));
});

test('a place comes with its nearest station and the distance', () => {
  const [{ kind, station, metres }] = find(frozenBundle, 'بیمارستان ابن سینا');
  expect([kind, station.id, Math.round(metres / 10) * 10]).toEqual([
    'place',
    'sadeghiyeh',
    590,
  ]);
});

test('putting a kind first loses nothing, and leaves the similar last', () => {
  const plain = find(frozenBundle, 'Azadi');
  const placesFirst = find(frozenBundle, 'Azadi', { first: 'place' });
  const similar = placesFirst.map(({ isSimilar }) => isSimilar);
  expect([plain[0].kind, placesFirst[0].kind]).toEqual(['station', 'place']);
  expect(placesFirst).toHaveLength(plain.length);
  expect(similar).toContain(true);
  expect(similar).toEqual([...similar].sort());
});

test.each(['', ' ', 'qwerty', 'ققققق', '.*'])('"%s" finds nothing', (text) => {
  expect(find(frozenBundle, text)).toEqual([]);
});
