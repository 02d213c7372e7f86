import type { Minutes, ServiceTime } from '@/core/domain/minutes';

/** One ride on one train. Plain JSON that outlives the bundle it came from. */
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
  /** From the previous train, extra minutes included; 0 on the first leg. */
  readonly walkMinutes: Minutes;
  /** On the platform, after the walk. Null if untimed, or first and not rough. */
  readonly waitMinutes: Minutes | null;
  /** True on a line with no timetable, where the times are estimates. */
  readonly isRough: boolean;
  readonly specialServiceId: string | null;
  /** The train's stops by its timetable, from boarding to alighting. */
  readonly stationIds: readonly string[];
  /** For each of those, the minutes since the train's first stop. */
  readonly offsets: readonly Minutes[];
  /** Those that it passes without stopping, because they are closed. */
  readonly passedStationIds: readonly string[];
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

export interface StandardRoute {
  /** Rides + walks + the assumed wait at each change. */
  readonly minutes: Minutes;
  /** With typical run times, and no clock times. */
  readonly journey: Journey;
}

/** A train stopping at a station. */
export interface Call {
  readonly stationId: string;
  readonly time: ServiceTime | null;
}

/** A train that can be boarded at a station. */
export interface Departure {
  readonly lineId: string;
  /** The terminus of the line in the direction of travel. */
  readonly towardsStationId: string;
  /** Short of that terminus if the train turns early or meets a suspension. */
  readonly endsAtStationId: string;
  /** Where it stops after this station. */
  readonly callsAtIds: readonly string[];
  readonly time: ServiceTime;
  readonly express: boolean;
  readonly specialServiceId: string | null;
  /** True for a late train of yesterday's, which leaves after midnight. */
  readonly isYesterdays: boolean;
}

/** When a leg's train is at one of its `stationIds`. */
export function timeAt(leg: Leg, position: number): ServiceTime | null {
  const { depart, offsets } = leg;
  return depart === null ? null : depart + offsets[position] - offsets[0];
}

export function legCalls(leg: Leg): Call[] {
  return leg.stationIds
    .map((stationId, position) => ({ stationId, time: timeAt(leg, position) }))
    .filter(({ stationId }) => !leg.passedStationIds.includes(stationId));
}
