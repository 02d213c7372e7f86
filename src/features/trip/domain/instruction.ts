import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { TimedLeg } from '@/features/routing/domain/router';

import { onTheWayAt, type Position } from './position';
import { startOf, type Trip } from './trip';

/** What to do next, about the station that the screen names in large. */
export type Instruction = { readonly stationId: string } & (
  | {
      readonly kind: 'walkTo';
      readonly setOff: ServiceTime;
      readonly next: TimedLeg;
    }
  | { readonly kind: 'board'; readonly next: TimedLeg }
  | {
      readonly kind: 'getOff';
      readonly stopsLeft: number;
      /** Null once the train has been there. */
      readonly ride: TimedLeg | null;
      readonly next: TimedLeg | null;
    }
  | { readonly kind: 'arrived' }
  | { readonly kind: 'stranded'; readonly ride: TimedLeg | null }
);

/** Trains run late, so "Get off at" keeps its station until the next one leaves. */
export function instructionFor(trip: Trip, position: Position): Instruction {
  const { legIndex, stationId } = position;
  const start = startOf(trip);
  const leg = trip.legs[legIndex];
  const gotOff = {
    kind: 'getOff',
    stationId,
    stopsLeft: 0,
    ride: null,
  } as const;
  switch (position.kind) {
    case 'walkingToStation':
    case 'platform':
    case 'changing':
      if (legIndex > 0 || start.kind === 'offTrain')
        return { ...gotOff, next: leg };
      return position.kind === 'walkingToStation' && start.kind === 'door'
        ? { kind: 'walkTo', stationId, setOff: start.setOff, next: leg }
        : { kind: 'board', stationId, next: leg };
    case 'aboard':
      return {
        kind: 'getOff',
        stationId: leg.toStationId,
        stopsLeft: position.stopsLeft,
        ride: leg,
        next: trip.legs.at(legIndex + 1) ?? null,
      };
    case 'walkingToDoor':
      return { ...gotOff, next: null };
    case 'arrived':
      return { kind: 'arrived', stationId };
    case 'stranded': {
      const ride = trip.legs.at(legIndex) ?? null;
      return {
        kind: 'stranded',
        stationId: ride?.toStationId ?? stationId,
        ride,
      };
    }
  }
}

/** On a long hop, the stop before is too soon to be of use. */
const SOONEST_BUZZ: Minutes = 5;

/** The ride whose last stop is the next, if the rider is on one. */
export function rideAboutToEnd(trip: Trip, time: ServiceTime): TimedLeg | null {
  const position = onTheWayAt(trip, time);
  if (position?.kind !== 'aboard' || position.stopsLeft > 1) return null;
  const ride = trip.legs[position.legIndex];
  return ride.arrive - time <= SOONEST_BUZZ ? ride : null;
}
