import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import {
  callsOf,
  isTimed,
  rideUpTo,
  routerFor,
  untimed,
  type Leg,
  type TimedLeg,
} from '@/features/routing/domain/router';

import { onTheWayAt } from './position';
import type { Situation } from './situation';
import { promiseOf, startOf, type Goal, type Trip } from './trip';
import { conditionsFor } from './trip-conditions';
import { causesOfChange, wayOn } from './way-on';
import type { Whereabouts } from './whereabouts';

/** Within this, a train at a stop is the planned one running late, whatever else is due. */
const USUAL_DELAY: Minutes = 5;
/** How long after a train has left a rider may be expected to say that they missed it. */
const MISSED_WITHIN: Minutes = 10;

/** The train that the rider means, running as late as their word makes it. Null if none is due. */
function trainAt(
  {
    bundle,
    conditions,
    time,
  }: Pick<Situation, 'bundle' | 'conditions' | 'time'>,
  where: Extract<Whereabouts, { kind: 'train' }>,
  leg: Leg | undefined,
): TimedLeg | null {
  const sight = (due: ServiceTime, callsAtIds?: string[]): TimedLeg | null =>
    routerFor(bundle).train({ ...conditions, ...where, time: due, callsAtIds });
  const calls = leg && isTimed(leg) ? callsOf(leg) : [];
  const at = calls.findIndex(({ stationId }) => stationId === where.stationId);
  const planned =
    at < 0
      ? null
      : sight(
          calls[at].time,
          calls.slice(at).map(({ stationId }) => stationId),
        );
  const isPlanned = planned && Math.abs(time - planned.depart) <= USUAL_DELAY;
  const train = isPlanned ? planned : (sight(time) ?? planned);
  return train && { ...train, depart: time, arrive: time + train.rideMinutes };
}

/** A route, and how many of its legs were thought to be behind the rider. */
interface Route {
  readonly legs: readonly Leg[];
  readonly past: number;
}

/** The leg nearest to the expected one that a rider's word fits; -1 if they are off the route. */
function legMeant({ legs, past }: Route, where: Whereabouts): number {
  const fits = (leg: Leg): boolean =>
    leg.lineId === where.lineId &&
    leg.stationIds.includes(where.stationId) &&
    (where.kind === 'platform' ||
      leg.towardsStationId === where.towardsStationId);
  const fitting = [...legs.keys()].filter((at) => fits(legs[at]));
  return (
    fitting
      .sort((a, b) => Math.abs(a - past) - Math.abs(b - past) || b - a)
      .at(0) ?? -1
  );
}

/** A route cut in two at a station on one of its legs. */
function splitAt(
  legs: readonly Leg[],
  index: number,
  stationId: string,
  isAboard: boolean,
): Pick<Situation, 'done' | 'planned'> {
  const leg = legs[index];
  const at = leg.stationIds.indexOf(stationId);
  const ridden =
    at > 0 && isTimed(leg)
      ? [rideUpTo({ ...leg, passedStationIds: [] }, at)]
      : [];
  const rest =
    isAboard || stationId !== leg.toStationId
      ? [{ ...leg, fromStationId: stationId }]
      : [];
  return {
    done: [...legs.slice(0, index).filter(isTimed), ...ridden],
    planned: [...rest, ...legs.slice(index + 1)],
  };
}

function tripFor(
  disruptions: Disruptions,
  { link, date }: Goal,
  route: Route & { readonly promised: ServiceTime },
  where: Whereabouts,
  time: ServiceTime,
): Trip {
  const { stationId, lineId } = where;
  const goal = { link, date };
  const conditions = conditionsFor(
    disruptions,
    goal,
    time,
    where.kind === 'platform' ? stationId : undefined,
  );
  const known = { bundle: disruptions.bundle, conditions, goal, time };
  const index = legMeant(route, where);
  const ride =
    where.kind === 'train' ? trainAt(known, where, route.legs[index]) : null;
  const situation: Situation = {
    ...known,
    foothold: ride
      ? { kind: 'train', ride }
      : { kind: 'platform', stationId, lineId },
    ...(index < 0
      ? { done: route.legs.slice(0, route.past).filter(isTimed), planned: [] }
      : splitAt(route.legs, index, stationId, ride !== null)),
  };
  const causes = causesOfChange(situation, []);
  return {
    ...wayOn(situation, route.promised),
    changedBy: causes.length > 0 ? causes : undefined,
  };
}

/** The trip for a rider who says where they are at a time. */
export function corrected(
  disruptions: Disruptions,
  trip: Trip,
  where: Whereabouts,
  time: ServiceTime,
): Trip {
  const { done = [], legs } = trip;
  const route = {
    legs: [...done, ...legs],
    past: done.length + (onTheWayAt(trip, time)?.legIndex ?? legs.length),
    promised: promiseOf(disruptions.bundle, trip),
  };
  return tripFor(disruptions, trip, route, where, time);
}

/** The trip of a rider who set out without starting one. Only the route's lines count, not its times. */
export function joined(
  disruptions: Disruptions,
  goal: Goal,
  legs: readonly Leg[],
  where: Whereabouts,
  time: ServiceTime,
): Trip {
  const route = { legs: legs.map(untimed), past: 0, promised: -Infinity };
  return tripFor(disruptions, goal, route, where, time);
}

/** The train that "Missed it" would be about: the last that the rider was to board, while that is recent. */
export function trainJustLeft(trip: Trip, time: ServiceTime): TimedLeg | null {
  const toBoard = trip.legs.slice(Number(startOf(trip).kind === 'aboard'));
  return (
    toBoard
      .filter(({ depart }) => depart <= time && time <= depart + MISSED_WITHIN)
      .at(-1) ?? null
  );
}

export function afterMissing(
  disruptions: Disruptions,
  trip: Trip,
  leg: TimedLeg,
  time: ServiceTime,
): Trip {
  const where = {
    kind: 'platform',
    stationId: leg.fromStationId,
    lineId: leg.lineId,
  } as const;
  return corrected(disruptions, trip, where, Math.max(time, leg.depart + 1));
}
