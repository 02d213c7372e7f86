import type { Place, Station } from '@/features/network/domain/bundle';
import { nearestStation } from '@/features/network/domain/distance';

import { TableError } from '../tables/table-error';
import type { RowOf, Table } from '../tables/tables';

/** Further than this from every station, a coordinate has been mistyped. */
const MAX_METRES_FROM_STATION = 100_000;

/** Adds each place's nearest station and its distance. */
export function locatePlaces(
  places: readonly Place[],
  stations: readonly Station[],
  { file, rows }: Table<RowOf<'places'>>,
): Place[] {
  return places.map((place, at) => {
    const { station, metres } = nearestStation(stations, place);
    if (metres > MAX_METRES_FROM_STATION) {
      const cause = `the nearest station is ${Math.round(metres / 1000)} km away: check lat and lng`;
      throw new TableError(file, rows[at].row, cause);
    }
    return { ...place, nearestStationId: station.id, distanceM: metres };
  });
}
