import { LAST_SERVICE_MINUTE } from '@/core/domain/minutes';
import type { ServiceTime } from '@/core/domain/minutes';
import type { DaysAround } from '@/features/network/domain/calendar';
import type { TimedJourney } from '@/features/routing/domain/journey';
import {
  END_OF_SERVICE,
  journeyFor,
} from '@/features/routing/domain/service-days';
import type { Way } from '@/features/routing/domain/way';

import type { TripAdvice, When } from './trip-advice';

/**
 * The requests that show the previous and the next arrival. `ways` is in order
 * of preference: a request shows the first that has a journey.
 */
export function adjacentTimes(
  ways: readonly Way[],
  days: DaysAround,
  asked: When,
): Pick<TripAdvice, 'earlier' | 'later'> {
  const arrivalShown = (when: When): ServiceTime | null =>
    ways.reduce<ServiceTime | null>(
      (shown, way) => shown ?? journeyFor(way, days, when)?.arrive ?? null,
      null,
    );
  const arrival =
    arrivalShown(asked) ?? (asked.kind === 'leaveAt' ? END_OF_SERVICE : -1);

  const arrivingBy = (way: Way, time: ServiceTime): TimedJourney | null =>
    journeyFor(way, days, { kind: 'arriveBy', time });
  const previous = ways.map((way) => arrivingBy(way, arrival - 1));
  const next = ways.map((way) => {
    const time = (arrivingBy(way, arrival)?.depart ?? -1) + 1;
    return journeyFor(way, days, { kind: 'leaveAt', time });
  });

  /** Tries each request out, since one may show another way than it came from. */
  function closest(
    journeys: readonly (TimedJourney | null)[],
    direction: -1 | 1,
  ): When | null {
    const otherKind = asked.kind === 'leaveAt' ? 'arriveBy' : 'leaveAt';
    let best: When | null = null;
    let bestStep = Infinity;
    for (const kind of [asked.kind, otherKind] as const) {
      for (const journey of journeys) {
        if (!journey) continue;
        const time = kind === 'leaveAt' ? journey.depart : journey.arrive;
        const shown =
          time <= LAST_SERVICE_MINUTE ? arrivalShown({ kind, time }) : null;
        const step = shown === null ? 0 : (shown - arrival) * direction;
        if (step > 0 && step < bestStep) {
          best = { kind, time };
          bestStep = step;
        }
      }
    }
    return best;
  }

  return { earlier: closest(previous, -1), later: closest(next, 1) };
}
