import type { Bundle, Place } from '@/features/network/domain/bundle';
import { findPlace } from '@/features/network/domain/lookup';
import { findStreet, type Street } from '@/features/network/domain/streets';
import {
  foundPlace,
  foundStation,
  type Result,
} from '@/features/search/domain/found';
import { stationsFor } from '@/features/search/domain/street-stations';

export interface Linked {
  readonly subject: Place | Street;
  readonly results: readonly Result[];
}

/** What a link names by id, so that no namesake takes its place: a place, or a street's stations. */
export function linkedPlaces(
  bundle: Bundle,
  ids: { readonly id?: string; readonly street?: string },
): Linked | null {
  const place = findPlace(bundle, ids.id);
  if (place) return { subject: place, results: [foundPlace(bundle, place)] };
  const street = findStreet(bundle, ids.street);
  if (!street) return null;
  const { stations } = stationsFor(bundle, street);
  return { subject: street, results: stations.map(foundStation) };
}
