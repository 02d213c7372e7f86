import { formatServiceTime, LAST_SERVICE_MINUTE } from '@/core/domain/minutes';

import type { Line, StopPattern } from './bundle';
import { type Faults, type Network, repeatFaults } from './bundle-fault';
import { DAY_TYPES } from './day-type';

/** A station's place on a line, counted from the line's first station. */
type PlaceOnLine = (lineId: string, stationId: string) => number | undefined;

const rises = (values: readonly number[]): boolean =>
  values.every((value, index) => index === 0 || value > values[index - 1]);

const rideName = (lineId: string, from: string, to: string): string =>
  `ride from ${from} to ${to} on line ${lineId}`;

function patternCause(
  { lineId, stationIds, offsets, starts }: StopPattern,
  placeOn: PlaceOnLine,
): string | undefined {
  const places = stationIds.map((id) => placeOn(lineId, id) ?? -1);
  if (places.includes(-1)) {
    return `${stationIds[places.indexOf(-1)]} is not on line ${lineId}`;
  }
  if (!rises(places) && !rises(places.reverse())) {
    return `the stops are not in the order of line ${lineId}`;
  }
  if (offsets.length !== stationIds.length) {
    return `${stationIds.length} stops have ${offsets.length} offsets`;
  }
  if (offsets[0] !== 0 || !rises(offsets)) {
    return 'the offsets must start at 0 and rise';
  }
  const days = DAY_TYPES.map((dayType) => starts[dayType]);
  if (!days.every(rises)) return 'the start times must rise';
  if (days.every((times) => times.length === 0)) return 'it has no trains';
  const lastStart = Math.max(...days.map((times) => times.at(-1) ?? 0));
  if (lastStart + offsets[offsets.length - 1] > LAST_SERVICE_MINUTE) {
    return `a train runs past ${formatServiceTime(LAST_SERVICE_MINUTE)}`;
  }
}

/** The rides that a route can be costed by. */
function costedRides(network: Network): Set<string> {
  const rides = new Set<string>();
  for (const { lineId, stationIds, express, starts } of network.timetable) {
    if (express || starts.SAT_WED.length === 0) continue;
    for (let stop = 1; stop < stationIds.length; stop++) {
      rides.add(rideName(lineId, stationIds[stop - 1], stationIds[stop]));
    }
  }
  return rides;
}

function* gapFaults(
  { id, stationIds }: Line,
  lineIndex: number,
  rides: ReadonlySet<string>,
  remedy: string,
): Faults {
  for (let stop = 1; stop < stationIds.length; stop++) {
    const [one, other] = [stationIds[stop - 1], stationIds[stop]];
    for (const ride of [rideName(id, one, other), rideName(id, other, one)]) {
      if (rides.has(ride)) continue;
      const path = ['lines', lineIndex, 'stationIds', stop];
      yield { path, cause: `there is no ${ride}: ${remedy}` };
    }
  }
}

function* patternFaults(
  path: readonly PropertyKey[],
  patterns: readonly StopPattern[],
  placeOn: PlaceOnLine,
): Faults {
  for (const [index, pattern] of patterns.entries()) {
    const cause = patternCause(pattern, placeOn);
    if (cause) yield { path: [...path, 'timetable', index], cause };
  }
}

/** Trains and edges follow their lines, and join all neighbours both ways. */
export function* rideFaults(network: Network): Faults {
  const places = new Map(
    network.lines.map(({ id, stationIds }) => [
      id,
      new Map(stationIds.map((stationId, place) => [stationId, place])),
    ]),
  );
  const placeOn: PlaceOnLine = (lineId, id) => places.get(lineId)?.get(id);
  yield* patternFaults([], network.timetable, placeOn);
  for (const [index, service] of (network.specialServices ?? []).entries()) {
    yield* patternFaults(
      ['specialServices', index],
      service.timetable,
      placeOn,
    );
  }

  const timetabled = new Set(network.timetable.map(({ lineId }) => lineId));
  const stated = network.edges.map((edge) =>
    rideName(edge.lineId, edge.fromStationId, edge.toStationId),
  );
  yield* repeatFaults(['edges'], stated);
  for (const [index, edge] of network.edges.entries()) {
    const path = ['edges', index];
    const from = placeOn(edge.lineId, edge.fromStationId) ?? NaN;
    const to = placeOn(edge.lineId, edge.toStationId) ?? NaN;
    if (Math.abs(from - to) !== 1) {
      yield { path, cause: `the ${stated[index]} is not between neighbours` };
    }
    if (timetabled.has(edge.lineId)) {
      const cause = `line ${edge.lineId} has a timetable, so it takes no ride minutes`;
      yield { path, cause };
    }
  }

  const rides = new Set([...costedRides(network), ...stated]);
  for (const [index, line] of network.lines.entries()) {
    const hasTrains = timetabled.has(line.id);
    const remedy = hasTrains
      ? 'an ordinary Saturday-to-Wednesday train must call at both'
      : 'a line with no timetable needs ride minutes';
    yield* gapFaults(line, index, rides, remedy);
    if (!hasTrains && line.timetableDate !== null) {
      const cause = `line ${line.id} has a timetable date but no trains`;
      yield { path: ['lines', index], cause };
    }
  }
}
