import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { LocalTime } from '@/features/network/domain/calendar';
import type { TimedJourney } from '@/features/routing/domain/router';

import type { Doors } from './doors';
import { hindranceTo } from './hindrance';
import { nextJourney, type DatedOption } from './next-journey';
import { quickerWalk, wholeWayOnFoot } from './quicker-walk';
import { searchFor } from './search';
import type { Walk } from './walk';

/** What a saved or recent trip shows in a row: the answer that "Leave now" would give. */
export type Glance =
  | { readonly kind: 'walk'; readonly walk: Walk }
  | {
      readonly kind: 'trains';
      /** Today's or, with none left, tomorrow's first. */
      readonly next: DatedOption | null;
      /** What has changed it, if anything has. */
      readonly stoppage: Stoppage | null;
      /** Today's last, while any is left. */
      readonly last: TimedJourney | null;
    };

export function glanceAt(
  disruptions: Disruptions,
  doors: Doors,
  now: LocalTime,
): Glance {
  if (doors.from.station === doors.to.station)
    return { kind: 'walk', walk: wholeWayOnFoot(doors) };
  const when = { kind: 'leaveAt', time: now.time } as const;
  const next = nextJourney(disruptions, doors, now);
  const today = next?.date === now.date ? next.journey : null;
  const walk = quickerWalk(doors, when, today);
  if (walk) return { kind: 'walk', walk };
  const search = searchFor(disruptions, doors, { date: now.date, when });
  return {
    kind: 'trains',
    next,
    stoppage: hindranceTo(search)?.stoppages[0] ?? null,
    last: today && search.router.lastJourney(search.request),
  };
}
