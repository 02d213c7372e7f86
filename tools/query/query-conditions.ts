import { withConditions } from '@/features/advice/domain/rider-conditions';
import type { RiderConditions } from '@/features/advice/domain/trip-link';
import {
  conditionsOn,
  type DayConditions,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import { stationOf } from '@/features/network/domain/lookup';

import type { Source } from './question';

/** Throws for the first that the bundle lacks. */
export function knownStations(
  { bundle }: Source,
  ids: readonly string[],
): void {
  for (const id of ids) stationOf(bundle, id);
}

/** For a rider who has set nothing. */
export function disruptionsIn(source: Source): Disruptions {
  return { ...source, avoided: [], extraMinutes: 0 };
}

export function conditionsIn(
  source: Source,
  rider: RiderConditions,
  date: string,
): DayConditions {
  knownStations(source, rider.avoid);
  return conditionsOn(withConditions(disruptionsIn(source), rider, date), date);
}
