import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { DayType } from '@/features/network/domain/day-type';

import type { Closure } from './closure';
import type { Leg } from './journey';

/**
 * A date brings yesterday's late trains and special services. A day type is
 * that type's usual trains alone.
 */
export type TravelDay =
  { readonly date: string } | { readonly dayType: DayType };

export interface Conditions {
  readonly day: TravelDay;
  readonly closures?: readonly Closure[];
  /** Stations that count as closed all day. */
  readonly avoid?: readonly string[];
  /** Added to the walk at every change. */
  readonly extraMinutes?: Minutes;
}

export interface When {
  readonly kind: 'leaveAt' | 'arriveBy';
  readonly time: ServiceTime;
}

export interface TripRequest extends Conditions {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly when: When;
}

export interface JourneyRequest extends TripRequest {
  /**
   * Keeps to these legs' lines, and to the stations where they change. Left
   * out, any trains will do.
   */
  readonly along?: readonly Leg[];
}
