import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';
import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '@/features/network/domain/place-category';

interface PlaceGroup {
  readonly category: PlaceCategory;
  readonly places: readonly { place: Place; metres: number }[];
}

/** The places whose nearest station this is, by category and closest first. */
export function placesNear(bundle: Bundle, station: Station): PlaceGroup[] {
  const near = bundle.places
    .flatMap((place) => {
      const nearest = stationNearPlace(bundle, place);
      return nearest.station.id === station.id
        ? { place, metres: nearest.metres }
        : [];
    })
    .sort((a, b) => a.metres - b.metres);
  return PLACE_CATEGORIES.map((category) => ({
    category,
    places: near.filter(({ place }) => place.category === category),
  })).filter(({ places }) => places.length > 0);
}
