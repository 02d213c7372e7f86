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

it("keeps the search's ranking for a query", () => {
  expect(listStations(bundle, 'en', 'Shahr-e Rey')[0].station.id).toBe(
    'shahr-e-rey',
  );
});
