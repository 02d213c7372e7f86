import { LANGUAGES, nameIn, type Language } from '@/core/domain/language';
import type { Bundle } from '@/features/network/domain/bundle';
import { stationOf } from '@/features/network/domain/lookup';

import type { SavedTrip } from './records';
import { defaultLabel } from './trip-label';

/** Words "from one to the other" in a language. */
export type JoinEnds = (language: Language, from: string, to: string) => string;

/** A station may have been renamed since, and then has its old name as an alias. */
function hasDefaultLabel(
  bundle: Bundle,
  trip: SavedTrip,
  join: JoinEnds,
): boolean {
  return LANGUAGES.some((language) => {
    const [froms, tos] = [trip.fromStationId, trip.toStationId]
      .map((id) => stationOf(bundle, id))
      .map((station) => [nameIn(language, station), ...station.aliases]);
    // A label that was shortened still starts as its first name does.
    return froms
      .filter((from) => trip.label.includes(from.slice(0, 3)))
      .some((from) =>
        tos.some(
          (to) =>
            defaultLabel(from, to, (a, b) => join(language, a, b)) ===
            trip.label,
        ),
      );
  });
}

/**
 * The name that the rider gave a trip whose stations exist, or null. The first
 * release did not record who chose a label, so there it is told by its wording.
 */
export function ownName(
  bundle: Bundle,
  trip: SavedTrip,
  join: JoinEnds,
): string | null {
  const isNamed = trip.isNamed ?? !hasDefaultLabel(bundle, trip, join);
  return isNamed ? trip.label : null;
}
