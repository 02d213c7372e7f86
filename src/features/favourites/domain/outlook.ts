import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Doors } from '@/features/advice/domain/doors';
import { glanceAt } from '@/features/advice/domain/glance';
import { hindranceTo } from '@/features/advice/domain/hindrance';
import {
  nextDayStoppage,
  type DatedOption,
  type DatedStoppage,
} from '@/features/advice/domain/next-journey';
import { searchFor } from '@/features/advice/domain/search';
import type { Walk } from '@/features/advice/domain/walk';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { LocalTime } from '@/features/network/domain/calendar';

/** A glance, with what a row must warn of. */
export type Outlook = { readonly doors: Doors } & (
  | { readonly kind: 'walk'; readonly walk: Walk }
  | {
      readonly kind: 'trains';
      readonly next: DatedOption | null;
      /** What has changed it, or ends the day early. */
      readonly reason: DatedStoppage | null;
      /** When to set off for today's last train, once that is near or next. */
      readonly lastSetOff: ServiceTime | null;
    }
);

const LAST_HOUR: Minutes = 60;

/** What leaves no train after one, where the timetable has more. */
function stoppageAfter(
  disruptions: Disruptions,
  doors: Doors,
  { date, time }: LocalTime,
): Stoppage | undefined {
  const when = { kind: 'leaveAt', time: time + 1 } as const;
  return hindranceTo(searchFor(disruptions, doors, { date, when }))
    ?.stoppages[0];
}

export function outlookAt(
  disruptions: Disruptions,
  doors: Doors,
  now: LocalTime,
): Outlook {
  const glance = glanceAt(disruptions, doors, now);
  if (glance.kind === 'walk') return { ...glance, doors };
  const { next, last, stoppage } = glance;
  const { date } = now;
  const isLastNear =
    last &&
    next &&
    last.setOff <= Math.max(now.time + LAST_HOUR, next.journey.setOff);
  const lastSetOff = isLastNear ? last.setOff : null;

  function reasonOf(): DatedStoppage | null {
    if (stoppage) return { stoppage, date };
    if (next?.date !== date) return nextDayStoppage(disruptions, doors, date);
    if (lastSetOff === null) return null;
    const early = stoppageAfter(disruptions, doors, { date, time: lastSetOff });
    return early ? { stoppage: early, date } : null;
  }
  return { kind: 'trains', doors, next, reason: reasonOf(), lastSetOff };
}
