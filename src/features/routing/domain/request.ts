import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { DayType } from '@/features/network/domain/day-type';

import type { Closure } from './closure';
import type { Leg, TimedLeg } from './journey';

/**
 * A date brings yesterday's late trains and special services. A day type is
 * that type's usual trains alone.
 */
export type TravelDay =
  { readonly date: string } | { readonly dayType: DayType };

export interface Conditions {
  readonly day: TravelDay;
  readonly closures?: readonly Closure[];
  /** Added to the walk at every change. */
  readonly extraMinutes?: Minutes;
}

export interface When {
  readonly kind: 'leaveAt' | 'arriveBy';
  readonly time: ServiceTime;
}

/** A way between the rider and the trains, at either end of a trip. */
export interface Access {
  readonly stationId: string;
  /** Left out, any of the station's platforms. */
  readonly lineId?: string;
  readonly minutes: Minutes;
}

/** The access of a trip that starts or ends at a station itself. */
export const atStation = (stationId: string): Access[] => [
  { stationId, minutes: 0 },
];

/** Its times are the rider's own: when they set off, and when they are there. */
export interface TripRequest extends Conditions {
  /** The standard route takes the first of each. */
  readonly from: readonly Access[];
  readonly to: readonly Access[];
  readonly when: When;
}

export interface JourneyRequest extends TripRequest {
  /** Keeps to these legs' lines and stations. Left out, any trains will do. */
  readonly along?: readonly Leg[];
}

/** Where a rider is who is already in the metro. */
export type Foothold =
  | {
      readonly kind: 'platform';
      readonly stationId: string;
      readonly lineId: string;
    }
  | {
      readonly kind: 'train';
      /** From where they boarded to where the train ends. */
      readonly ride: TimedLeg;
    };

export interface OnwardRequest extends Conditions {
  readonly foothold: Foothold;
  readonly time: ServiceTime;
  readonly to: readonly Access[];
  /** For a rider on a train, the first of these is that train. */
  readonly along?: readonly Leg[];
}

/** A train as a rider knows it. */
export interface Sighting extends Conditions {
  readonly lineId: string;
  readonly stationId: string;
  readonly time: ServiceTime;
  readonly towardsStationId: string;
  /** Later stops that it is known to make. */
  readonly callsAtIds?: readonly string[];
}
