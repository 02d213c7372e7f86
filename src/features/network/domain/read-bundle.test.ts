import * as fc from 'fast-check';

import { frozenBundle } from '@/testing/frozen-bundle';

import { readBundle } from './read-bundle';

const text = JSON.stringify(frozenBundle);

function readEdited(edit) {
  const bundle = JSON.parse(text);
  edit(bundle);
  return readBundle(JSON.stringify(bundle));
}

/** Adds a replacement of line 1 for each set of changes. */
const special =
  (...changes) =>
  (it) =>
    (it.specialServices = changes.map((change, at) => ({
      id: `s${at}`,
      labelFa: 'ویژه',
      labelEn: 'Special',
      fromDate: '2027-03-21',
      untilDate: '2027-03-22',
      effect: 'replaces',
      lineIds: ['1'],
      timetable: [],
      ...change(it),
    })));

const edge = (fromStationId, toStationId) => ({
  fromStationId,
  toStationId,
  lineId: '1',
  rideMinutes: 2,
});

test('the shipped bundle is read as it is', () => {
  expect(readBundle(text)._unsafeUnwrap()).toEqual(frozenBundle);
});

test('a field that a later release adds is passed over', () => {
  const read = readEdited((it) => (it.stations[0].exits = 3));
  expect(read._unsafeUnwrap()).toEqual(frozenBundle);
});

test.each([
  ['<html>Sign in to the Wi-Fi</html>', 'notJson'],
  ['{"format":1,"meta"', 'notJson'],
  ['{"format":2,"meta":"anything"}', 'newerFormat'],
  ['{"format":1}', 'invalid'],
  ['null', 'invalid'],
  ['[]', 'invalid'],
])('%s fails as %s', (body, kind) => {
  expect(readBundle(body)._unsafeUnwrapErr().kind).toBe(kind);
});

test.each([
  [
    'edges[0]: unknown station "x"',
    (it) => it.edges.push(edge('tajrish', 'x')),
  ],
  [
    'is not between neighbours',
    (it) => it.edges.push(edge('tajrish', 'shahed')),
  ],
  [
    'takes no ride minutes',
    (it) => it.edges.push(edge('tajrish', 'gheytariyeh')),
  ],
  ['"tajrish" is listed twice', (it) => it.stations.push(it.stations[0])],
  ['unknown line "x"', (it) => (it.timetable[0].lineId = 'x')],
  ['unknown facility "x"', (it) => it.stations[0].facilityCodes.push('x')],
  ['places[0]: unknown station', (it) => (it.places[0].nearestStationId = 'x')],
  [
    'stations[0].nameEn: Must not be blank',
    (it) => (it.stations[0].nameEn = ' '),
  ],
  [
    'names the lines 1, 2 but is on 1',
    (it) => it.stations[0].lineIds.push('2'),
  ],
  ['karaj is not on line 1', (it) => (it.timetable[0].stationIds[1] = 'karaj')],
  ['not in the order of line 1', (it) => it.timetable[0].stationIds.sort()],
  ['stops have 2 offsets', (it) => (it.timetable[0].offsets.length = 2)],
  [
    'offsets must start at 0 and rise',
    (it) => (it.timetable[0].offsets[1] = 0),
  ],
  ['start times must rise', (it) => it.timetable[0].starts.THU.push(0)],
  ['runs past 47:59', (it) => it.timetable[0].starts.THU.push(2879)],
  ['must call at both', (it) => it.timetable.pop()],
  ['needs ride minutes', (it) => (it.timetable = [])],
  ['there is no walk time at', (it) => it.transfers.pop()],
  [
    'two different lines',
    (it) => (it.transfers[0].toLineId = it.transfers[0].fromLineId),
  ],
  [
    'at least 100 m apart',
    ({ stations: [one, two] }) =>
      Object.assign(two, { lat: one.lat, lng: one.lng + 0.001 }),
  ],
  ['before it starts', special(() => ({ untilDate: '2027-03-20' }))],
  ['over the limit of 366', special(() => ({ untilDate: '2072-03-22' }))],
  ['"x" is not a line', special(() => ({ lineIds: ['x'] }))],
  ['it adds no trains', special(() => ({ effect: 'adds' }))],
  [
    's0 already replaces line 1',
    special(
      () => ({}),
      () => ({ fromDate: '2027-03-22' }),
    ),
  ],
  [
    '"s0" is listed twice',
    special(
      () => ({}),
      () => ({ id: 's0' }),
    ),
  ],
  [
    'line 1 is not one of its lines',
    special((it) => ({ lineIds: ['2'], timetable: [it.timetable[0]] })),
  ],
  [
    'specialServices[0].timetable[0]: x is not on line 1',
    special((it) => ({
      timetable: [{ ...it.timetable[0], stationIds: ['x', 'y'] }],
    })),
  ],
  ['km apart', (it) => (it.stations[0].lat = 0)],
  ['is not on the map', (it) => it.schematic.stations.pop()],
  [
    'stations: 3001 entries are over the limit',
    (it) => (it.stations.length = 3001),
  ],
  ['a list of 40000 entries', (it) => (it.schematic.bends.length = 40_000)],
  [
    '300000 entries in all',
    (it) => it.stations.forEach(({ aliases }) => (aliases.length = 3000)),
  ],
])('a bundle is refused for: %s', (cause, edit) => {
  expect(readEdited(edit)._unsafeUnwrapErr()).toEqual({
    kind: 'invalid',
    cause: expect.stringContaining(cause),
  });
});

test('no damage to a bundle makes the reading throw', () => {
  const values = fc.constantFrom(null, -1, 0, 1.5, '', '1', 'tajrish', [], {});
  const steps = fc.array(fc.nat(), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(steps, values, (path, value) => {
      const read = readEdited((bundle) => {
        let [parent, key] = [{ bundle }, 'bundle'];
        for (const step of path) {
          const keys =
            typeof parent[key] === 'object' ? Object.keys(parent[key]) : [];
          if (keys.length === 0) break;
          [parent, key] = [parent[key], keys[step % keys.length]];
        }
        parent[key] = value;
      });
      expect(
        read.match(
          () => 'read',
          ({ cause }) => cause,
        ),
      ).not.toBe('');
    }),
    { seed: 7, numRuns: 100 },
  );
});
