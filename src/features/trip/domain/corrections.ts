import type { ServiceTime } from '@/core/domain/minutes';
import { wayOnFromPlatform } from '@/features/advice/domain/changes';
import type { TripLink } from '@/features/advice/domain/trip-link';
import {
  conditionsOn,
  type Disruptions,
} from '@/features/closures/domain/conditions-on';
import type { Bundle } from '@/features/network/domain/bundle';
import { routerFor, SAME_LINE_CHANGE } from '@/features/routing/domain/router';

import { timedLegs, type KeptTrip, type TimedLeg } from './kept-trip';
import { timedCalls, type LegStop } from './progress';

function timeAtStop(
  bundle: Bundle,
  { legs }: KeptTrip,
  stop: LegStop,
): ServiceTime {
  const leg = legs[stop.legIndex];
  const call = timedCalls(bundle, leg).find(
    ({ stationId }) => stationId === stop.stationId,
  );
  return call?.time ?? leg.depart;
}

function withWaits(legs: readonly TimedLeg[]): TimedLeg[] {
  return legs.map((leg, at) => ({
    ...leg,
    waitMinutes:
      at === 0 ? null : leg.depart - legs[at - 1].arrive - leg.walkMinutes,
  }));
}

/** The trip, with the trains from one leg on that leave at a time or later. */
function boardingFrom(
  disruptions: Disruptions,
  trip: KeptTrip,
  legIndex: number,
  time: ServiceTime,
): KeptTrip | null {
  const ahead = trip.legs.slice(legIndex);
  const [{ depart, walkMinutes }] = ahead;
  if (time <= depart) return { ...trip, legs: withWaits(trip.legs) };

  const request = {
    ...conditionsOn(disruptions, trip.date),
    toStationId: trip.link.toStationId,
  };
  const wayOn = wayOnFromPlatform(
    routerFor(disruptions.bundle),
    request,
    ahead,
    time,
  );
  if (!wayOn) return null;
  const [first, ...rest] = timedLegs(wayOn);
  const legs = [
    ...trip.legs.slice(0, legIndex),
    { ...first, walkMinutes },
    ...rest,
  ];
  return { ...trip, legs: withWaits(legs) };
}

/** The trip after missing one leg's train. Null when no other gets there today. */
export function afterMissing(
  disruptions: Disruptions,
  trip: KeptTrip,
  legIndex: number,
  now: ServiceTime,
): KeptTrip | null {
  const time = Math.max(now, trip.legs[legIndex].depart + 1);
  return boardingFrom(disruptions, trip, legIndex, time);
}

/**
 * The rest of the trip for a rider who is at a stop now. A train that is early
 * or late stays so, and a connection that it loses gives way to the next. Null
 * when no train gets there today.
 */
export function afterCorrecting(
  disruptions: Disruptions,
  trip: KeptTrip,
  { legIndex, stationId }: LegStop,
  now: ServiceTime,
): KeptTrip | null {
  const [leg, ...later] = trip.legs.slice(legIndex);
  if (stationId === leg.fromStationId) {
    return boardingFrom(
      disruptions,
      { ...trip, legs: [leg, ...later] },
      0,
      now,
    );
  }
  const delay =
    now - timeAtStop(disruptions.bundle, trip, { legIndex, stationId });
  const moved = {
    ...leg,
    depart: leg.depart + delay,
    arrive: leg.arrive + delay,
  };
  const rest = { ...trip, legs: [moved, ...later] };
  if (later.length === 0) return rest;
  return boardingFrom(
    disruptions,
    rest,
    1,
    moved.arrive + later[0].walkMinutes,
  );
}

/** The result from a stop onwards, for a rider who is there at a time. */
export function linkOnFrom(
  trip: KeptTrip,
  stationId: string,
  time: ServiceTime,
): TripLink {
  const { toStationId, toPlaceId } = trip.link;
  const when = { kind: 'leaveAt', time } as const;
  return {
    fromStationId: stationId,
    toStationId,
    toPlaceId,
    date: trip.date,
    when,
  };
}

/** When the rider could first board a train at a stop: not before they get there. */
export function readyAt(
  bundle: Bundle,
  trip: KeptTrip,
  stop: LegStop,
  now: ServiceTime,
): ServiceTime {
  const { legs } = trip;
  const isBoarding = stop.stationId === legs[stop.legIndex].fromStationId;
  if (isBoarding && stop.legIndex === 0) return now;
  const change = legs.findIndex(
    (leg, at) => at > 0 && leg.fromStationId === stop.stationId,
  );
  const there =
    change < 0
      ? timeAtStop(bundle, trip, stop) + SAME_LINE_CHANGE
      : legs[change - 1].arrive + legs[change].walkMinutes;
  return Math.max(now, there);
}
