import type { Bundle } from './bundle';
import { type Faults, repeatFaults } from './bundle-fault';

const LISTS_WITH_IDS = [
  'lines',
  'stations',
  'places',
  'taxiRoutes',
  'busRoutes',
] as const;

function* duplicateFaults(bundle: Bundle): Faults {
  for (const list of LISTS_WITH_IDS) {
    const ids = bundle[list].map(({ id }) => `the id "${id}"`);
    yield* repeatFaults([list], ids);
  }
  const codes = bundle.facilities.map(({ code }) => `the code "${code}"`);
  yield* repeatFaults(['facilities'], codes);
  const dates = bundle.holidays.map(({ date }) => date);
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
export function* referenceFaults(bundle: Bundle): Faults {
  yield* duplicateFaults(bundle);
  const column = <Item, Key extends keyof Item>(
    items: Item[],
    key: Key,
  ): Item[Key][] => items.map((item) => item[key]);
  const stations = unknownAmong('station', column(bundle.stations, 'id'));
  const lines = unknownAmong('line', column(bundle.lines, 'id'));
  const codes = unknownAmong('facility', column(bundle.facilities, 'code'));

  for (const [index, line] of bundle.lines.entries()) {
    const path = ['lines', index, 'stationIds'];
    yield* stations(path, line.stationIds);
    yield* repeatFaults(path, line.stationIds);
  }
  for (const [index, station] of bundle.stations.entries()) {
    const linesPath = ['stations', index, 'lineIds'];
    yield* lines(linesPath, station.lineIds);
    yield* repeatFaults(linesPath, station.lineIds);
    const codesPath = ['stations', index, 'facilityCodes'];
    yield* codes(codesPath, station.facilityCodes);
    yield* repeatFaults(codesPath, station.facilityCodes);
  }
  yield* lines(['timetable'], column(bundle.timetable, 'lineId'));
  for (const [index, pattern] of bundle.timetable.entries()) {
    yield* stations(['timetable', index, 'stationIds'], pattern.stationIds);
  }
  yield* lines(['edges'], column(bundle.edges, 'lineId'));
  yield* stations(['edges'], column(bundle.edges, 'fromStationId'));
  yield* stations(['edges'], column(bundle.edges, 'toStationId'));
  yield* lines(['transfers'], column(bundle.transfers, 'fromLineId'));
  yield* lines(['transfers'], column(bundle.transfers, 'toLineId'));
  yield* stations(['transfers'], column(bundle.transfers, 'stationId'));
  yield* stations(['places'], column(bundle.places, 'nearestStationId'));
  yield* stations(['taxiRoutes'], column(bundle.taxiRoutes, 'stationId'));
  yield* stations(['busRoutes'], column(bundle.busRoutes, 'stationId'));
}
