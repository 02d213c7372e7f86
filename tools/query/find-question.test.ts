import { shippedBundle as bundle } from '@/features/network/data/shipped-bundle';

import { findQuestion, searchQuestion } from './find-question';

const firstFor = (text) => findQuestion({ bundle }, text).results[0];

test('a street gives its stations in order, and no one station', () => {
  expect(firstFor('Keshavarz Boulevard')).toEqual({
    kind: 'street',
    id: 'بلوار کشاورز',
    nameFa: 'بلوار کشاورز',
    nameEn: 'Keshavarz Boulevard',
    lat: expect.closeTo(35.71, 1),
    lng: expect.closeTo(51.4, 1),
    stations: ['bustan-e-laleh', 'meydan-e-valiasr'],
    similar: false,
  });
});

test('a street with no station gives the nearest apart', () => {
  expect(firstFor('بلوار فردوس')).toMatchObject({
    stations: [],
    nearest: 'sadeghiyeh',
  });
});

test('coordinates give a pin, named after its street', () => {
  expect(firstFor('35.7045, 51.4058')).toMatchObject({
    kind: 'pin',
    nameEn: 'Valiasr Street',
    lat: 35.7045,
    station: 'teatr-e-shahr',
  });
});

test('a search for stations takes in those along a street', () => {
  const { stations } = searchQuestion({ bundle }, 'خیابان جمهوری');
  expect(stations).toEqual(expect.arrayContaining(['saadi', 'baharestan']));
});
