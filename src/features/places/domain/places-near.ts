import { LONGEST_WALK_METRES } from '@/features/advice/domain/walk';
import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';

export interface NearPlace {
  readonly place: Place;
  readonly metres: number;
}

/** The places within a walk whose nearest station this is, by category. Both go closest first. */
export function placesNear(bundle: Bundle, station: Station): NearPlace[] {
  const near = bundle.places
    .flatMap((place) => {
      const nearest = stationNearPlace(bundle, place);
      return nearest.station.id === station.id &&
        nearest.metres <= LONGEST_WALK_METRES
        ? { place, metres: nearest.metres }
        : [];
    })
    .sort((a, b) => a.metres - b.metres);
  const categories = new Set(near.map(({ place }) => place.category));
  return [...categories].flatMap((category) =>
    near.filter(({ place }) => place.category === category),
  );
}
