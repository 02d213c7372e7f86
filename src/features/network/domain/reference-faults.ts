import { type Faults, type Network, repeatFaults } from './bundle-fault';

const LISTS_WITH_IDS = [
  'lines',
  'stations',
  'places',
  'taxiRoutes',
  'busRoutes',
] as const;

function* duplicateFaults(network: Network): Faults {
  for (const list of LISTS_WITH_IDS) {
    const ids = network[list].map(({ id }) => `the id "${id}"`);
    yield* repeatFaults([list], ids);
  }
  const codes = network.facilities.map(({ code }) => `the code "${code}"`);
  yield* repeatFaults(['facilities'], codes);
  const dates = network.holidays.map(({ date }) => date);
  yield* repeatFaults(['holidays'], dates);
}

function unknownAmong(
  kind: string,
  known: readonly string[],
): (path: PropertyKey[], ids: readonly (string | undefined)[]) => Faults {
  const knownIds = new Set(known);
  return function* (path, ids) {
    for (const [index, id] of ids.entries()) {
      if (id !== undefined && !knownIds.has(id)) {
        yield { path: [...path, index], cause: `unknown ${kind} "${id}"` };
      }
    }
  };
}

/** Every id is defined once, and every id that is used is defined. */
export function* referenceFaults(network: Network): Faults {
  yield* duplicateFaults(network);
  const column = <Item, Key extends keyof Item>(
    items: Item[],
    key: Key,
  ): Item[Key][] => items.map((item) => item[key]);
  const stations = unknownAmong('station', column(network.stations, 'id'));
  const lines = unknownAmong('line', column(network.lines, 'id'));
  const codes = unknownAmong('facility', column(network.facilities, 'code'));

  for (const [index, line] of network.lines.entries()) {
    const path = ['lines', index, 'stationIds'];
    yield* stations(path, line.stationIds);
    yield* repeatFaults(path, line.stationIds);
  }
  for (const [index, station] of network.stations.entries()) {
    const linesPath = ['stations', index, 'lineIds'];
    yield* lines(linesPath, station.lineIds);
    yield* repeatFaults(linesPath, station.lineIds);
    const codesPath = ['stations', index, 'facilityCodes'];
    yield* codes(codesPath, station.facilityCodes);
    yield* repeatFaults(codesPath, station.facilityCodes);
  }
  yield* lines(['timetable'], column(network.timetable, 'lineId'));
  for (const [index, pattern] of network.timetable.entries()) {
    yield* stations(['timetable', index, 'stationIds'], pattern.stationIds);
  }
  yield* lines(['edges'], column(network.edges, 'lineId'));
  yield* stations(['edges'], column(network.edges, 'fromStationId'));
  yield* stations(['edges'], column(network.edges, 'toStationId'));
  yield* lines(['transfers'], column(network.transfers, 'fromLineId'));
  yield* lines(['transfers'], column(network.transfers, 'toLineId'));
  yield* stations(['transfers'], column(network.transfers, 'stationId'));
  yield* stations(['places'], column(network.places, 'nearestStationId'));
  yield* stations(['taxiRoutes'], column(network.taxiRoutes, 'stationId'));
  yield* stations(['busRoutes'], column(network.busRoutes, 'stationId'));
  yield* stations(['entrances'], column(network.entrances ?? [], 'stationId'));
}
