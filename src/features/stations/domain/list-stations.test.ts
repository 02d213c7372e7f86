import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { listStations } from './list-stations';

it('lists every station for a blank query', () => {
  expect(listStations(bundle, 'en', '  ').length).toBe(bundle.stations.length);
});

it("orders by each language's own alphabet", () => {
  const stations = [
    { nameFa: 'گلشهر', nameEn: 'Golshahr' },
    { nameFa: 'تجریش', nameEn: 'Tajrish' },
    { nameFa: 'مولوی', nameEn: 'Mowlavi' },
    { nameFa: 'پرند', nameEn: 'Parand' },
  ];
  const orderIn = (language) =>
    listStations({ ...bundle, stations }, language, '').map(
      ({ station }) => station.nameEn,
    );
  expect(orderIn('en')).toEqual(['Golshahr', 'Mowlavi', 'Parand', 'Tajrish']);
  expect(orderIn('fa')).toEqual(['Parand', 'Tajrish', 'Golshahr', 'Mowlavi']);
});

const firstFor = (query, data = bundle) => {
  const [{ station, found, isSimilar }] = listStations(data, 'en', query);
  return [station.id, found.place?.name, isSimilar];
};

it.each([
  ['Vanak', 'shahid-haghani', 'ونک'],
  ['ونک', 'shahid-haghani', 'ونک'],
  ['Darband', 'tajrish', 'دربند'],
  ['بیمارستان ابن سینا', 'sadeghiyeh', 'بیمارستان ابن سینا'],
])(
  'gives for %s the station nearest to it, and the place',
  (query, ...found) => {
    expect(firstFor(query)).toEqual([...found, false]);
  },
);

it('finds the station near a place that has no English name', () => {
  expect(firstFor('Darband', firstRelease)[0]).toBe('tajrish');
});

it('lists a station once, as itself, though places share its name', () => {
  const found = listStations(bundle, 'en', 'Tajrish');
  const tajrish = found.filter(({ station }) => station.id === 'tajrish');
  expect(tajrish).toEqual([found[0]]);
  expect(found[0].found.kind).toBe('station');
});

it('puts Sayyad Shirazi first for "Sayad"', () => {
  expect(listStations(bundle, 'en', 'Sayad')[0].station.nameEn).toBe(
    'Shahid Sayyad Shirazi',
  );
});

it('keeps Shohada-ye Kan in the list while its name is typed', () => {
  const name = 'Shohada-ye Kan';
  for (let length = 3; length <= name.length; length += 1) {
    const found = listStations(bundle, 'en', name.slice(0, length));
    expect(found.map(({ station }) => station.nameEn)).toContain(name);
  }
});

it("keeps the search's ranking for a query", () => {
  expect(listStations(bundle, 'en', 'Shahr-e Rey')[0].station.id).toBe(
    'shahr-e-rey',
  );
});
