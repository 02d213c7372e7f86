import { err, ok, type Result } from 'neverthrow';

import { toLatinDigits } from '@/core/domain/digits';
import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { addDays } from '@/features/network/domain/calendar';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';
import type { When } from '@/features/routing/domain/router';

import type { OptionKind } from './options';

export type Side = 'from' | 'to';

/** Two stations, and the places beyond them where the rider named any. */
export interface TripEnds {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly fromPlaceId?: string;
  readonly toPlaceId?: string;
}

/** What a Route Result's URL says. What it leaves out follows the clock. */
export interface TripLink extends TripEnds {
  /** The service day. With it, the time is taken exactly as written. */
  readonly date?: string;
  /** Without a date: the next day of this type. */
  readonly dayType?: DayType;
  readonly when?: When;
  /** Left out, the best trains open. */
  readonly option?: OptionKind;
}

export type LinkFailure = 'badDate' | 'badDay' | 'badTime';

type Param =
  | 'from'
  | 'to'
  | 'fromPlace'
  | 'toPlace'
  | 'date'
  | 'day'
  | 'at'
  | 'by'
  | 'route';
export type TripParams = Readonly<Record<Param, string | undefined>>;

export function endsOf(link: TripEnds): TripEnds {
  const { fromStationId, toStationId, fromPlaceId, toPlaceId } = link;
  return { fromStationId, toStationId, fromPlaceId, toPlaceId };
}

/** Whether a link follows the clock. */
export function isForNow({ date, dayType, when }: TripLink): boolean {
  return !date && !dayType && !when;
}

export function wayBack(ends: TripEnds): TripEnds {
  return {
    fromStationId: ends.toStationId,
    toStationId: ends.fromStationId,
    fromPlaceId: ends.toPlaceId,
    toPlaceId: ends.fromPlaceId,
  };
}

export function writeTripLink(link: TripLink): TripParams {
  const { when } = link;
  // Yesterday's late trains are found from midnight on.
  const time = when && formatServiceTime(Math.max(0, when.time));
  return {
    from: link.fromStationId,
    to: link.toStationId,
    fromPlace: link.fromPlaceId,
    toPlace: link.toPlaceId,
    date: link.date,
    day: link.dayType,
    at: when?.kind === 'leaveAt' ? time : undefined,
    by: when?.kind === 'arriveBy' ? time : undefined,
    route: link.option,
  };
}

/** Ids, dates and times hold nothing that a URL must escape. */
export function tripAddress(link: TripLink): string {
  const query = Object.entries(writeTripLink(link))
    .filter(([, value]) => value !== undefined)
    .map((pair) => pair.join('='));
  return `/route?${query.join('&')}`;
}

/** Gregorian only: a Solar Hijri year such as 1405 is refused, not misread. */
function isDate(text: string): boolean {
  return (
    /^2\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}

/** Leaves the ids to be checked against the network. */
export function readTripLink(
  params: Partial<Record<Param, string | string[]>>,
): Result<TripLink, LinkFailure> {
  const read = (name: Param): string =>
    toLatinDigits(
      String(params[name] ?? '')
        .trim()
        .toLowerCase(),
    );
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

  return ok({
    fromStationId: read('from'),
    toStationId: read('to'),
    fromPlaceId: read('fromPlace') || undefined,
    toPlaceId: read('toPlace') || undefined,
    date: date || undefined,
    dayType,
    when:
      time === null ? undefined : { kind: at ? 'leaveAt' : 'arriveBy', time },
    option: (['usual', 'other'] as const).find(
      (kind) => kind === read('route'),
    ),
  });
}
