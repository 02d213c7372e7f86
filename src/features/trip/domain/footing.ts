import type { ServiceTime } from '@/core/domain/minutes';
import type { DayConditions } from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  isInTheWay,
  rideUpTo,
  routerFor,
  SAME_LINE_CHANGE,
  type Foothold,
  type Leg,
  type TimedLeg,
} from '@/features/routing/domain/router';

import { onTheWayAt, readyFor } from './position';
import { finishOf, startOf, type Start, type Trip } from './trip';

/** What the way on starts from. */
export interface Footing {
  readonly foothold: Foothold | Extract<Start, { kind: 'door' }>;
  /** Later than now while the rider is still walking to a platform. */
  readonly time: ServiceTime;
  readonly done: readonly TimedLeg[];
  /** The legs that they meant to take from here, the train that they are on first. */
  readonly planned: readonly Leg[];
}

/** A leg's train on to its own end, since the rider may have to stay on it. */
export function wholeTrain(
  bundle: Bundle,
  conditions: DayConditions,
  leg: TimedLeg,
): TimedLeg {
  const {
    lineId,
    fromStationId: stationId,
    towardsStationId,
    stationIds,
  } = leg;
  const sighting = {
    lineId,
    stationId,
    towardsStationId,
    time: leg.depart,
    callsAtIds: stationIds,
  };
  const train = routerFor(bundle).train({ ...conditions, ...sighting });
  const isSame = stationIds.every(
    (id, at) =>
      train?.stationIds[at] === id && train.offsets[at] === leg.offsets[at],
  );
  if (!train || !isSame) return leg;
  const end = train.stationIds.indexOf(leg.trainEndsAtStationId ?? '');
  const ride = end < 0 ? train : rideUpTo(train, end);
  const { depart, walkMinutes, waitMinutes } = leg;
  return {
    ...ride,
    depart,
    arrive: depart + ride.rideMinutes,
    walkMinutes,
    waitMinutes,
  };
}

/**
 * Where the rider must be at a time. That is where the clock puts them, unless
 * a stoppage has kept them from boarding a train or from getting off one.
 */
export function footingAt(
  bundle: Bundle,
  conditions: DayConditions,
  trip: Trip,
  time: ServiceTime,
): Footing {
  const { legs, done = [] } = trip;
  const start = startOf(trip);
  const isStopped = (leg: TimedLeg): boolean =>
    conditions.closures.some((it) => isInTheWay(bundle, it, [leg]));
  const byClock = onTheWayAt(trip, time);
  const stopped = legs.findIndex((leg) => leg.depart < time && isStopped(leg));
  const legIndex = stopped < 0 ? (byClock?.legIndex ?? legs.length) : stopped;
  const before = {
    done: [...done, ...legs.slice(0, legIndex)],
    planned: legs.slice(legIndex),
  };

  const leg = legs.at(legIndex);
  if (start.kind === 'door' && !leg && legIndex === 0) {
    // They were given no train to set off for, so they have not.
    const readyAt = time + start.readyAt - start.setOff;
    return { ...before, foothold: { ...start, setOff: time, readyAt }, time };
  }
  if (start.kind === 'door' && legIndex === 0 && time < start.readyAt)
    return { ...before, foothold: start, time };
  if (start.kind === 'carried')
    return { ...before, foothold: { kind: 'train', ride: start.ride }, time };
  if (!leg) {
    const { stationId, lineId, arrive } = finishOf(bundle, trip);
    return {
      ...before,
      foothold: { kind: 'platform', stationId, lineId },
      time: Math.max(
        time,
        arrive +
          (legIndex > 0 || start.kind === 'offTrain' ? SAME_LINE_CHANGE : 0),
      ),
    };
  }
  const isAboard =
    (legIndex === 0 && start.kind === 'aboard') ||
    (leg.depart < time && !isStopped(rideUpTo(leg, 0)));
  if (isAboard)
    return {
      ...before,
      foothold: { kind: 'train', ride: wholeTrain(bundle, conditions, leg) },
      time,
    };
  return {
    ...before,
    foothold: {
      kind: 'platform',
      stationId: leg.fromStationId,
      lineId: leg.lineId,
    },
    time: Math.max(time, readyFor(trip, legIndex)),
  };
}
