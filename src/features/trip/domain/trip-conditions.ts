import type { ServiceTime } from '@/core/domain/minutes';
import { withConditions } from '@/features/advice/domain/rider-conditions';
import {
  conditionsOn,
  type DayConditions,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';

import type { Goal } from './trip';

/**
 * The day's conditions, with a shared link's on top. A station that the rider
 * avoids is closed only from now on, and not while they stand in it.
 */
export function conditionsFor(
  disruptions: Disruptions,
  { link, date }: Goal,
  time: ServiceTime,
  standingAtId?: string,
): DayConditions {
  const own = conditionsOn(disruptions, date);
  const shared = conditionsOn(
    withConditions(disruptions, link.conditions, date),
    date,
  );
  const closures = [
    ...own.closures,
    ...shared.closures.filter(
      ({ id }) => !own.closures.some((it) => it.id === id),
    ),
  ].flatMap((stoppage) => {
    if (stoppage.reason !== 'avoided') return stoppage;
    if (stoppage.stationIds[0] === standingAtId) return [];
    return { ...stoppage, from: Math.max(stoppage.from, time) };
  });
  return { ...shared, closures };
}
