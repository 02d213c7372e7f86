import { oncePer } from '@/core/domain/once-per';

import type { Bundle, Line, Place, Station } from './bundle';

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

const stationsById = oncePer((bundle: Bundle) => byId(bundle.stations));
const linesById = oncePer((bundle: Bundle) => byId(bundle.lines));

/** For an id from outside the bundle: a link, a stored record, a request. */
export function findStation(
  bundle: Bundle,
  id: string | null | undefined,
): Station | undefined {
  return id == null ? undefined : stationsById(bundle).get(id);
}

/** With no id, the places are not read, and so not parsed. */
export function findPlace(
  bundle: Bundle,
  id: string | null | undefined,
): Place | undefined {
  return id ? bundle.places.find((place) => place.id === id) : undefined;
}

/** For an id from the bundle itself, which validation has vouched for. */
export function stationOf(bundle: Bundle, id: string): Station {
  const station = findStation(bundle, id);
  if (!station) throw new Error(`The bundle has no station "${id}"`);
  return station;
}

/** For an id from the bundle itself, which validation has vouched for. */
export function lineOf(bundle: Bundle, id: string): Line {
  const line = linesById(bundle).get(id);
  if (!line) throw new Error(`The bundle has no line "${id}"`);
  return line;
}

/** The end of the line that a ride from one station to another heads for. */
export function terminusTowards(
  line: Line,
  fromStationId: string,
  toStationId: string,
): string {
  const { stationIds } = line;
  return stationIds.indexOf(toStationId) > stationIds.indexOf(fromStationId)
    ? stationIds[stationIds.length - 1]
    : stationIds[0];
}

/** The first line of each number, which stands for its branches. */
export function oneLinePerNumber(lines: readonly Line[]): Line[] {
  return lines
    .filter(
      (line) => line === lines.find(({ number }) => number === line.number),
    )
    .sort((a, b) => a.number - b.number);
}
