import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import {
  nearestStation,
  stationNearPlace,
  type Position,
} from '@/features/network/domain/distance';
import type { Street } from '@/features/network/domain/streets';

interface Finding {
  /** It does not surely account for every typed word. */
  readonly isSimilar: boolean;
  /** The other name that found it, when its own did not. */
  readonly alias?: string;
}

/** Something that can be an end of a trip, as a search offers it. */
export interface Found extends Finding {
  readonly kind: 'station' | 'place' | 'pin';
  /** The station itself, or the nearest one. */
  readonly station: Station;
  readonly place: Place | null;
  readonly pin: Position | null;
  /** From the place or the pin to its station. */
  readonly metres: number | null;
  readonly isByAddress?: boolean;
}

/** A street is too long to be an end. It leads to its stations, and to the map. */
export interface FoundStreet extends Finding {
  readonly kind: 'street';
  readonly street: Street;
}

export type Result = Found | FoundStreet;

const SURE = { place: null, pin: null, metres: null, isSimilar: false };

export function foundStation(station: Station): Found {
  return { ...SURE, kind: 'station', station };
}

export function foundPlace(bundle: Bundle, place: Place): Found {
  return { ...SURE, kind: 'place', place, ...stationNearPlace(bundle, place) };
}

export function foundPin({ stations }: Bundle, pin: Position): Found {
  return { ...SURE, kind: 'pin', pin, ...nearestStation(stations, pin) };
}

export function foundStreet(street: Street): FoundStreet {
  return { kind: 'street', street, isSimilar: false };
}

/** The bundle's own row, or the pin: the same however it was found. */
export function subjectOf(result: Result): Station | Place | Street | Position {
  if (result.kind === 'street') return result.street;
  return result.place ?? result.pin ?? result.station;
}
