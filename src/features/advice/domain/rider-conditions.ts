import {
  conditionsOn,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import { NIGHT_ENDS } from '@/features/network/domain/night';

import type { RiderConditions } from './trip-link';
import type { TripTime } from './trip-time';

/** A sender's conditions on one date, in place of the rider's own. */
export function withConditions(
  disruptions: Disruptions,
  conditions: RiderConditions | undefined,
  date: string,
): Disruptions {
  if (!conditions) return disruptions;
  const avoided = conditions.avoid.map((stationId) => ({ stationId, date }));
  return { ...disruptions, avoided, extraMinutes: conditions.extraMinutes };
}

/** What a link must carry to open the same journey on another phone. */
export function conditionsAt(
  disruptions: Disruptions,
  { date, when }: TripTime,
): RiderConditions {
  const { closures, extraMinutes } = conditionsOn(disruptions, date);
  const avoid = closures
    .filter(({ reason }) => reason === 'avoided')
    .filter(({ from, until }) => from < NIGHT_ENDS && when.time < until)
    .flatMap(({ stationIds }) => stationIds);
  return { avoid, extraMinutes };
}
