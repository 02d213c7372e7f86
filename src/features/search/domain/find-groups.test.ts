import { places as labels } from '@/core/i18n/catalogues/places';
import { PLACE_CATEGORIES } from '@/features/network/domain/place-category';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { find } from './find';
import { settle } from './settle';

const sureFor = (text, options?) =>
  find(bundle, text, options).filter(({ isSimilar }) => !isSimilar);
const idsFor = (text, options?) =>
  sureFor(text, options).map(({ station }) => station.id);
const lineOf = (id) => bundle.lines.find((line) => line.id === id).stationIds;

test.each(
  PLACE_CATEGORIES.flatMap((category) => [
    [labels.en[category], category],
    [labels.fa[category], category],
  ]).concat([
    ['مراکز درمانی', 'medical'],
    ['historic places', 'historical'],
    ['sports', 'sport'],
  ]),
)('"%s" finds its category and no more', (text, category) => {
  expect(sureFor(text).map(({ place }) => place)).toEqual(
    bundle.places.filter((place) => place.category === category),
  );
});

test.each([
  'Line 3',
  'line3',
  'خط ۳',
  'خط سه',
  'Line three stations',
  'khat 3',
])('"%s" finds that line in running order', (text) => {
  expect(idsFor(text)).toEqual(lineOf('3'));
  expect(settle(bundle, text)).toBeNull();
});

test('a line takes in its branch, and a branch is found alone', () => {
  expect(idsFor('Line 1')).toContain('parand');
  expect(idsFor('Line 1 Parand branch')).toEqual(lineOf('1-parand'));
});

test('a line beside a name only says where it is', () => {
  expect(settle(bundle, 'Tajrish line 1').station.id).toBe('tajrish');
  expect(find(bundle, 'Line 9')).toEqual([]);
});

test('a facility finds its stations only where that is asked for', () => {
  const withAtm = bundle.stations
    .filter(({ facilityCodes }) => facilityCodes.includes('atm'))
    .map(({ id }) => id);
  expect(idsFor('خودپرداز', { findsFacilities: true })).toEqual(withAtm);
  expect(idsFor('خودپرداز')).toEqual([]);
});
