import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  isInTheWay,
  routerFor,
  type Closure,
} from '@/features/routing/domain/router';

import type { TimedLeg } from './kept-trip';

/** A station on one leg of a journey. A change is on two. */
export interface LegStop {
  readonly legIndex: number;
  readonly stationId: string;
}

/** Where the timetable puts the rider: at `stationId`, or on the way to it. */
export interface Progress extends LegStop {
  readonly phase: 'waiting' | 'riding' | 'arrived';
  /** The stop last left, while the train is between two. */
  readonly leftStationId: string | null;
  /** On this leg, the one to get off at included. */
  readonly stopsLeft: number;
}

export function timedCalls(
  bundle: Bundle,
  leg: TimedLeg,
): { stationId: string; time: ServiceTime }[] {
  return routerFor(bundle)
    .calls(leg)
    .map(({ stationId, time }) => ({ stationId, time: time ?? leg.depart }));
}

/** A train's own minute still counts as boarding it, or as getting off. */
export function progressAt(
  bundle: Bundle,
  legs: readonly TimedLeg[],
  time: ServiceTime,
): Progress {
  const legIndex = legs.findIndex(({ arrive }) => time <= arrive);
  if (legIndex < 0) {
    const last = legs.length - 1;
    const stationId = legs[last].toStationId;
    return {
      phase: 'arrived',
      legIndex: last,
      stationId,
      leftStationId: null,
      stopsLeft: 0,
    };
  }
  const calls = timedCalls(bundle, legs[legIndex]);
  const at = calls.findIndex((call) => time <= call.time);
  const isBetween = at > 0 && time < calls[at].time;
  return {
    phase: at === 0 ? 'waiting' : 'riding',
    legIndex,
    stationId: calls[at].stationId,
    leftStationId: isBetween ? calls[at - 1].stationId : null,
    stopsLeft: calls.length - at - (isBetween ? 0 : 1),
  };
}

/** The closures that the rest of the way would meet. */
export function closuresAhead(
  bundle: Bundle,
  closures: readonly Closure[],
  legs: readonly TimedLeg[],
  time: ServiceTime,
): Closure[] {
  return closures.filter(
    (closure) =>
      time < closure.until &&
      isInTheWay(
        bundle,
        { ...closure, from: Math.max(closure.from, time) },
        legs,
      ),
  );
}
