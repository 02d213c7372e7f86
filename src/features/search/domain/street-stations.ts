import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import {
  nearestStation,
  type NearestStation,
  type Position,
} from '@/features/network/domain/distance';
import {
  extentHolds,
  extentOver,
  widened,
  type Extent,
} from '@/features/network/domain/extent';
import {
  longitudeShrink,
  metresToPaths,
} from '@/features/network/domain/path-distance';
import type { Path } from '@/features/network/domain/paths';
import {
  pathsOf,
  streetsOf,
  stretchesOf,
  type Street,
} from '@/features/network/domain/streets';

import { addressesNaming } from './street-in-address';

/** A station's point is the middle of a long platform, with ways out around it. */
const NEAR_METRES = 250;
/** What counts as near when no station is as close as that. */
const FAIRLY_NEAR_METRES = 400;
/** An address that names a street further off than this means a namesake. */
const NAMED_METRES = { street: 2000, expressway: 10_000 };
/** The halves of one street may have a square between them. */
const JOINED_METRES = 700;

/**
 * How far along the street a point is. Its paths come in no order, so this is
 * by its two ends: from the north, or from the west if it runs across.
 */
function progressAlong(points: Path): (point: Position) => number {
  const shrink = longitudeShrink(points[0]);
  const apart = (a: Position, b: Position): number =>
    Math.hypot(a.lat - b.lat, (a.lng - b.lng) * shrink);
  const furthestFrom = (from: Position): Position => {
    const distances = points.map((point) => apart(from, point));
    return points[distances.indexOf(Math.max(...distances))];
  };
  const one = furthestFrom(points[0]);
  const other = furthestFrom(one);
  const isForward = one.lat - other.lat > (one.lng - other.lng) * shrink;
  const [start, end] = isForward ? [one, other] : [other, one];
  return (point) => apart(start, point) - apart(end, point);
}

const SIDE = / (?:شمالی|جنوبی|شرقی|غربی)$/;
const stemOf = ({ name }: Street): string =>
  name.replace(SIDE, '').replace(/^(?:خیابان|بلوار) /, '');

export const sidesByStem = oncePer((bundle: Bundle) => {
  const sides = new Map<string, Street[]>();
  for (const street of streetsOf(bundle)) {
    if (!SIDE.test(street.name)) continue;
    sides.set(stemOf(street), [...(sides.get(stemOf(street)) ?? []), street]);
  }
  return sides;
});

const extentOf = (streets: readonly Street[]): Extent =>
  streets
    .flatMap(stretchesOf)
    .map(({ extent }) => extent)
    .reduce(extentOver);

/** To a rider, Mofatteh Street takes in the North and South Mofatteh that join it. */
function withSides(bundle: Bundle, street: Street): Street[] {
  if (SIDE.test(street.name)) return [street];
  const paths = pathsOf(street);
  const near = widened(extentOf([street]), JOINED_METRES);
  const joins = (point: Position): boolean =>
    extentHolds(near, point) && metresToPaths(point, paths) <= JOINED_METRES;
  const sides = sidesByStem(bundle).get(stemOf(street)) ?? [];
  return [
    street,
    ...sides.filter((side) => pathsOf(side).some((path) => path.some(joins))),
  ];
}

function findStations(bundle: Bundle, street: Street): Station[] {
  const parts = withSides(bundle, street);
  const paths = parts.flatMap(pathsOf);
  const reach =
    NAMED_METRES[street.roadClass === 'expressway' ? 'expressway' : 'street'];
  const extent = extentOf(parts);
  const inReach = widened(extent, reach);
  const close = widened(extent, FAIRLY_NEAR_METRES);
  const isNamedBy = addressesNaming(street);
  const around = bundle.stations
    .filter(
      (station) =>
        extentHolds(inReach, station) &&
        (extentHolds(close, station) || isNamedBy(station)),
    )
    .map((station) => ({ station, metres: metresToPaths(station, paths) }))
    .filter(({ metres }) => metres <= reach);
  const near = around.some(({ metres }) => metres <= NEAR_METRES)
    ? NEAR_METRES
    : FAIRLY_NEAR_METRES;
  const stations = around
    .filter(({ station, metres }) => metres <= near || isNamedBy(station))
    .map(({ station }) => station);
  if (stations.length < 2) return stations;
  const progress = progressAlong(paths.flat());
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
  // The closest is no further off than the closest to any one of its points.
  const { metres } = nearestStation(bundle.stations, paths[0][0]);
  const near = widened(extentOf([street]), metres + NEAR_METRES);
  return bundle.stations
    .filter((station) => extentHolds(near, station))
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
