import type { Minutes, ServiceTime } from '@/core/domain/minutes';

/** One ride on one train. */
export interface Leg {
  readonly lineId: string;
  readonly fromStationId: string;
  readonly toStationId: string;
  /** The terminus of the line in the direction of travel. */
  readonly towardsStationId: string;
  /** Null unless the train turns short of that terminus. */
  readonly trainEndsAtStationId: string | null;
  readonly express: boolean;
  /** Null on a route with no train left. */
  readonly depart: ServiceTime | null;
  readonly arrive: ServiceTime | null;
  readonly rideMinutes: Minutes;
  /** The stations called at after boarding, the last included. */
  readonly stops: number;
  /** From the previous train to this platform; 0 on the first leg. */
  readonly walkMinutes: Minutes;
  /** On the platform, after the walk. Null if untimed, or first and not rough. */
  readonly waitMinutes: Minutes | null;
  /** True on a line with no timetable, where the times are estimates. */
  readonly isRough: boolean;
  /** The train's place in `bundle.timetable`; null if untimed or rough. */
  readonly patternIndex: number | null;
}

export interface Journey {
  readonly legs: readonly Leg[];
  readonly transfers: number;
  readonly stops: number;
  /**
   * When to be on the first platform: the train's time or, if that is rough,
   * the start of the wait for it. Null on a route with no train left.
   */
  readonly depart: ServiceTime | null;
  readonly arrive: ServiceTime | null;
  readonly isRough: boolean;
}

/** A journey with a train for every leg. */
export interface TimedJourney extends Journey {
  readonly depart: ServiceTime;
  readonly arrive: ServiceTime;
}

/** A stop on a leg. `legCalls` lists them, from boarding to alighting. */
export interface Call {
  readonly stationId: string;
  readonly time: ServiceTime | null;
}
