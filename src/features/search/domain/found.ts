import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';

export type FoundKind = 'station' | 'place';

/** A station or a place, as a search offers it. */
export interface Found {
  readonly kind: FoundKind;
  /** The station itself, or the place's nearest. */
  readonly station: Station;
  readonly place: Place | null;
  /** From the place to its station. */
  readonly metres: number | null;
  /** It does not surely account for every typed word. */
  readonly isSimilar: boolean;
  /** The other name that found it, when its own did not. */
  readonly alias?: string;
  readonly isByAddress?: boolean;
}

export function foundStation(station: Station): Found {
  return {
    kind: 'station',
    station,
    place: null,
    metres: null,
    isSimilar: false,
  };
}

export function foundPlace(bundle: Bundle, place: Place): Found {
  const { station, metres } = stationNearPlace(bundle, place);
  return { kind: 'place', station, place, metres, isSimilar: false };
}
