import { isApproximate, type Fix } from '@/features/location/domain/fix';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import {
  metresBetween,
  nearestStation,
  type Position,
} from '@/features/network/domain/distance';
import { findPlace, findStation } from '@/features/network/domain/lookup';
import { atStation, type Access } from '@/features/routing/domain/router';

import {
  isSameEnd,
  stationEnd,
  type End,
  type Side,
  type TripEnds,
} from './end';
import { LONGEST_WALK_METRES, stationWalk, type Walk } from './walk';

/** A station this much further than a point's nearest is no longer worth a look. */
const FURTHER_METRES = 800;
/** This near, the rider may be on the platform already. */
const AT_STATION_METRES = 150;
/** In latitude, a little over the longest walk: most stations are ruled out by it. */
const WALK_DEGREES = 0.0185;

/** An end as the data and the rider's position have it now. */
export interface Door {
  readonly end: End;
  /** The one that the standard route takes. */
  readonly station: Station;
  readonly place: Place | null;
  /** Null at a station, and for a rider who is at one or cannot tell. */
  readonly point: Position | null;
  /** The rider's fix is missing, or too rough to give a walk or a countdown. */
  readonly isApproximate: boolean;
  /** The stations that the trip may use, `station` first. */
  readonly access: readonly Access[];
}

export type Doors = Readonly<Record<Side, Door>>;

interface Nearby {
  readonly station: Station;
  readonly metres: number;
}

/** The stations within walking distance, nearest first. */
export function stationsAround(bundle: Bundle, point: Position): Nearby[] {
  const { stations } = bundle;
  const found: Nearby[] = [];
  for (let i = 0; i < stations.length; i++) {
    const station = stations[i];
    const north = station.lat - point.lat;
    if (north > WALK_DEGREES || north < -WALK_DEGREES) continue;
    const metres = metresBetween(point, station);
    if (metres <= LONGEST_WALK_METRES) found.push({ station, metres });
  }
  return found.sort((a, b) => a.metres - b.metres);
}

export function accessTo({ station, metres }: Nearby): Access {
  const walk = stationWalk(metres);
  return {
    stationId: station.id,
    minutes: walk.kind === 'walk' ? walk.minutes : 0,
  };
}

function stationDoor(end: End, station: Station): Door {
  const access = atStation(station.id);
  return {
    end,
    station,
    place: null,
    point: null,
    isApproximate: false,
    access,
  };
}

/** A link may name another station than the nearest, which stands unless only others are in reach. */
function pointDoor(bundle: Bundle, end: End, point: Position): Door {
  const around = stationsAround(bundle, point);
  const named = findStation(bundle, end.stationId);
  const nearest =
    around.at(0) ?? nearestStation(named ? [named] : bundle.stations, point);
  const first = around.find(({ station }) => station === named) ?? nearest;
  const others = around.filter(
    (it) => it !== first && it.metres <= nearest.metres + FURTHER_METRES,
  );
  return {
    ...stationDoor({ ...end, stationId: first.station.id }, first.station),
    point,
    access: [first, ...others].map(accessTo),
  };
}

function riderDoor(bundle: Bundle, fix: Fix): Door {
  const { station, metres } = nearestStation(bundle.stations, fix);
  const end: End = { kind: 'rider', stationId: station.id };
  if (isApproximate(fix))
    return { ...stationDoor(end, station), isApproximate: true };
  return metres <= AT_STATION_METRES
    ? stationDoor(end, station)
    : pointDoor(bundle, end, fix);
}

/**
 * Null if the end's station is unknown. A place that the data has lost is its
 * station, and a rider without a fix is somewhere near theirs.
 */
export function doorOf(
  bundle: Bundle,
  end: End,
  fix: Fix | null = null,
): Door | null {
  if (end.kind === 'pin') return pointDoor(bundle, end, end.pin);
  if (end.kind === 'rider' && fix) return riderDoor(bundle, fix);
  const place = end.kind === 'place' && findPlace(bundle, end.placeId);
  if (place) return { ...pointDoor(bundle, end, place), place };
  const station = findStation(bundle, end.stationId);
  if (!station) return null;
  return end.kind === 'rider'
    ? { ...stationDoor(end, station), isApproximate: true }
    : stationDoor(stationEnd(station.id), station);
}

export function doorsOf(
  bundle: Bundle,
  ends: TripEnds,
  fix: Fix | null = null,
): Doors | null {
  const from = doorOf(bundle, ends.from, fix);
  const to = doorOf(bundle, ends.to, fix);
  return from && to && { from, to };
}

export function areOneDoor({ from, to }: Doors): boolean {
  const isOneStation = from.station === to.station && !from.point && !to.point;
  return isOneStation || isSameEnd(from.end, to.end);
}

/** Null where the door is the station itself. */
export function walkAt({ point }: Door, station: Position): Walk | null {
  return point && stationWalk(metresBetween(point, station));
}

/** Whether the trains' times can be turned into the door's. */
export function hasDoorTime(door: Door): boolean {
  return !door.isApproximate && walkAt(door, door.station)?.kind !== 'far';
}

/** An end by way of another station: a point keeps its place while it can be walked to. */
export function endVia(door: Door, station: Station): End {
  return door.end.kind !== 'rider' && walkAt(door, station)?.kind === 'walk'
    ? { ...door.end, stationId: station.id }
    : stationEnd(station.id);
}

export const positionOf = ({ point, station }: Door): Position =>
  point ?? station;
