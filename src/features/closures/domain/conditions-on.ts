import {
  MINUTES_PER_DAY,
  type Minutes,
  type ServiceTime,
} from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';
import { findStation } from '@/features/network/domain/lookup';
import type { Conditions } from '@/features/routing/domain/router';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

import type { AvoidedStation } from './avoided';
import {
  cancellationsOn,
  stoppageByRider,
  stoppagesByNotice,
  type Stoppage,
} from './stoppage';

/** The data, and all that the operator and the rider have said on top of it. */
export interface Disruptions {
  readonly bundle: Bundle;
  readonly notices: readonly ServiceNotice[];
  /** Of any date, past ones included. */
  readonly avoided: readonly AvoidedStation[];
  readonly extraMinutes: Minutes;
}

const sharedBy = oncePer((_: Bundle) =>
  oncePer((_: Disruptions['notices']) =>
    oncePer((_: Disruptions['avoided']) => new Map<Minutes, Disruptions>()),
  ),
);

/** The same object for the same parts, so that every screen shares the router's indexes. */
export function disruptionsOf(
  bundle: Bundle,
  notices: Disruptions['notices'],
  avoided: Disruptions['avoided'],
  extraMinutes: Minutes,
): Disruptions {
  const shared = sharedBy(bundle)(notices)(avoided);
  const disruptions = shared.get(extraMinutes) ?? {
    bundle,
    notices,
    avoided,
    extraMinutes,
  };
  shared.set(extraMinutes, disruptions);
  return disruptions;
}

/** What the router must obey on a date, with the reason for each closure. */
export interface DayConditions extends Required<Conditions> {
  readonly day: { readonly date: string };
  readonly closures: readonly Stoppage[];
}

/** A date's answers look from yesterday's trains to the end of tomorrow's. */
const EARLIEST: ServiceTime = -MINUTES_PER_DAY;
const LATEST: ServiceTime = 3 * MINUTES_PER_DAY;

function buildConditions(
  { bundle, notices, avoided, extraMinutes }: Disruptions,
  date: string,
): DayConditions {
  const closures = [
    ...notices.flatMap((notice) => stoppagesByNotice(bundle, notice, date)),
    ...cancellationsOn(bundle, date),
    ...avoided
      .filter(({ stationId }) => findStation(bundle, stationId))
      .map((station) => stoppageByRider(station, date)),
  ].filter(({ from, until }) => until > EARLIEST && from < LATEST);
  return { day: { date }, closures, extraMinutes };
}

// The router reuses its indexes only for the very same closures.
const builtFor = oncePer((_: Disruptions) => new Map<string, DayConditions>());

/** The same object for the same arguments. */
export function conditionsOn(
  disruptions: Disruptions,
  date: string,
): DayConditions {
  const built = builtFor(disruptions);
  const conditions = built.get(date) ?? buildConditions(disruptions, date);
  built.set(date, conditions);
  return conditions;
}
