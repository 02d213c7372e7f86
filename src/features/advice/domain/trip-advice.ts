import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { DaysAround } from '@/features/network/domain/calendar';
import type { Journey, TimedJourney } from '@/features/routing/domain/journey';
import type { When } from '@/features/routing/domain/service-days';

export type { When };

export interface TripRequest {
  readonly fromStationId: string;
  readonly toStationId: string;
  readonly days: DaysAround;
  readonly when: When;
}

export interface TripFailure {
  readonly kind: 'sameStation' | 'unknownStation' | 'noRoute';
}

/** A journey to show. */
export interface Offer<Offered extends Journey = Journey> {
  readonly journey: Offered;
  /** Set when leaving this late, 10 or more minutes on, arrives just as soon. */
  readonly laterStart: ServiceTime | null;
}

/** Other trains, offered beside the standard route. */
export interface Alternative extends Offer<TimedJourney> {
  /**
   * How much sooner it arrives or, for `arriveBy`, how much later it leaves.
   * Null when it is the only way.
   */
  readonly minutesSaved: Minutes | null;
}

/** Why the standard route has no clock times. */
export type Shortfall =
  | {
      readonly kind: 'noMoreTrains';
      /** The first leg with no train left. */
      readonly legIndex: number;
      /** The last start that works on this route; null if none does today. */
      readonly lastDeparture: ServiceTime | null;
    }
  | {
      readonly kind: 'nothingArrivesBy';
      /** The day's first journey by any trains. */
      readonly firstJourney: TimedJourney;
    };

/** Everything about one trip. Times count from the start of today. */
export interface TripAdvice {
  /** Rides + walks + 3 a change on the standard route, whatever the clock says. */
  readonly minutes: Minutes;
  /** The standard route; untimed exactly when there is a `shortfall`. */
  readonly route: Offer;
  readonly shortfall: Shortfall | null;
  readonly alternative: Alternative | null;
  /**
   * The day's last start that gets there by any trains. Null if none does, or
   * if the way there has no timetable to tell.
   */
  readonly lastDeparture: ServiceTime | null;
  /** Set when today has no way left. Its times count from the start of tomorrow. */
  readonly tomorrow: Offer<TimedJourney> | null;
  /** What to ask for the previous and the next arrival; null if there is none. */
  readonly earlier: When | null;
  readonly later: When | null;
}
