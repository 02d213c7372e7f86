import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { stationNearPlace } from '@/features/network/domain/distance';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { frozenBundle } from '@/testing/frozen-bundle';

import { wordsOf } from './fold-text';
import { settle } from './settle';

const lettersOf = (name) => wordsOf(name).join('');

test.each([
  ['بیمارستان ابن سینا', 'place', 'sadeghiyeh'],
  ['پارک ملت', 'place', 'shahid-sadr'],
  ['Pars Hospital', 'place', 'bustan-e-laleh'],
  ['Imam Khomeini', 'station', 'imam-khomeini'],
  ['Emam Khomeini', 'station', 'imam-khomeini'],
  ['Tajrish metro station', 'station', 'tajrish'],
  ['توپخانه', 'station', 'imam-khomeini'],
  ['Rajaei heart', 'place', 'shahid-haghani'],
])('"%s" needs no tap', (text, kind, id) => {
  expect(settle(frozenBundle, text)).toMatchObject({ kind, station: { id } });
});

test('a station beats a place, and a name beats an alias', () => {
  expect(settle(frozenBundle, 'Tajrish').kind).toBe('station');
  expect(settle(frozenBundle, 'Golestan Palace').kind).toBe('place');
});

test.each([
  ['nothing typed', ' '],
  ['the start of several names', 'Shahid'],
  ['namesakes', 'Alvand Hospital'],
  ['one result that is only similar', 'Jamshidieh zoo'],
  ['an old name that is now most of another', 'Azadi'],
])('the rider chooses after %s', (_, text) => {
  expect(settle(frozenBundle, text)).toBeNull();
});

test.each([
  ['a street that a name mentions', 'خیابان آزادی'],
  ['another such street', 'خیابان جمهوری'],
  ['a small part of one name', 'خانه'],
])('the rider chooses after %s, with or without a street map', (_, text) => {
  expect(settle(shippedBundle, text)).toBeNull();
  expect(settle(frozenBundle, text)).toBeNull();
});

test.each([
  ['گوهردشت', 'گوهردشت (کرج)'],
  ['رجائی شهر', 'گوهردشت (کرج)'],
  ['عظیمیه', 'عظیمیه (کرج)'],
  ['Azimieh Karaj', 'عظیمیه (کرج)'],
  ['محله عظیمیه', 'عظیمیه (کرج)'],
  ['مهرشهر', 'مهرشهر (کرج)'],
  ['فاز دو پرند', 'فاز ۲ پرند'],
])('"%s" is that part of its town', (text, name) => {
  expect(settle(shippedBundle, text).place.name).toBe(name);
});

test('coordinates are a pin with its nearest station, unless in another city', () => {
  expect(settle(frozenBundle, '۳۵٫۸۰۵، ۵۱٫۴۳۴')).toMatchObject({
    kind: 'pin',
    pin: { lat: 35.805, lng: 51.434 },
    station: { id: 'tajrish' },
  });
  expect(settle(frozenBundle, '32.6539, 51.666')).toBeNull();
});

test('every station is settled by its own names', () => {
  const astray = shippedBundle.stations.flatMap((station) =>
    [station.nameFa, station.nameEn].filter(
      (name) => settle(shippedBundle, name)?.station !== station,
    ),
  );
  expect(astray).toEqual([]);
});

test.each([
  ['Persian names', shippedBundle, 'name'],
  ['English names', shippedBundle, 'nameEn'],
  ['names in a bundle of the first release', firstRelease, 'name'],
])(
  'no place is led astray by its %s, and 9 in 10 need no tap',
  (_, bundle, field) => {
    const settled = bundle.places
      .filter((place) => place[field])
      .map((place) => ({
        place,
        name: place[field],
        found: settle(bundle, place[field]),
      }));
    const astray = settled.filter(({ place, name, found }) => {
      if (!found) return false;
      const { station } = found;
      const isItsName = [station.nameFa, station.nameEn]
        .map(lettersOf)
        .includes(lettersOf(name));
      return !isItsName && station !== stationNearPlace(bundle, place).station;
    });
    expect(astray.map(({ name }) => name)).toEqual([]);
    expect(
      settled.filter(({ found }) => found).length / settled.length,
    ).toBeGreaterThan(0.9);
  },
);
