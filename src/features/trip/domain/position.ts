import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { callsOf, type TimedLeg } from '@/features/routing/domain/router';

import { finishOf, startOf, type Trip } from './trip';

/** Before a leg or on it. `stationId` is the one that the rider is at, heads for or has last left. */
export type OnTheWay = {
  readonly legIndex: number;
  readonly stationId: string;
} & (
  | { readonly kind: 'walkingToStation' | 'platform' | 'changing' }
  | {
      readonly kind: 'aboard';
      /** Set while the train is between two stops. */
      readonly nextStationId?: string;
      /** The one to get off at included. */
      readonly stopsLeft: number;
    }
);

/** Where the timetable and the clock put the rider. `legIndex` may be past the last leg. */
export type Position =
  | OnTheWay
  | {
      readonly kind: 'walkingToDoor' | 'arrived' | 'stranded';
      readonly legIndex: number;
      readonly stationId: string;
    };

function aboard(leg: TimedLeg, legIndex: number, time: ServiceTime): OnTheWay {
  const calls = callsOf(leg);
  const last = Math.max(
    0,
    calls.filter((call) => call.time <= time).length - 1,
  );
  const { stationId, time: left } = calls[last];
  const nextStationId = left < time ? calls[last + 1].stationId : undefined;
  const stopsLeft = calls.length - 1 - last;
  return { kind: 'aboard', legIndex, stationId, nextStationId, stopsLeft };
}

/** Null once the last leg is over. A train's own minute still counts as boarding it, or as getting off. */
export function onTheWayAt(trip: Trip, time: ServiceTime): OnTheWay | null {
  const { legs } = trip;
  const legIndex = legs.findIndex(({ arrive }) => time <= arrive);
  if (legIndex < 0) return null;
  const leg = legs[legIndex];
  const start = startOf(trip);
  const isFirst = legIndex === 0;
  if (time > leg.depart || (isFirst && start.kind === 'aboard'))
    return aboard(leg, legIndex, time);

  const here = { legIndex, stationId: leg.fromStationId };
  if (time >= readyFor(trip, legIndex)) return { kind: 'platform', ...here };
  return {
    kind: isFirst && start.kind === 'door' ? 'walkingToStation' : 'changing',
    ...here,
  };
}

/** When the rider is on a leg's platform. */
export function readyFor(trip: Trip, legIndex: number): ServiceTime {
  const { legs } = trip;
  return legIndex === 0
    ? startOf(trip).readyAt
    : legs[legIndex - 1].arrive + legs[legIndex].walkMinutes;
}

export function positionAt(
  bundle: Bundle,
  trip: Trip,
  time: ServiceTime,
): Position {
  const onTheWay = onTheWayAt(trip, time);
  if (onTheWay && !trip.isStranded) return onTheWay;
  const { stationId, reach } = finishOf(bundle, trip);
  const here = onTheWay ?? { legIndex: trip.legs.length, stationId };
  const last = time < reach ? 'walkingToDoor' : 'arrived';
  return { ...here, kind: trip.isStranded ? 'stranded' : last };
}
