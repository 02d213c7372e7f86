import type { Minutes, ServiceTime } from '@/core/domain/minutes';

/** One ride on one line. Plain JSON that outlives the bundle it came from. */
export interface Leg {
  readonly lineId: string;
  readonly fromStationId: string;
  readonly toStationId: string;
  /** The terminus of the line in the direction of travel. */
  readonly towardsStationId: string;
  /** Null unless the train turns short of that terminus. */
  readonly trainEndsAtStationId: string | null;
  readonly express: boolean;
  readonly rideMinutes: Minutes;
  /** The stations called at after boarding, the last included. */
  readonly stops: number;
  /** From the previous train, extra minutes included; 0 on the first leg. */
  readonly walkMinutes: Minutes;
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

/** A leg on one train. */
export interface TimedLeg extends Leg {
  readonly depart: ServiceTime;
  readonly arrive: ServiceTime;
  /** On the platform, after the walk. Null on a first leg that is not rough. */
  readonly waitMinutes: Minutes | null;
}

export interface Journey<Ride extends Leg = Leg> {
  readonly legs: readonly Ride[];
  readonly transfers: number;
  readonly stops: number;
  readonly isRough: boolean;
}

/** A journey with a train for every leg. */
export interface TimedJourney extends Journey<TimedLeg> {
  /** The last minute to start for the first platform. */
  readonly setOff: ServiceTime;
  /** When to be on it: the train's time or, if that is rough, the start of the wait. */
  readonly depart: ServiceTime;
  readonly arrive: ServiceTime;
  /** When the rider is there, the way from the last platform included. */
  readonly reach: ServiceTime;
}

export interface StandardRoute {
  /** Rides + walks, those at the ends too, + the assumed wait at each change. */
  readonly minutes: Minutes;
  /** With typical run times. */
  readonly journey: Journey;
}

/** A train stopping at a station. */
export interface Call {
  readonly stationId: string;
  readonly time: ServiceTime;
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

/** A train that leaves a leg's platform first, and is not the one to take. */
export interface TrainToLetGo {
  readonly time: ServiceTime;
  /** True if it gets to the leg's end too, only later. */
  readonly isSlower: boolean;
}

export function isTimed(leg: Leg): leg is TimedLeg {
  return 'depart' in leg;
}

export function untimed(given: Leg): Leg {
  const { depart, arrive, waitMinutes, ...leg } = given as TimedLeg;
  return leg;
}

/** When a leg's train is at one of its `stationIds`. */
export function timeAt(leg: TimedLeg, position: number): ServiceTime {
  return leg.depart + leg.offsets[position] - leg.offsets[0];
}

/** From boarding to alighting, both included. */
export function callsOf(leg: TimedLeg): Call[] {
  return leg.stationIds
    .map((stationId, position) => ({ stationId, time: timeAt(leg, position) }))
    .filter(({ stationId }) => !leg.passedStationIds.includes(stationId));
}

/** The part of a ride up to one of its `stationIds`. */
export function rideUpTo(leg: TimedLeg, position: number): TimedLeg {
  const stationIds = leg.stationIds.slice(0, position + 1);
  const passedStationIds = leg.passedStationIds.filter((id) =>
    stationIds.includes(id),
  );
  const arrive = timeAt(leg, position);
  return {
    ...leg,
    toStationId: stationIds[position],
    arrive,
    rideMinutes: arrive - leg.depart,
    stops: position - passedStationIds.length,
    stationIds,
    offsets: leg.offsets.slice(0, position + 1),
    passedStationIds,
  };
}
