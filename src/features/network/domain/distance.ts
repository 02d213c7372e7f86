import type { Bundle, Place, Station } from './bundle';
import { findStation } from './lookup';

export interface Position {
  readonly lat: number;
  readonly lng: number;
}

export interface NearestStation<Candidate = Station> {
  readonly station: Candidate;
  readonly metres: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine distance. */
export function metresBetween(a: Position, b: Position): number {
  const haversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const chord =
    haversine(b.lat - a.lat) +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function nearestStation<Candidate extends Position>(
  stations: readonly Candidate[],
  position: Position,
): NearestStation<Candidate> {
  let station = stations[0];
  let metres = Infinity;
  for (const candidate of stations) {
    const distance = metresBetween(position, candidate);
    if (distance < metres) {
      station = candidate;
      metres = distance;
    }
  }
  return { station, metres: Math.round(metres) };
}

/** The station that the bundle names for a place, or else the closest one. */
export function stationNearPlace(bundle: Bundle, place: Place): NearestStation {
  const station = findStation(bundle, place.nearestStationId);
  if (!station) return nearestStation(bundle.stations, place);
  const metres = place.distanceM ?? Math.round(metresBetween(place, station));
  return { station, metres };
}
