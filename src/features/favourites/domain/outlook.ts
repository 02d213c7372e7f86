import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Doors } from '@/features/advice/domain/doors';
import { glanceAt } from '@/features/advice/domain/glance';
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
      /** What has changed it. */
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
  // With today's trains over, it is tomorrow's that a closure may have changed.
  const isOver = !stoppage && next?.date !== now.date;
  const reason = isOver
    ? nextDayStoppage(disruptions, doors, now.date)
    : stoppage && { stoppage, date: now.date };
  const isLastNear =
    last &&
    next &&
    last.setOff <= Math.max(now.time + LAST_HOUR, next.journey.setOff);
  return {
    kind: 'trains',
    doors,
    next,
    reason,
    lastSetOff: isLastNear ? last.setOff : null,
  };
}
