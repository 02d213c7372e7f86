import { err, ok, type Result } from 'neverthrow';

import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import type { When } from './trip-advice';

/** What a Route Result's URL says. */
export interface TripLink {
  readonly fromStationId: string;
  readonly toStationId: string;
  /** Null follows the calendar. */
  readonly dayType: DayType | null;
  /** Null follows the clock. */
  readonly when: When | null;
}

export type LinkFailure = 'badDay' | 'badTime';

export type TripParams = Readonly<
  Record<'from' | 'to' | 'day' | 'at' | 'by', string | undefined>
>;

export function writeTripLink(link: TripLink): TripParams {
  const { when } = link;
  // Yesterday's late trains are found from midnight on.
  const time = when ? formatServiceTime(Math.max(0, when.time)) : undefined;
  return {
    from: link.fromStationId,
    to: link.toStationId,
    day: link.dayType ?? undefined,
    at: when?.kind === 'leaveAt' ? time : undefined,
    by: when?.kind === 'arriveBy' ? time : undefined,
  };
}

/** Ids, day types and times hold nothing that a URL must escape. */
export function tripAddress(link: TripLink): string {
  const query = Object.entries(writeTripLink(link))
    .filter(([, value]) => value !== undefined)
    .map((pair) => pair.join('='));
  return `/route?${query.join('&')}`;
}

/** Leaves the station ids for the router to check against the network. */
export function readTripLink(
  params: Partial<Record<keyof TripParams, string | string[]>>,
): Result<TripLink, LinkFailure> {
  const read = (name: keyof TripParams): string =>
    String(params[name] ?? '').trim();
  const [day, at, by] = [read('day').toUpperCase(), read('at'), read('by')];

  const dayType = DAY_TYPES.find((known) => known === day) ?? null;
  if (day && !dayType) return err('badDay');
  const time = parseServiceTime(at || by);
  if ((at && by) || ((at || by) && time === null)) return err('badTime');

  return ok({
    fromStationId: read('from').toLowerCase(),
    toStationId: read('to').toLowerCase(),
    dayType,
    when: time === null ? null : { kind: at ? 'leaveAt' : 'arriveBy', time },
  });
}
