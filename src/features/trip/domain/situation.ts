import type { ServiceTime } from '@/core/domain/minutes';
import type {
  DayConditions,
  Disruptions,
} from '@/features/closures/domain/conditions-on';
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
import { finishOf, startOf, type Goal, type Start, type Trip } from './trip';
import { conditionsFor } from './trip-conditions';

/** All that the way on is worked out from. */
export interface Situation {
  readonly bundle: Bundle;
  readonly conditions: DayConditions;
  readonly goal: Goal;
  readonly foothold: Foothold | Extract<Start, { kind: 'door' }>;
  /** Later than now while the rider is still walking to a platform. */
  readonly time: ServiceTime;
  readonly done: readonly TimedLeg[];
  /** The legs that they meant to take from here, the train that they are on first. */
  readonly planned: readonly Leg[];
}

/** A leg's train on to its own end, since the rider may have to stay on it. */
function wholeTrain(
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

/** The station that the rider stands in, if they are in one. */
function stationStoodIn(
  bundle: Bundle,
  trip: Trip,
  time: ServiceTime,
): string | undefined {
  const position = onTheWayAt(trip, time);
  if (position)
    return ['platform', 'changing'].includes(position.kind)
      ? position.stationId
      : undefined;
  const isAtDoor = trip.legs.length === 0 && startOf(trip).kind === 'door';
  return isAtDoor ? undefined : finishOf(bundle, trip).stationId;
}

/** For a trip with no leg ahead. */
function whereLeft(
  bundle: Bundle,
  trip: Trip,
  time: ServiceTime,
): Pick<Situation, 'foothold' | 'time'> {
  const start = startOf(trip);
  const hasRidden = trip.legs.length > 0 || start.kind === 'offTrain';
  if (start.kind === 'carried')
    return { foothold: { kind: 'train', ride: start.ride }, time };
  // They were given no train to set off for, so they have not.
  if (start.kind === 'door' && !hasRidden)
    return {
      foothold: {
        ...start,
        setOff: time,
        readyAt: time + start.readyAt - start.setOff,
      },
      time,
    };
  const { stationId, lineId, arrive } = finishOf(bundle, trip);
  const ready = arrive + (hasRidden ? SAME_LINE_CHANGE : 0);
  return {
    foothold: { kind: 'platform', stationId, lineId },
    time: Math.max(time, ready),
  };
}

/**
 * Where the rider must be at a time. That is where the clock puts them, unless
 * a stoppage has kept them from boarding a train or from getting off one.
 */
export function situationAt(
  disruptions: Disruptions,
  trip: Trip,
  time: ServiceTime,
): Situation {
  const { bundle } = disruptions;
  const { link, date, legs, done = [] } = trip;
  const conditions = conditionsFor(
    disruptions,
    trip,
    time,
    stationStoodIn(bundle, trip, time),
  );
  const isStopped = (leg: TimedLeg): boolean =>
    conditions.closures.some((it) => isInTheWay(bundle, it, [leg]));
  const current = legs.findIndex((leg) => time <= leg.arrive || isStopped(leg));
  const index = current < 0 ? legs.length : current;
  const planned = legs.slice(index);
  const known = {
    bundle,
    conditions,
    goal: { link, date },
    time,
    planned,
    done: [...done, ...legs.slice(0, index)],
  };

  const leg = planned.at(0);
  const start = index === 0 ? startOf(trip) : null;
  if (!leg) return { ...known, ...whereLeft(bundle, trip, time) };
  if (start?.kind === 'door' && time < start.readyAt)
    return { ...known, foothold: start };
  if (
    start?.kind === 'aboard' ||
    (leg.depart < time && !isStopped(rideUpTo(leg, 0)))
  )
    return {
      ...known,
      foothold: { kind: 'train', ride: wholeTrain(bundle, conditions, leg) },
    };
  return {
    ...known,
    foothold: {
      kind: 'platform',
      stationId: leg.fromStationId,
      lineId: leg.lineId,
    },
    time: Math.max(time, readyFor(trip, index)),
  };
}
