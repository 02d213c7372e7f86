import type { Place, Station } from '@/features/network/domain/bundle';
import {
  type NearestStation,
  nearestStation,
  type Position,
} from '@/features/network/domain/distance';

import { TableError } from '../tables/table-error';
import type { RowOf, Table } from '../tables/tables';

/** Further than this from every station, a coordinate has been mistyped. */
const MAX_KILOMETRES = 100;

/** Bands of latitude, each a little over a kilometre wide. */
const bandOf = ({ lat }: Position): number => Math.floor(lat / 0.01);

/** Looks band by band, so that a place is not measured to every station. */
function nearestInBands(
  bands: ReadonlyMap<number, Station[]>,
  place: Position,
): NearestStation | undefined {
  const centre = bandOf(place);
  let candidates: Station[] = [];
  for (let reach = 0; reach <= MAX_KILOMETRES; reach++) {
    for (const band of new Set([centre - reach, centre + reach])) {
      candidates.push(...(bands.get(band) ?? []));
    }
    if (candidates.length === 0) continue;
    const nearest = nearestStation(candidates, place);
    if (nearest.metres <= reach * 1000) return nearest;
    candidates = [nearest.station];
  }
}

export function placeOf(place: RowOf<'places'>): Place {
  const { id, name, name_en, aliases, kind, category, lat, lng } = place;
  return {
    id,
    name,
    ...(name_en && { nameEn: name_en }),
    ...(aliases && { aliases }),
    ...(kind && { kind }),
    category,
    lat,
    lng,
  };
}

/** Adds each place's nearest station and its distance. */
export function locatePlaces(
  places: readonly Place[],
  stations: readonly Station[],
  { file, rows }: Table<RowOf<'places'>>,
): Place[] {
  const bands = new Map<number, Station[]>();
  for (const station of stations) {
    const band = bandOf(station);
    bands.set(band, [...(bands.get(band) ?? []), station]);
  }
  return places.map((place, at) => {
    const nearest = nearestInBands(bands, place);
    if (!nearest) {
      const cause = `no station is within ${MAX_KILOMETRES} km: check lat and lng`;
      throw new TableError(file, rows[at].row, cause);
    }
    const { station, metres } = nearest;
    return { ...place, nearestStationId: station.id, distanceM: metres };
  });
}
