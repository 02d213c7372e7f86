import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Doors } from '@/features/advice/domain/doors';
import { glanceAt } from '@/features/advice/domain/glance';
import { stoppageFrom } from '@/features/advice/domain/hindrance';
import {
  nextDayStoppage,
  type DatedOption,
  type DatedStoppage,
} from '@/features/advice/domain/next-journey';
import type { Walk } from '@/features/advice/domain/walk';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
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
    // The timetable may have later trains that a stoppage has taken.
    const early = stoppageFrom(disruptions, doors, {
      date,
      time: lastSetOff + 1,
    });
    return early ? { stoppage: early, date } : null;
  }
  return { kind: 'trains', doors, next, reason: reasonOf(), lastSetOff };
}
