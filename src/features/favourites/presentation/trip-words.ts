import type { Language } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';
import { doorsOf } from '@/features/advice/domain/doors';
import type { TripEnds } from '@/features/advice/domain/end';
import { restoreEnds } from '@/features/advice/domain/stored-ends';
import { endWords } from '@/features/advice/presentation/end-words';
import type { Bundle } from '@/features/network/domain/bundle';

import type { SavedTrip } from '../domain/records';
import { defaultLabel } from '../domain/trip-label';
import { ownName, type JoinEnds } from '../domain/trip-title';

const join: JoinEnds = (language, from, to) =>
  stringsIn(language, 'favourites')('fromTo', { from, to });

function endNames(
  bundle: Bundle,
  ends: TripEnds,
  language: Language,
): [from: string, to: string] {
  const doors = doorsOf(bundle, ends);
  if (!doors) throw new Error('The bundle lacks a station of this trip');
  return [
    endWords(bundle, doors.from, language),
    endWords(bundle, doors.to, language),
  ];
}

/** "Tajrish to Baharestan", short enough to store. */
export function defaultLabelIn(
  language: Language,
  bundle: Bundle,
  ends: TripEnds,
): string {
  return defaultLabel(...endNames(bundle, ends, language), (from, to) =>
    join(language, from, to),
  );
}

export function ownNameOf(bundle: Bundle, trip: SavedTrip): string | null {
  return ownName(bundle, trip, join);
}

/** The rider's name for a trip, or else the default one in this language. */
export function tripLabelIn(
  language: Language,
  bundle: Bundle,
  trip: SavedTrip,
): string {
  return (
    ownNameOf(bundle, trip) ??
    defaultLabelIn(language, bundle, restoreEnds(trip))
  );
}
