import type { ServiceTime } from '@/core/domain/minutes';
import { NOTABLE_DELAY } from '@/features/advice/domain/changes';
import { accessTo, positionOf } from '@/features/advice/domain/doors';
import { LONGEST_WALK_METRES } from '@/features/advice/domain/walk';
import type { DayConditions } from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import { metresBetween } from '@/features/network/domain/distance';
import {
  asFarAsItGets,
  routerFor,
  waysOff,
  type Access,
  type Conditions,
  type Leg,
  type TimedJourney,
} from '@/features/routing/domain/router';

import type { Footing } from './footing';
import { doorAt, finishOf, startFromDoor, type Start, type Trip } from './trip';

type Goal = Pick<Trip, 'link' | 'date'>;

/** The one search, from wherever the rider is. */
export function searchOn(
  bundle: Bundle,
  conditions: Conditions,
  trip: Goal,
  { foothold, time }: Footing,
  to: readonly Access[],
  along?: readonly Leg[],
): TimedJourney | null {
  const router = routerFor(bundle);
  if (foothold.kind !== 'door')
    return router.wayOn({ ...conditions, foothold, time, to, along });
  const { stationId, setOff, readyAt } = foothold;
  // At worst, a rider who has set off must go back by their door to reach another station.
  const walked = Math.max(0, time - setOff);
  const others = doorAt(bundle, trip, 'from').access.filter(
    (way) => way.stationId !== stationId,
  );
  const from = [
    { stationId, minutes: readyAt - setOff - walked },
    ...others
      .filter(({ minutes }) => minutes > 0)
      .map((way) => ({ ...way, minutes: way.minutes + walked })),
  ];
  return router.journey({
    ...conditions,
    from,
    to,
    along,
    when: { kind: 'leaveAt', time },
  });
}

/** Every station, with a cost by which the search prefers one to walk from, and then the nearest. */
export function anywhereNear(bundle: Bundle, trip: Goal): Access[] {
  const goal = positionOf(doorAt(bundle, trip, 'to'));
  return bundle.stations.map((station) => {
    const metres = metresBetween(goal, station);
    return metres <= LONGEST_WALK_METRES
      ? accessTo({ station, metres })
      : { stationId: station.id, minutes: Math.round(metres) };
  });
}

/** The platform that the rider is on, or could step onto this minute. */
function standingAt(
  bundle: Bundle,
  { closures }: DayConditions,
  { foothold, time }: Footing,
): Start | null {
  if (foothold.kind === 'door') return null;
  if (foothold.kind === 'platform') return { ...foothold, readyAt: time };
  const [ride] = waysOff(bundle, closures, foothold.ride, time);
  if (ride?.stationIds.length !== 1) return null;
  const { fromStationId: stationId, lineId } = foothold.ride;
  return { kind: 'offTrain', stationId, lineId, readyAt: time };
}

function startFor(
  { foothold, time }: Footing,
  journey: TimedJourney,
): Start | undefined {
  const [{ fromStationId: stationId, lineId, depart }] = journey.legs;
  const readyAt = time + journey.depart - journey.setOff;
  if (foothold.kind === 'platform')
    return { kind: 'platform', stationId, lineId, readyAt };
  if (foothold.kind === 'door')
    return foothold.setOff < time
      ? { ...foothold, stationId, lineId, readyAt }
      : startFromDoor(journey);
  const { ride } = foothold;
  return ride.lineId === lineId && ride.depart === depart
    ? { kind: 'aboard', stationId, lineId, readyAt: depart }
    : { kind: 'offTrain', stationId, lineId, readyAt };
}

/** With no way there, a rider on a train is led off it as near as they can get. */
function stranded(
  bundle: Bundle,
  conditions: DayConditions,
  goal: Goal,
  footing: Footing,
): Trip {
  const { foothold, time, done } = footing;
  const trip = { ...goal, done, isStranded: true, legs: [] };
  if (foothold.kind === 'door') {
    const { stationId, lineId, setOff, readyAt } = foothold;
    return {
      ...trip,
      start:
        setOff < time
          ? { kind: 'platform', stationId, lineId, readyAt }
          : foothold,
    };
  }
  if (foothold.kind === 'platform')
    return { ...trip, start: { ...foothold, readyAt: time } };
  const nearest = searchOn(
    bundle,
    conditions,
    goal,
    footing,
    anywhereNear(bundle, goal),
  );
  const start = nearest && startFor(footing, nearest);
  if (nearest && start)
    return {
      ...trip,
      start,
      legs: start.kind === 'aboard' ? nearest.legs.slice(0, 1) : [],
    };
  const { ride } = foothold;
  const { toStationId: stationId, lineId } = asFarAsItGets(
    bundle,
    conditions.closures,
    ride,
  );
  const here = { stationId, lineId, readyAt: time };
  return {
    ...trip,
    start: standingAt(bundle, conditions, footing) ?? {
      kind: 'carried',
      ...here,
      ride,
    },
  };
}

/**
 * The trip from a footing on, by the soonest arrival. The planned way stays if
 * it is as good, or if it keeps to `promised` and nothing gains 10 minutes.
 */
export function wayOn(
  bundle: Bundle,
  conditions: DayConditions,
  { link, date }: Goal,
  footing: Footing,
  promised: ServiceTime,
): Trip {
  const goal = { link, date };
  const { planned, done } = footing;
  const to = doorAt(bundle, goal, 'to').access;
  const soonest = searchOn(bundle, conditions, goal, footing, to);
  const same =
    planned.length > 0
      ? searchOn(bundle, conditions, goal, footing, to, planned)
      : null;
  // A last train that is late has no connection to lose.
  const isLastRide = footing.foothold.kind === 'train' && planned.length === 1;
  const stays = ({ reach }: TimedJourney, best: ServiceTime): boolean => {
    const expected = isLastRide ? reach : promised;
    return (
      reach <= best || (reach <= expected && expected - best < NOTABLE_DELAY)
    );
  };
  const journey =
    same && soonest && stays(same, soonest.reach) ? same : soonest;

  const here = standingAt(bundle, conditions, footing);
  if (here && to.some(({ stationId }) => stationId === here.stationId)) {
    const onFoot = { ...goal, done, start: here, legs: [] };
    if (!journey || finishOf(bundle, onFoot).reach <= journey.reach)
      return onFoot;
  }
  return journey
    ? { ...goal, done, start: startFor(footing, journey), legs: journey.legs }
    : stranded(bundle, conditions, goal, footing);
}
