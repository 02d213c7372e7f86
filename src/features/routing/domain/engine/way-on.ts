import type { Minutes, ServiceTime } from '@/core/domain/minutes';

import type { TimedJourney, TimedLeg } from '../journey';
import type { Access, OnwardRequest } from '../request';
import { SAME_LINE_CHANGE } from '../rules';
import { journeyOf } from './describe-journey';
import type { Indexes } from './indexes';
import { bestJourney, betterOf } from './journeys';
import { waysOff } from './ways-off';

/** A platform itself, and the station's others. */
function accessFrom(
  { platforms }: Indexes,
  stationId: string,
  lineId: string,
  own: Minutes,
  others: Minutes,
): Access[] {
  const walks = platforms.find(stationId, lineId)?.walks ?? [];
  return [
    { stationId, lineId, minutes: own },
    ...walks.map(({ to, minutes }) => ({
      stationId,
      lineId: to.line.id,
      minutes: others + minutes,
    })),
  ];
}

/** A rider who is already there takes the first train that will do, not the last. */
function soonestFrom(
  indexes: Indexes,
  { along, ...request }: OnwardRequest,
  from: readonly Access[],
): TimedJourney | null {
  const when = { kind: 'leaveAt', time: request.time } as const;
  const trip = { ...request, from, when };
  const legs = along ?? bestJourney(indexes, trip)?.legs;
  return legs ? bestJourney(indexes, { ...trip, along: legs }) : null;
}

/** A journey by later trains, led by the ride to its first station. */
function afterRide(
  ride: TimedLeg,
  { legs, setOff, depart, arrive, reach }: TimedJourney,
  time: ServiceTime,
): TimedJourney {
  const [next, ...rest] = legs;
  const ready = time + depart - setOff;
  const changed = {
    ...next,
    walkMinutes: ready - Math.max(time, ride.arrive),
    waitMinutes: next.depart - ready,
  };
  // Getting off where one got on is no ride.
  if (ride.stationIds.length === 1)
    return journeyOf(
      [{ ...changed, waitMinutes: null }, ...rest],
      ready - time,
      reach - arrive,
    );
  return journeyOf([ride, changed, ...rest], 0, reach - arrive);
}

/** Staying aboard is free, so each stop ahead is one more start for the one search. */
function wayOnAboard(
  indexes: Indexes,
  request: OnwardRequest,
  train: TimedLeg,
): TimedJourney | null {
  const { time, to, along, closures = [], extraMinutes = 0 } = request;
  const rides = waysOff(indexes.bundle, closures, train, time).filter(
    (ride) => !along || ride.toStationId === along[0].toStationId,
  );
  let direct: TimedJourney | null = null;
  for (const ride of rides) {
    const goal = to.find(({ stationId }) => stationId === ride.toStationId);
    if (goal && ride.stationIds.length > 1)
      direct = betterOf('leaveAt', direct, journeyOf([ride], 0, goal.minutes));
  }
  if (along?.length === 1) return direct;

  const from = rides.flatMap(({ toStationId, lineId, arrive }) => {
    const off = Math.max(0, arrive - time) + extraMinutes;
    return accessFrom(
      indexes,
      toStationId,
      lineId,
      off + SAME_LINE_CHANGE,
      off,
    );
  });
  const rest = { ...request, along: along?.slice(1) };
  const later = soonestFrom(indexes, rest, from);
  const ride = rides.find(
    ({ toStationId }) => toStationId === later?.legs[0].fromStationId,
  );
  const changing = later && ride ? afterRide(ride, later, time) : null;
  return along ? changing : betterOf('leaveAt', direct, changing);
}

export function wayOn(
  indexes: Indexes,
  request: OnwardRequest,
): TimedJourney | null {
  const { foothold, extraMinutes = 0 } = request;
  if (foothold.kind === 'train')
    return wayOnAboard(indexes, request, foothold.ride);
  const { stationId, lineId } = foothold;
  const from = accessFrom(indexes, stationId, lineId, 0, extraMinutes);
  return soonestFrom(indexes, request, from);
}
