import { err, ok, type Result } from 'neverthrow';

import {
  formatServiceTime,
  parseServiceTime,
  type Minutes,
} from '@/core/domain/minutes';
import { addDays } from '@/features/network/domain/calendar';
import { DAY_TYPES } from '@/features/network/domain/day-type';

import type { TripEnds } from './end';
import {
  endParams,
  readEnd,
  readParam,
  withQuery,
  type Params,
  type WrittenParams,
} from './end-link';
import type { OptionKind } from './options';
import type { AskedTime } from './trip-time';

/** What a sender had set, which stands in for the reader's own on one result. */
export interface RiderConditions {
  readonly avoid: readonly string[];
  readonly extraMinutes: Minutes;
}

/** What a Route Result's URL says. */
export interface TripLink extends TripEnds, AskedTime {
  /** Left out, the best trains open. */
  readonly option?: OptionKind;
  readonly conditions?: RiderConditions;
}

export type LinkFailure =
  'badDate' | 'badDay' | 'badTime' | 'badPin' | 'badConditions';

export const MAX_EXTRA_MINUTES: Minutes = 60;
const MAX_AVOIDED = 200;

/** Whether a link follows the clock. */
export function isForNow({ date, dayType, when }: TripLink): boolean {
  return !date && !dayType && !when;
}

/** Names every parameter, so that it also clears those of the link before. */
export function writeTripLink(link: TripLink): WrittenParams {
  const { from, to, when, conditions } = link;
  const time = when && formatServiceTime(when.time);
  return {
    here: undefined,
    ...endParams('from', from),
    ...endParams('to', to),
    date: link.date,
    day: link.dayType,
    at: when?.kind === 'leaveAt' ? time : undefined,
    by: when?.kind === 'arriveBy' ? time : undefined,
    route: link.option,
    avoid: conditions?.avoid.join() || undefined,
    extra: conditions && String(conditions.extraMinutes),
  };
}

export function tripAddress(link: TripLink): string {
  return withQuery('/route', writeTripLink(link));
}

/** Gregorian only: a Solar Hijri year such as 1405 is refused, not misread. */
function isDate(text: string): boolean {
  return (
    /^2\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}

function readConditions(
  params: Params,
): Result<RiderConditions | undefined, 'badConditions'> {
  const [ids, extra] = [readParam(params, 'avoid'), readParam(params, 'extra')];
  if (!ids && !extra) return ok(undefined);
  const avoid = [...new Set(ids.match(/[^\s,]+/g))];
  const extraMinutes = Number(extra);
  return /^\d*$/.test(extra) &&
    extraMinutes <= MAX_EXTRA_MINUTES &&
    avoid.length <= MAX_AVOIDED
    ? ok({ avoid, extraMinutes })
    : err('badConditions');
}

/** Leaves the ids to be checked against the network. */
export function readTripLink(params: Params): Result<TripLink, LinkFailure> {
  const read = (name: string): string => readParam(params, name);
  const [date, day, at, by] = [
    read('date'),
    read('day'),
    read('at'),
    read('by'),
  ];

  if (date && !isDate(date)) return err('badDate');
  const dayType = DAY_TYPES.find((known) => known === day.toUpperCase());
  if (day && !dayType) return err('badDay');
  const time = parseServiceTime(at || by);
  if ((at && by) || ((at || by) && time === null)) return err('badTime');
  const [from, to] = [readEnd(params, 'from'), readEnd(params, 'to')];
  if (!from || !to) return err('badPin');

  return readConditions(params).map((conditions) => ({
    from,
    to,
    date: date || undefined,
    dayType,
    when:
      time === null ? undefined : { kind: at ? 'leaveAt' : 'arriveBy', time },
    option: (['usual', 'other'] as const).find(
      (kind) => kind === read('route'),
    ),
    conditions,
  }));
}
