import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import type {
  NearestStation,
  Position,
} from '@/features/network/domain/distance';
import {
  longitudeShrink,
  METRES_PER_DEGREE,
  metresToPaths,
} from '@/features/network/domain/path-distance';
import type { Path } from '@/features/network/domain/paths';
import {
  pathsOf,
  streetsOf,
  type Street,
} from '@/features/network/domain/streets';

import { wordRoles } from './common-words';
import { wordsOf } from './fold-text';

/** A station's point is the middle of a long platform, with ways out around it. */
const NEAR_METRES = 250;
/** What counts as near when no station is as close as that. */
const FAIRLY_NEAR_METRES = 400;
/** An address that names a street further off than this means a namesake. */
const NAMED_METRES = { street: 2000, expressway: 10_000 };
const JOINED_METRES = 700;

/** A text's words without their titles, which come and go. */
function plainWordsOf(text: string): string[] {
  const roles = wordRoles();
  return wordsOf(text).filter((word) => roles.get(word) !== 'title');
}

const addressWords = oncePer(({ address, addressEn }: Station) =>
  [address, addressEn ?? ''].map(plainWordsOf),
);

/** Each of a street's names as its letters alone, without "Street". */
function namesOf({ name, nameEn, aliases = [] }: Street): string[] {
  const roles = wordRoles();
  return [name, nameEn ?? '', ...aliases]
    .map((text) =>
      plainWordsOf(text)
        .filter((word) => roles.get(word) !== 'way')
        .join(''),
    )
    .filter(Boolean);
}

/** With its "Street" beside it, since Azadi Square and Azadi Stadium are elsewhere. */
function holdsName(words: readonly string[], name: string): boolean {
  const roles = wordRoles();
  return words.some((first, start) => {
    let [rest, end] = [name, start];
    while (end < words.length && rest.startsWith(words[end]))
      rest = rest.slice(words[end++].length);
    if (rest !== '') return false;
    return roles.get(words[/[a-z]/.test(first) ? end : start - 1]) === 'way';
  });
}

/** The stations that could be within reach, by the box around the paths. */
function stationsAround(
  bundle: Bundle,
  points: Path,
  reach: number,
): Station[] {
  const [lats, lngs] = [points.map((p) => p.lat), points.map((p) => p.lng)];
  const tall = reach / METRES_PER_DEGREE;
  const wide = tall / longitudeShrink(points[0]);
  const [south, north] = [Math.min(...lats) - tall, Math.max(...lats) + tall];
  const [west, east] = [Math.min(...lngs) - wide, Math.max(...lngs) + wide];
  return bundle.stations.filter(
    ({ lat, lng }) => lat > south && lat < north && lng > west && lng < east,
  );
}

/**
 * How far along the street a point is. Its paths come in no order, so this is
 * by its two ends: from the north, or from the west if it runs across.
 */
function progressAlong(points: Path): (point: Position) => number {
  const shrink = longitudeShrink(points[0]);
  const apart = (a: Position, b: Position): number =>
    Math.hypot(a.lat - b.lat, (a.lng - b.lng) * shrink);
  const furthestFrom = (from: Position): Position =>
    points.reduce((a, b) => (apart(from, b) > apart(from, a) ? b : a));
  const one = furthestFrom(points[0]);
  const other = furthestFrom(one);
  const isForward = one.lat - other.lat > (one.lng - other.lng) * shrink;
  const [start, end] = isForward ? [one, other] : [other, one];
  return (point) => apart(start, point) - apart(end, point);
}

const SIDE = / (?:شمالی|جنوبی|شرقی|غربی)$/;
const stemOf = ({ name }: Street): string =>
  name.replace(SIDE, '').replace(/^(?:خیابان|بلوار) /, '');

const sidesByStem = oncePer((bundle: Bundle) => {
  const sides = new Map<string, Street[]>();
  for (const street of streetsOf(bundle)) {
    if (!SIDE.test(street.name)) continue;
    sides.set(stemOf(street), [...(sides.get(stemOf(street)) ?? []), street]);
  }
  return sides;
});

/** To a rider, Mofatteh Street takes in the North and South Mofatteh that join it. */
function pathsWithSides(bundle: Bundle, street: Street): Path[] {
  const paths = pathsOf(street);
  if (SIDE.test(street.name)) return paths;
  const sides = (sidesByStem(bundle).get(stemOf(street)) ?? [])
    .map(pathsOf)
    .filter((side) =>
      side.flat().some((point) => metresToPaths(point, paths) <= JOINED_METRES),
    );
  return paths.concat(...sides);
}

function findStations(bundle: Bundle, street: Street): Station[] {
  const paths = pathsWithSides(bundle, street);
  const points = paths.flat();
  const reach =
    NAMED_METRES[street.roadClass === 'expressway' ? 'expressway' : 'street'];
  let names: string[] | undefined;
  const isNamedBy = (station: Station): boolean =>
    (names ??= namesOf(street)).some((name) =>
      addressWords(station).some((words) => holdsName(words, name)),
    );
  const around = stationsAround(bundle, points, reach)
    .map((station) => ({ station, metres: metresToPaths(station, paths) }))
    .filter(({ metres }) => metres <= reach);
  const near = around.some(({ metres }) => metres <= NEAR_METRES)
    ? NEAR_METRES
    : FAIRLY_NEAR_METRES;
  const stations = around
    .filter(({ station, metres }) => metres <= near || isNamedBy(station))
    .map(({ station }) => station);
  if (stations.length < 2) return stations;
  const progress = progressAlong(points);
  return stations.sort((a, b) => progress(a) - progress(b));
}

const stationsByStreet = oncePer((bundle: Bundle) =>
  oncePer((street: Street) => findStations(bundle, street)),
);

/** Those near the street, or whose address names it, in their order along it. */
export function stationsAlong(
  bundle: Bundle,
  street: Street,
): readonly Station[] {
  return stationsByStreet(bundle)(street);
}

/** The station that is closest to any part of the street. */
function stationOff(bundle: Bundle, street: Street): NearestStation {
  const paths = pathsOf(street);
  return bundle.stations
    .map((station) => ({
      station,
      metres: Math.round(metresToPaths(station, paths)),
    }))
    .reduce((a, b) => (b.metres < a.metres ? b : a));
}

export interface StreetStations {
  /** Never empty. */
  readonly stations: readonly Station[];
  /** When the street has no station of its own, how far off the nearest is. */
  readonly metresOff: number | null;
}

/** What a chosen street offers. */
export function stationsFor(bundle: Bundle, street: Street): StreetStations {
  const stations = stationsAlong(bundle, street);
  if (stations.length > 0) return { stations, metresOff: null };
  const { station, metres } = stationOff(bundle, street);
  return { stations: [station], metresOff: metres };
}
