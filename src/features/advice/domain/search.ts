import type { ServiceTime } from '@/core/domain/minutes';
import {
  conditionsOn,
  type DayConditions,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  routerFor,
  type Router,
  type TripRequest,
} from '@/features/routing/domain/router';

import type { Doors } from './doors';
import type { TripTime } from './trip-time';

/** One question to the router, which the rules ask again at other times. */
export interface Search {
  readonly bundle: Bundle;
  readonly router: Router;
  readonly request: Omit<TripRequest, 'closures'> &
    Pick<DayConditions, 'closures'>;
}

export function searchFor(
  disruptions: Disruptions,
  { from, to }: Doors,
  { date, when }: TripTime,
): Search {
  const { bundle } = disruptions;
  const conditions = conditionsOn(disruptions, date);
  const request = { ...conditions, from: from.access, to: to.access, when };
  return { bundle, router: routerFor(bundle), request };
}

export function searchWith(
  search: Search,
  changes: Partial<Search['request']>,
): Search {
  return { ...search, request: { ...search.request, ...changes } };
}

export const leavingAt = (search: Search, time: ServiceTime): Search =>
  searchWith(search, { when: { kind: 'leaveAt', time } });

export const arrivingBy = (search: Search, time: ServiceTime): Search =>
  searchWith(search, { when: { kind: 'arriveBy', time } });
