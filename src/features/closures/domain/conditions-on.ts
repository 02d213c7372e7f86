import { MINUTES_PER_DAY, type Minutes } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';
import { addDays } from '@/features/network/domain/calendar';
import { findStation } from '@/features/network/domain/lookup';
import type { Closure, Conditions } from '@/features/routing/domain/router';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

import { avoidedOn, NIGHT_ENDS, type AvoidedStation } from './avoided';
import { closuresOn } from './closures-on';

/** The data, and all that the operator and the rider have said on top of it. */
export interface Disruptions {
  readonly bundle: Bundle;
  readonly notices: readonly ServiceNotice[];
  /** Of any date, past ones included. */
  readonly avoided: readonly AvoidedStation[];
  readonly extraMinutes: Minutes;
}

/** The id of the closure that carries yesterday's avoided stations to 03:00. */
export const AVOIDED_LAST_NIGHT = 'avoided last night';

function buildConditions(
  { bundle, notices, avoided, extraMinutes }: Disruptions,
  date: string,
): Required<Conditions> {
  const known = avoided.filter((it) => findStation(bundle, it.stationId));
  const lastNight: Closure = {
    id: AVOIDED_LAST_NIGHT,
    effect: 'closed',
    lineIds: [],
    stationIds: avoidedOn(known, addDays(date, -1)),
    from: -MINUTES_PER_DAY,
    until: NIGHT_ENDS,
  };
  return {
    day: { date },
    closures: [
      ...closuresOn(bundle, notices, date),
      ...(lastNight.stationIds.length > 0 ? [lastNight] : []),
    ],
    avoid: avoidedOn(known, date),
    extraMinutes,
  };
}

// The router reuses its indexes only for the very same closures.
const builtFor = oncePer(
  (_: Disruptions) => new Map<string, Required<Conditions>>(),
);

/** What the router must obey on a date. The same object for the same arguments. */
export function conditionsOn(
  disruptions: Disruptions,
  date: string,
): Required<Conditions> {
  const built = builtFor(disruptions);
  const conditions = built.get(date) ?? buildConditions(disruptions, date);
  built.set(date, conditions);
  return conditions;
}
