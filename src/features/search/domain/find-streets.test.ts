import { shippedBundle as bundle } from '@/features/network/data/shipped-bundle';
import { metresToStreet, streetsOf } from '@/features/network/domain/streets';
import { frozenBundle } from '@/testing/frozen-bundle';

import { find } from './find';
import queries from './fixtures/street-queries.json';
import { settle } from './settle';
import { stationsAlong, stationsFor } from './street-stations';

const idsAlong = (text) =>
  stationsAlong(bundle, find(bundle, text)[0].street).map(({ id }) => id);

test('what riders type ranks its street first, and is never settled', () => {
  const misses = queries.filter(({ q, first, station }) => {
    const [{ street, isSimilar }] = find(bundle, q);
    const isRight = street?.name === first && !isSimilar;
    return !isRight || (station && !idsAlong(q).includes(station));
  });
  expect(misses).toEqual([]);
  expect(queries.filter(({ q }) => settle(bundle, q))).toEqual([]);
});

test('no main road is settled by its name, and each is offered', () => {
  const roads = streetsOf(bundle).filter(
    ({ name, roadClass }) =>
      roadClass !== 'tertiary' && /^(خیابان|بلوار|بزرگراه) /.test(name),
  );
  const faults = roads.flatMap((road) =>
    [road.name, road.nameEn ?? road.name].filter(
      (name) =>
        settle(bundle, name) ||
        !find(bundle, name).some(
          ({ street, isSimilar }) => street === road && !isSimilar,
        ),
    ),
  );
  expect(roads.length).toBeGreaterThan(500);
  expect(faults).toEqual([]);
});

test.each([
  [
    'Valiasr street',
    'meydan-e-jahad meydan-e-valiasr teatr-e-shahr moniriyeh mahdiyeh rah-ahan',
  ],
  [
    'Resalat Expressway',
    'mosalla sarsabz daneshgah-e-elm-o-sanat shahid-bagheri tehranpars',
  ],
  [
    'خیابان آزادی',
    'ostad-moin doctor-habibollah shademan towhid meydan-e-enghelab',
  ],
])('%s has its stations from the north or the west', (text, ids) => {
  expect(idsAlong(text).join(' ')).toBe(ids);
});

test('a street takes in the north and south halves that join it', () => {
  expect(idsAlong('خیابان مفتح')).toEqual([
    'shahid-beheshti',
    'shahid-mofattah',
    'shohada-ye-haftom-e-tir',
    'ayatollah-taleghani',
    'darvazeh-dolat',
  ]);
});

test('a station counts when its address names the street, but not something else of that name', () => {
  const [{ street }] = find(bundle, 'Basij Expressway');
  const takhti = stationsAlong(bundle, street).find(
    ({ id }) => id === 'varzeshgah-e-takhti',
  );
  expect(metresToStreet(takhti, street)).toBeGreaterThan(1000);
  expect(idsAlong('Azadi Street')).not.toContain('mehrabad-1-2');
  expect(idsAlong('بزرگراه مدرس')).not.toContain(
    'daneshgah-e-tarbiat-modarres',
  );
});

test.each([
  ['only a namesake in Karaj', bundle, 'Baharestan Street', 'baharestan'],
  ['no streets', frozenBundle, 'Pasdaran Street', 'aghdasiyeh'],
])('where the map has %s, an address stands in', (_, data, text, id) => {
  const sure = find(data, text).filter(({ isSimilar }) => !isSimilar);
  expect(sure[0]).toMatchObject({ kind: 'station', isByAddress: true });
  expect(sure.slice(0, 2).map(({ station }) => station?.id)).toContain(id);
  expect(settle(data, text)).toBeNull();
});

test('a town after a street picks among its namesakes', () => {
  const nearestTo = (text) =>
    stationsFor(bundle, find(bundle, text)[0].street).stations[0];
  expect(nearestTo('خیابان طالقانی').lng).toBeGreaterThan(51.3);
  expect(nearestTo('خیابان طالقانی کرج').lng).toBeLessThan(51.1);
});

test('a street with no station offers the nearest, and says how far', () => {
  const [{ street }] = find(bundle, 'بلوار فردوس');
  const { stations, metresOff } = stationsFor(bundle, street);
  expect(stationsAlong(bundle, street)).toEqual([]);
  expect(metresOff).toBe(Math.round(metresToStreet(stations[0], street)));
});

test('a square that is a place is not offered again as a street', () => {
  const kinds = find(bundle, 'میدان ونک')
    .filter(({ place, street }) => (place ?? street)?.name === 'میدان ونک')
    .map(({ kind }) => kind);
  expect(kinds).toEqual(['place']);
});
