import type { ServiceTime } from '@/core/domain/minutes';
import { NOTABLE_DELAY } from '@/features/advice/domain/changes';
import type {
  DayConditions,
  Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import {
  atStation,
  isInTheWay,
  routerFor,
  waysOff,
  type Leg,
  type TimedLeg,
} from '@/features/routing/domain/router';

import { footingAt, type Footing } from './footing';
import { onTheWayAt } from './position';
import { doorAt, finishOf, startOf, type Trip } from './trip';
import { conditionsFor } from './trip-conditions';
import { searchOn, wayOn } from './way-on';

/** The ids of the stoppages in the way of some legs, or of the way that the timetable alone would give. */
export function causesOfChange(
  bundle: Bundle,
  conditions: DayConditions,
  trip: Pick<Trip, 'link' | 'date'>,
  footing: Footing,
  legs: readonly Leg[],
): string[] {
  if (conditions.closures.length === 0) return [];
  const to = doorAt(bundle, trip, 'to').access;
  const unhindered =
    searchOn(bundle, { ...conditions, closures: [] }, trip, footing, to)
      ?.legs ?? [];
  return conditions.closures
    .filter((it) => isInTheWay(bundle, it, [...legs, ...unhindered]))
    .sort((a, b) => b.until - a.until)
    .map(({ id }) => id);
}

/** Whether every planned train still runs, stops and arrives as the trip has it. */
function stillHolds(
  bundle: Bundle,
  conditions: DayConditions,
  { foothold, time }: Footing,
  ahead: readonly TimedLeg[],
): boolean {
  return ahead.every((leg, at) => {
    const isAsPlanned = (it: TimedLeg): boolean =>
      it.toStationId === leg.toStationId &&
      it.depart === leg.depart &&
      it.arrive === leg.arrive &&
      it.stops === leg.stops;
    if (at === 0 && foothold.kind === 'train')
      return waysOff(bundle, conditions.closures, foothold.ride, time).some(
        isAsPlanned,
      );
    if (at === 0 && leg.depart < time) return false;
    if (leg.isRough)
      return !conditions.closures.some((it) => isInTheWay(bundle, it, [leg]));
    const found = routerFor(bundle).journey({
      ...conditions,
      from: atStation(leg.fromStationId),
      to: atStation(leg.toStationId),
      when: { kind: 'leaveAt', time: leg.depart },
      along: [leg],
    });
    return found !== null && isAsPlanned(found.legs[0]);
  });
}

const trainsOf = (legs: readonly TimedLeg[]): string =>
  legs.map((leg) => `${leg.toStationId} ${leg.depart} ${leg.arrive}`).join();

/** The trip's conditions and footing at a time. */
export function situationAt(
  disruptions: Disruptions,
  trip: Trip,
  time: ServiceTime,
): { conditions: DayConditions; footing: Footing } {
  const position = onTheWayAt(trip, time);
  const isInside = position
    ? ['platform', 'changing'].includes(position.kind)
    : startOf(trip).kind !== 'door' || trip.legs.length > 0;
  const stationId =
    position?.stationId ?? finishOf(disruptions.bundle, trip).stationId;
  const conditions = conditionsFor(
    disruptions,
    trip,
    time,
    isInside ? stationId : undefined,
  );
  return {
    conditions,
    footing: footingAt(disruptions.bundle, conditions, trip, time),
  };
}

/**
 * The very same trip while it holds. Otherwise the way on, as also when what
 * stranded or diverted the rider has lifted and that gains 10 minutes.
 */
export function keptUp(
  disruptions: Disruptions,
  trip: Trip,
  time: ServiceTime,
): Trip {
  const { bundle } = disruptions;
  const { conditions, footing } = situationAt(disruptions, trip, time);
  const ahead = trip.legs.slice(trip.legs.length - footing.planned.length);
  if (ahead.length === 0 && !trip.isStranded) return trip;
  const holds = stillHolds(bundle, conditions, footing, ahead);
  if (holds && !trip.isStranded && !trip.changedBy) return trip;

  const promised = finishOf(bundle, trip).reach;
  const next = wayOn(
    bundle,
    conditions,
    trip,
    footing,
    trip.isStranded ? -Infinity : promised,
  );
  const gain = next.isStranded ? 0 : promised - finishOf(bundle, next).reach;
  if (holds && (trip.isStranded ? next.isStranded : gain < NOTABLE_DELAY))
    return trip;

  const isNews = !holds && trainsOf(next.legs) !== trainsOf(ahead);
  const changedBy = isNews
    ? causesOfChange(bundle, conditions, trip, footing, ahead)
    : trip.changedBy;
  return { ...next, changedBy };
}
