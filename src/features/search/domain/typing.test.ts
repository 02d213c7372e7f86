import { frozenBundle } from '@/testing/frozen-bundle';

import { find } from './find';

const { stations, places } = frozenBundle;

/** The starts of a name that do not find it, once an earlier one has. */
function gapsIn(name, item) {
  const starts = [...name].map((_, at) => name.slice(0, at + 1));
  const isFound = starts.map((text) =>
    find(frozenBundle, text).some(
      ({ place, station }) => (place ?? station) === item,
    ),
  );
  return starts.filter((_, at) => !isFound[at] && at >= isFound.indexOf(true));
}

test('a station stays among the results all the while its name is typed', () => {
  expect(
    stations.flatMap((station) =>
      [station.nameFa, station.nameEn].flatMap((name) => gapsIn(name, station)),
    ),
  ).toEqual([]);
});

test('so does a place', () => {
  const sample = places.filter((_, at) => at % 25 === 0);
  expect(
    sample.flatMap((place) =>
      [place.name, place.nameEn].flatMap((name) => gapsIn(name, place)),
    ),
  ).toEqual([]);
});

test.each([
  ['Shohada-ye Kan', 'shohada-ye-kan'],
  ['Shohadaye Kan', 'shohada-ye-kan'],
  ['Sayad Shirazi', 'shahid-sayyad-shirazi'],
  ['Qeytarieh', 'gheytariyeh'],
  ['Emam Khomeini', 'imam-khomeini'],
  ['Meidan Enqelab', 'meydan-e-enghelab'],
  ['Tajrish metro station', 'tajrish'],
])('so does %s, though it is not spelt as on the signs', (text, id) => {
  const station = stations.find((each) => each.id === id);
  expect(gapsIn(text, station)).toEqual([]);
});
