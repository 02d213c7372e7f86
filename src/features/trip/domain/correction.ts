import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import type {
  DayConditions,
  Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  callsOf,
  isTimed,
  rideUpTo,
  routerFor,
  untimed,
  type Leg,
  type TimedLeg,
} from '@/features/routing/domain/router';

import type { Footing } from './footing';
import { causesOfChange } from './keep-up';
import { onTheWayAt } from './position';
import { finishOf, startOf, type Trip } from './trip';
import { conditionsFor } from './trip-conditions';
import { wayOn } from './way-on';
import type { Whereabouts } from './whereabouts';

/** Within this, a train at a stop is the planned one running late, whatever else is due. */
const USUAL_DELAY: Minutes = 5;
/** How long after a train has left a rider may be expected to say that they missed it. */
const MISSED_WITHIN: Minutes = 10;

/** The train that the rider means, running as late as their word makes it. Null if none is due. */
function trainAt(
  bundle: Bundle,
  conditions: DayConditions,
  where: Extract<Whereabouts, { kind: 'train' }>,
  leg: Leg | undefined,
  time: ServiceTime,
): TimedLeg | null {
  const router = routerFor(bundle);
  const sighting = { ...conditions, ...where };
  const calls = leg && isTimed(leg) ? callsOf(leg) : [];
  const at = calls.findIndex(({ stationId }) => stationId === where.stationId);
  const due = calls.at(at)?.time;
  const planned =
    due === undefined || at < 0
      ? null
      : router.train({
          ...sighting,
          time: due,
          callsAtIds: calls.slice(at).map(({ stationId }) => stationId),
        });
  const isPlanned = planned && Math.abs(time - planned.depart) <= USUAL_DELAY;
  const train = isPlanned
    ? planned
    : (router.train({ ...sighting, time }) ?? planned);
  return train && { ...train, depart: time, arrive: time + train.rideMinutes };
}

/** The footing for a rider's own word, on a route of which `past` legs are thought to be behind them. */
function footingFor(
  bundle: Bundle,
  conditions: DayConditions,
  route: readonly Leg[],
  past: number,
  where: Whereabouts,
  time: ServiceTime,
): Footing {
  const { stationId, lineId } = where;
  const fits = (leg: Leg): boolean =>
    leg.lineId === lineId &&
    leg.stationIds.includes(stationId) &&
    (where.kind === 'platform' ||
      leg.towardsStationId === where.towardsStationId);
  const [legIndex] = [...route.keys()]
    .filter((at) => fits(route[at]))
    .sort((a, b) => Math.abs(a - past) - Math.abs(b - past) || b - a);
  const leg: Leg | undefined = route[legIndex];
  const ride =
    where.kind === 'train'
      ? trainAt(bundle, conditions, where, leg, time)
      : null;
  const foothold = ride
    ? ({ kind: 'train', ride } as const)
    : ({ kind: 'platform', stationId, lineId } as const);
  if (!leg)
    return {
      foothold,
      time,
      done: route.slice(0, past).filter(isTimed),
      planned: [],
    };

  const at = leg.stationIds.indexOf(stationId);
  const ridden =
    at > 0 && isTimed(leg)
      ? rideUpTo({ ...leg, passedStationIds: [] }, at)
      : [];
  const rest =
    ride || stationId !== leg.toStationId
      ? { ...leg, fromStationId: stationId }
      : [];
  return {
    foothold,
    time,
    done: route.slice(0, legIndex).filter(isTimed).concat(ridden),
    planned: ([] as Leg[]).concat(rest, route.slice(legIndex + 1)),
  };
}

function tripFor(
  disruptions: Disruptions,
  goal: Pick<Trip, 'link' | 'date'>,
  where: Whereabouts,
  time: ServiceTime,
  known: { route: readonly Leg[]; past: number; promised: ServiceTime },
): Trip {
  const { bundle } = disruptions;
  const conditions = conditionsFor(
    disruptions,
    goal,
    time,
    where.kind === 'platform' ? where.stationId : undefined,
  );
  const footing = footingFor(
    bundle,
    conditions,
    known.route,
    known.past,
    where,
    time,
  );
  const trip = wayOn(bundle, conditions, goal, footing, known.promised);
  const causes = causesOfChange(bundle, conditions, goal, footing, []);
  return { ...trip, changedBy: causes.length > 0 ? causes : undefined };
}

/** The trip for a rider who says where they are at a time. */
export function corrected(
  disruptions: Disruptions,
  trip: Trip,
  where: Whereabouts,
  time: ServiceTime,
): Trip {
  const { done = [], legs } = trip;
  return tripFor(disruptions, trip, where, time, {
    route: [...done, ...legs],
    past: done.length + (onTheWayAt(trip, time)?.legIndex ?? legs.length),
    promised: trip.isStranded
      ? -Infinity
      : finishOf(disruptions.bundle, trip).reach,
  });
}

/** The trip of a rider who set out without starting one. Only the route's lines count, not its times. */
export function joined(
  disruptions: Disruptions,
  goal: Pick<Trip, 'link' | 'date'>,
  route: readonly Leg[],
  where: Whereabouts,
  time: ServiceTime,
): Trip {
  return tripFor(disruptions, goal, where, time, {
    route: route.map(untimed),
    past: 0,
    promised: -Infinity,
  });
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
