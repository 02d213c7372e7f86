import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import {
  serviceDayOn,
  type LocalTime,
} from '@/features/network/domain/calendar';
import {
  isInTheWay,
  type TimedJourney,
} from '@/features/routing/domain/router';

import type { Doors } from './doors';
import { optionsFor } from './options';
import { searchFor, searchWith, type Search } from './search';

/** Why a search does not give what the timetable alone would. */
export interface Hindrance {
  /** The one that settled it comes first. */
  readonly stoppages: readonly [Stoppage, ...Stoppage[]];
  readonly unhindered: TimedJourney;
  /** True if they leave no journey. */
  readonly isBlocked: boolean;
}

/** Starts from the timetable alone, and adds the stoppages as its best journey meets them. */
export function hindranceTo(search: Search): Hindrance | null {
  const { bundle, request } = search;
  if (request.closures.length === 0) return null;
  // A date's timetable already lacks the trains that a special service cancels.
  const isCancelling = request.closures.some(
    ({ reason }) => reason === 'cancelled',
  );
  const day =
    isCancelling && 'date' in request.day
      ? { dayType: serviceDayOn(bundle, request.day.date).dayType }
      : request.day;
  const bestUnder = (closures: readonly Stoppage[]): TimedJourney | undefined =>
    optionsFor(searchWith(search, { day, closures })).at(0)?.journey;

  const unhindered = bestUnder([]);
  let met: Stoppage[] = [];
  let journey = unhindered;
  while (journey) {
    const { legs } = journey;
    const more = request.closures
      .filter((it) => !met.includes(it) && isInTheWay(bundle, it, legs))
      .sort((a, b) => b.until - a.until);
    if (more.length === 0) break;
    met = [...more, ...met];
    journey = bestUnder(met);
  }
  const [first, ...others] = met;
  return unhindered && first
    ? { stoppages: [first, ...others], unhindered, isBlocked: !journey }
    : null;
}

/** What most changes or stops the journey of a rider who sets off at a moment. */
export function stoppageFrom(
  disruptions: Disruptions,
  doors: Doors,
  { date, time }: LocalTime,
): Stoppage | null {
  const search = searchFor(disruptions, doors, {
    date,
    when: { kind: 'leaveAt', time },
  });
  return hindranceTo(search)?.stoppages[0] ?? null;
}
