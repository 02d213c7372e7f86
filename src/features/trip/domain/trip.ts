import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { JourneyAdvice } from '@/features/advice/domain/advice';
import { doorOf, walkAt, type Door } from '@/features/advice/domain/doors';
import { endsOf, isSameEnd, stationEnd } from '@/features/advice/domain/end';
import {
  restoreEnds,
  storeEnds,
  type StoredEnds,
} from '@/features/advice/domain/stored-ends';
import {
  isForNow,
  tripAddress,
  type TripLink,
} from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import { stationOf } from '@/features/network/domain/lookup';
import { endOfServiceDay } from '@/features/network/domain/night';
import type { TimedJourney, TimedLeg } from '@/features/routing/domain/router';

/** How the rider comes to the first of a trip's `legs`, or where they are if it has none. */
export type Start = {
  readonly stationId: string;
  readonly lineId: string;
  /** When they are on that line's platform. */
  readonly readyAt: ServiceTime;
} & (
  | { readonly kind: 'door'; readonly setOff: ServiceTime }
  /** `offTrain` is a platform that they must first leave a train for. */
  | { readonly kind: 'platform' | 'offTrain' | 'aboard' }
  /** On a train that stops nowhere more. Only the rider can say where that leaves them. */
  | { readonly kind: 'carried'; readonly ride: TimedLeg }
);

/** A trip under way. Its trains stay as they are until the rider or a disruption changes them. */
export interface Trip {
  /** The result that it was started from. */
  readonly link: StoredEnds & Omit<TripLink, 'from' | 'to'>;
  /** The service day that its times count from. */
  readonly date: string;
  /** From where the rider was last known to be. */
  readonly legs: readonly TimedLeg[];
  /** Left out, the platform of the first leg. */
  readonly start?: Start;
  /** What they rode before that. */
  readonly done?: readonly TimedLeg[];
  /** Set when no train gets there, and `legs` only lead off the one that they are on. */
  readonly isStranded?: boolean;
  /** The ids of the stoppages that changed its trains: none if a new timetable did. */
  readonly changedBy?: readonly string[];
}

/** What stays of a trip whichever way it goes. */
export type Goal = Pick<Trip, 'link' | 'date'>;

const LINGERS_AFTER_ARRIVAL: Minutes = 30;

export function storedLink(bundle: Bundle, link: TripLink): Trip['link'] {
  const { date, dayType, when, option, conditions } = link;
  return {
    ...storeEnds(bundle, link),
    date,
    dayType,
    when,
    option,
    conditions,
  };
}

export function linkOf({ link }: Pick<Trip, 'link'>): TripLink {
  const { date, dayType, when, option, conditions } = link;
  return { ...restoreEnds(link), date, dayType, when, option, conditions };
}

export function startOf({ start, legs }: Trip): Start {
  if (start) return start;
  const [{ fromStationId: stationId, lineId }] = legs;
  return { kind: 'platform', stationId, lineId, readyAt: -Infinity };
}

/** A journey's start for a rider who has yet to set off on it. */
export function startFromDoor({
  legs,
  setOff,
  depart,
}: TimedJourney): Start | undefined {
  const [{ fromStationId: stationId, lineId }] = legs;
  return setOff < depart
    ? { kind: 'door', stationId, lineId, setOff, readyAt: depart }
    : undefined;
}

export function tripFrom(
  bundle: Bundle,
  { link, day, shown: { journey } }: JourneyAdvice,
): Trip {
  const { legs } = journey;
  // Where the rider stood is no place to travel to once they have left it.
  const to =
    link.to.kind === 'rider'
      ? stationEnd(legs[legs.length - 1].toStationId)
      : link.to;
  return {
    link: storedLink(bundle, { ...link, to }),
    date: day.date,
    legs,
    start: startFromDoor(journey),
  };
}

/** The trip's stations must be in the bundle. */
export function doorAt(
  bundle: Bundle,
  trip: Pick<Trip, 'link'>,
  side: 'from' | 'to',
): Door {
  const end = linkOf(trip)[side];
  const door = doorOf(bundle, end);
  if (!door) throw new Error(`The bundle has no station "${end.stationId}"`);
  return door;
}

/** Where and when the rider leaves the last train, and when they are at the door. */
export interface Finish {
  readonly stationId: string;
  readonly lineId: string;
  readonly arrive: ServiceTime;
  readonly reach: ServiceTime;
}

export function finishOf(bundle: Bundle, trip: Trip): Finish {
  const last = trip.legs.at(-1);
  const start = startOf(trip);
  const stationId = last?.toStationId ?? start.stationId;
  const arrive = last?.arrive ?? start.readyAt;
  const walk = trip.isStranded
    ? null
    : walkAt(doorAt(bundle, trip, 'to'), stationOf(bundle, stationId));
  const reach = arrive + (walk?.kind === 'walk' ? walk.minutes : 0);
  return { stationId, lineId: (last ?? start).lineId, arrive, reach };
}

/** The arrival that a way on should keep to. A stranded rider was promised none. */
export function promiseOf(bundle: Bundle, trip: Trip): ServiceTime {
  return trip.isStranded ? -Infinity : finishOf(bundle, trip).reach;
}

export function isOver(bundle: Bundle, trip: Trip, time: ServiceTime): boolean {
  return trip.isStranded
    ? time >= endOfServiceDay(trip.date).time
    : time >= finishOf(bundle, trip).reach + LINGERS_AFTER_ARRIVAL;
}

/** Whether a result is about this trip: its own, or the same ends "now". */
export function isAbout(trip: Trip, link: TripLink): boolean {
  const own = linkOf(trip);
  const [from, to] = [link.from, link.to].map((end) =>
    end.kind === 'rider' ? stationEnd(end.stationId) : end,
  );
  if (!isSameEnd(own.from, from) || !isSameEnd(own.to, to)) return false;
  return (
    isForNow(link) ||
    tripAddress({ ...link, ...endsOf(own) }) === tripAddress(own)
  );
}
