import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';
import { PLACE_CATEGORIES } from '@/features/network/domain/place-category';

export interface NearPlace {
  readonly place: Place;
  readonly metres: number;
}

const categoryRank = ({ place }: NearPlace): number =>
  PLACE_CATEGORIES.indexOf(place.category);

/** The places whose nearest station this is, by category and closest first. */
export function placesNear(bundle: Bundle, station: Station): NearPlace[] {
  return bundle.places
    .flatMap((place) => {
      const nearest = stationNearPlace(bundle, place);
      return nearest.station.id === station.id
        ? { place, metres: nearest.metres }
        : [];
    })
    .sort((a, b) => categoryRank(a) - categoryRank(b) || a.metres - b.metres);
}
