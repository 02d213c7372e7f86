import { schematicFaults } from './schematic-faults';

const at = (stationId) => ({ stationId, x: 0, y: 0 });
const bend = (lineId, afterStationId) => ({
  lineId,
  afterStationId,
  x: 0,
  y: 0,
});
const faultsOf = (stations, bends = []) =>
  schematicFaults({
    stations: [{ id: 'a' }, { id: 'b' }],
    lines: [{ id: '1', stationIds: ['a', 'b'] }],
    schematic: { stations: stations.map(at), bends },
  });

test('a map that places each station once has no fault', () => {
  expect(faultsOf(['a', 'b'], [bend('1', 'a')])).toEqual([]);
});

test('a missing, repeated or unknown station is a fault', () => {
  expect(faultsOf(['a', 'a', 'c'])).toEqual([
    'The map places station "a" twice',
    'The map places an unknown station "c"',
    'Station "b" is not on the map',
  ]);
});

test('a bend past the end of a line, or on no line, is a fault', () => {
  expect(faultsOf(['a', 'b'], [bend('1', 'b'), bend('2', 'a')])).toHaveLength(
    2,
  );
});
