import type { ServiceTime } from '@/core/domain/minutes';
import { NOTABLE_DELAY } from '@/features/advice/domain/changes';
import type { Disruptions } from '@/features/closures/domain/conditions-on';
import {
  atStation,
  isInTheWay,
  routerFor,
  waysOff,
  type TimedLeg,
} from '@/features/routing/domain/router';

import { situationAt, type Situation } from './situation';
import { finishOf, promiseOf, type Trip } from './trip';
import { causesOfChange, wayOn } from './way-on';

/** Whether every planned train still runs, stops and arrives as the trip has it. */
function stillHolds(
  { bundle, conditions, foothold, time }: Situation,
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
  const situation = situationAt(disruptions, trip, time);
  const ahead = trip.legs.slice(trip.legs.length - situation.planned.length);
  if (ahead.length === 0 && !trip.isStranded) return trip;
  const holds = stillHolds(situation, ahead);
  if (holds && !trip.isStranded && !trip.changedBy) return trip;

  const promised = promiseOf(bundle, trip);
  const next = wayOn(situation, promised);
  const gains =
    !next.isStranded &&
    (trip.isStranded ||
      promised - finishOf(bundle, next).reach >= NOTABLE_DELAY);
  if (holds && !gains) return trip;
  const isNews = !holds && trainsOf(next.legs) !== trainsOf(ahead);
  return {
    ...next,
    changedBy: isNews ? causesOfChange(situation, ahead) : trip.changedBy,
  };
}
