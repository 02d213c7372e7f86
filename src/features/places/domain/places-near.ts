import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';

export interface NearPlace {
  readonly place: Place;
  readonly metres: number;
}

/** The last station of a line is the nearest to whole towns that are not near it. */
const NEARBY_METRES = 2000;

/** The places within a walk whose nearest station this is, by category. Both go closest first. */
export function placesNear(bundle: Bundle, station: Station): NearPlace[] {
  const near = bundle.places
    .flatMap((place) => {
      const nearest = stationNearPlace(bundle, place);
      return nearest.station.id === station.id &&
        nearest.metres <= NEARBY_METRES
        ? { place, metres: nearest.metres }
        : [];
    })
    .sort((a, b) => a.metres - b.metres);
  const categories = new Set(near.map(({ place }) => place.category));
  return [...categories].flatMap((category) =>
    near.filter(({ place }) => place.category === category),
  );
}
