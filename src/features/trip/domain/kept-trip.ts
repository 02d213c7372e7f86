import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import {
  isInstant,
  isText,
  ONLY_KEY,
  type RecordKind,
} from '@/core/domain/record-kind';
import type { Advice } from '@/features/advice/domain/advise-trip';
import {
  isForNow,
  tripAddress,
  type TripLink,
} from '@/features/advice/domain/trip-link';
import type { Bundle } from '@/features/network/domain/bundle';
import { findStation } from '@/features/network/domain/lookup';
import type { Leg, TimedJourney } from '@/features/routing/domain/router';

export type TimedLeg = Leg & Pick<TimedJourney, 'depart' | 'arrive'>;

/** A journey whose trains stay as they are, whatever the clock or the data do. */
export interface KeptTrip {
  /** The result that it was kept from. */
  readonly link: TripLink;
  /** The service day that its times count from. */
  readonly date: string;
  readonly legs: readonly TimedLeg[];
}

const LINGERS_AFTER_ARRIVAL: Minutes = 30;

function isLeg(leg: Partial<Record<keyof Leg, unknown>>): boolean {
  return (
    [leg.lineId, leg.fromStationId, leg.toStationId].every(isText) &&
    [leg.depart, leg.arrive].every(Number.isInteger) &&
    [leg.stationIds, leg.offsets, leg.passedStationIds].every(Array.isArray)
  );
}

function keptTripKind(name: string): RecordKind<KeptTrip> {
  return {
    name,
    format: 1,
    fields: {
      link: (link) => isText((link as TripLink).toStationId),
      date: isInstant,
      legs: (legs) =>
        Array.isArray(legs) && legs.length > 0 && legs.every(isLeg),
    },
    keyOf: () => ONLY_KEY,
  };
}

/** The trip that the rider started. */
export const tripUnderWayKind = keptTripKind('trip-under-way');
/** The journey last shown as about to leave, which they may have boarded. */
export const lastShownTripKind = keptTripKind('last-shown-trip');

export function timedLegs(journey: TimedJourney): readonly TimedLeg[] {
  return journey.legs as readonly TimedLeg[];
}

export function keptFrom({ link, day, shown }: Advice): KeptTrip | null {
  return shown && { link, date: day.date, legs: timedLegs(shown.journey) };
}

export function arrivalOf({ legs }: KeptTrip): ServiceTime {
  return legs[legs.length - 1].arrive;
}

export function isOver(trip: KeptTrip, time: ServiceTime): boolean {
  return time >= arrivalOf(trip) + LINGERS_AFTER_ARRIVAL;
}

/** Whether its first train has left, and its last not yet arrived. */
export function couldBeAboard(trip: KeptTrip, time: ServiceTime): boolean {
  return trip.legs[0].depart < time && time < arrivalOf(trip);
}

/** Whether a result is about this trip: its own, or the same stations "now". */
export function isAbout({ link: own }: KeptTrip, link: TripLink): boolean {
  return isForNow(link)
    ? own.fromStationId === link.fromStationId &&
        own.toStationId === link.toStationId
    : tripAddress(own) === tripAddress(link);
}

/** False once an update has removed one of its lines or stations. */
export function fitsNetwork(bundle: Bundle, { link, legs }: KeptTrip): boolean {
  const stationIds = legs.flatMap((leg) => [
    ...leg.stationIds,
    leg.towardsStationId,
    leg.trainEndsAtStationId ?? leg.towardsStationId,
  ]);
  return (
    [link.fromStationId, ...stationIds].every((id) =>
      findStation(bundle, id),
    ) && legs.every((leg) => bundle.lines.some(({ id }) => id === leg.lineId))
  );
}
