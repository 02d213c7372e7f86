import type { ServiceTime } from '@/core/domain/minutes';
import { NOTABLE_DELAY } from '@/features/advice/domain/changes';
import { accessTo, positionOf } from '@/features/advice/domain/doors';
import { LONGEST_WALK_METRES } from '@/features/advice/domain/walk';
import { metresBetween } from '@/features/network/domain/distance';
import {
  asFarAsItGets,
  isInTheWay,
  routerFor,
  waysOff,
  type Access,
  type Leg,
  type TimedJourney,
} from '@/features/routing/domain/router';

import type { Situation } from './situation';
import { doorAt, finishOf, startFromDoor, type Start, type Trip } from './trip';

/** The one search, from wherever the rider is: by default, to where they are going. */
function searchOn(
  { bundle, conditions, goal, foothold, time }: Situation,
  to: readonly Access[] = doorAt(bundle, goal, 'to').access,
  along?: readonly Leg[],
): TimedJourney | null {
  const router = routerFor(bundle);
  const request = { ...conditions, to, along };
  if (foothold.kind !== 'door')
    return router.wayOn({ ...request, foothold, time });
  const { stationId, setOff, readyAt } = foothold;
  // At worst, a rider who has set off must go back by their door to reach another station.
  const walked = Math.max(0, time - setOff);
  const others = doorAt(bundle, goal, 'from')
    .access.filter((way) => way.stationId !== stationId && way.minutes > 0)
    .map((way) => ({ ...way, minutes: way.minutes + walked }));
  const from = [{ stationId, minutes: readyAt - setOff - walked }, ...others];
  return router.journey({ ...request, from, when: { kind: 'leaveAt', time } });
}

/** The way to a station that can be walked from or, failing that, to the nearest. */
export function searchAnywhereNear(situation: Situation): TimedJourney | null {
  const { bundle, goal } = situation;
  const point = positionOf(doorAt(bundle, goal, 'to'));
  const to = bundle.stations.map((station) => {
    const metres = metresBetween(point, station);
    // A minute for each metre outweighs any difference in time.
    return metres <= LONGEST_WALK_METRES
      ? accessTo({ station, metres })
      : { stationId: station.id, minutes: Math.round(metres) };
  });
  return searchOn(situation, to);
}

/** The platform that the rider is on, or could step onto this minute. */
function standingAt({
  bundle,
  conditions,
  foothold,
  time,
}: Situation): Start | null {
  if (foothold.kind === 'door') return null;
  if (foothold.kind === 'platform') return { ...foothold, readyAt: time };
  const [ride] = waysOff(bundle, conditions.closures, foothold.ride, time);
  if (ride?.stationIds.length !== 1) return null;
  const { fromStationId: stationId, lineId } = ride;
  return { kind: 'offTrain', stationId, lineId, readyAt: time };
}

function startFor(
  { foothold, time }: Situation,
  journey: TimedJourney,
): Start | undefined {
  const [{ fromStationId: stationId, lineId, depart }] = journey.legs;
  const first = {
    stationId,
    lineId,
    readyAt: time + journey.depart - journey.setOff,
  };
  if (foothold.kind === 'platform') return { kind: 'platform', ...first };
  if (foothold.kind === 'door')
    return foothold.setOff < time
      ? { ...foothold, ...first }
      : startFromDoor(journey);
  const isSameTrain =
    foothold.ride.lineId === lineId && foothold.ride.depart === depart;
  return { kind: isSameTrain ? 'aboard' : 'offTrain', ...first };
}

/** With no way there, a rider on a train is led off it as near as they can get. */
function leftAt(situation: Situation): Pick<Trip, 'start' | 'legs'> {
  const { bundle, conditions, foothold, time } = situation;
  if (foothold.kind === 'platform')
    return { start: { ...foothold, readyAt: time }, legs: [] };
  if (foothold.kind === 'door') {
    const { setOff, ...platform } = foothold;
    return {
      start: setOff < time ? { ...platform, kind: 'platform' } : foothold,
      legs: [],
    };
  }
  const nearest = searchAnywhereNear(situation);
  const start =
    (nearest && startFor(situation, nearest)) ?? standingAt(situation);
  if (start)
    return {
      start,
      legs: nearest && start.kind === 'aboard' ? [nearest.legs[0]] : [],
    };
  const { ride } = foothold;
  const { toStationId: stationId, lineId } = asFarAsItGets(
    bundle,
    conditions.closures,
    ride,
  );
  return {
    start: { kind: 'carried', stationId, lineId, readyAt: time, ride },
    legs: [],
  };
}

/**
 * The trip from a situation on, by the soonest arrival. The planned way stays if
 * it is as good, or if it keeps to `promised` and nothing gains 10 minutes.
 */
export function wayOn(situation: Situation, promised: ServiceTime): Trip {
  const { bundle, goal, foothold, planned, done } = situation;
  const to = doorAt(bundle, goal, 'to').access;
  const soonest = searchOn(situation, to);
  const same = planned.length > 0 ? searchOn(situation, to, planned) : null;
  // A last train that is late has no connection to lose.
  const isLastRide = foothold.kind === 'train' && planned.length === 1;
  const stays = ({ reach }: TimedJourney, best: ServiceTime): boolean => {
    const expected = isLastRide ? reach : promised;
    return (
      reach <= best || (reach <= expected && expected - best < NOTABLE_DELAY)
    );
  };
  const journey =
    same && soonest && stays(same, soonest.reach) ? same : soonest;

  const here = standingAt(situation);
  if (here && to.some(({ stationId }) => stationId === here.stationId)) {
    const onFoot = { ...goal, done, start: here, legs: [] };
    if (!journey || finishOf(bundle, onFoot).reach <= journey.reach)
      return onFoot;
  }
  return journey
    ? { ...goal, done, start: startFor(situation, journey), legs: journey.legs }
    : { ...goal, done, isStranded: true, ...leftAt(situation) };
}

/** The ids of the stoppages in the way of some legs, or of the way that the timetable alone would give. */
export function causesOfChange(
  situation: Situation,
  legs: readonly Leg[],
): string[] {
  const { bundle, conditions } = situation;
  if (conditions.closures.length === 0) return [];
  const unhindered = searchOn({
    ...situation,
    conditions: { ...conditions, closures: [] },
  });
  return conditions.closures
    .filter((it) =>
      isInTheWay(bundle, it, [...legs, ...(unhindered?.legs ?? [])]),
    )
    .sort((a, b) => b.until - a.until)
    .map(({ id }) => id);
}
