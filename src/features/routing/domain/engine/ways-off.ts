import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';

import { closedStations, holdsAt, type Closure } from '../closure';
import { isInTheWay } from '../closures-met';
import { rideUpTo, timeAt, type TimedLeg } from '../journey';

function isClosedAt(
  bundle: Bundle,
  closures: readonly Closure[],
  train: TimedLeg,
  position: number,
): boolean {
  const line = lineOf(bundle, train.lineId);
  return closures.some(
    (it) =>
      holdsAt(it, timeAt(train, position)) &&
      closedStations(it, line).includes(train.stationIds[position]),
  );
}

/** A train's ride as far as it gets, with the stations that it passes. Its last may be one. */
export function asFarAsItGets(
  bundle: Bundle,
  closures: readonly Closure[],
  train: TimedLeg,
): TimedLeg {
  const suspensions = closures.filter(({ effect }) => effect === 'suspended');
  const cut = train.stationIds.findIndex((_, position) =>
    suspensions.some((it) =>
      isInTheWay(bundle, it, [rideUpTo(train, position)]),
    ),
  );
  const last = (cut < 0 ? train.stationIds.length : cut) - 1;
  const passedStationIds = train.stationIds.filter(
    (_, position) =>
      position > 0 && isClosedAt(bundle, closures, train, position),
  );
  const trainEndsAtStationId =
    cut < 0 ? train.trainEndsAtStationId : train.stationIds[last];
  return rideUpTo({ ...train, passedStationIds, trainEndsAtStationId }, last);
}

/**
 * A train's ride up to each stop where its rider can still get off. Once it has
 * ended or been cut short, they were put off at its last.
 */
export function waysOff(
  bundle: Bundle,
  closures: readonly Closure[],
  train: TimedLeg,
  time: ServiceTime,
): TimedLeg[] {
  const whole = asFarAsItGets(bundle, closures, train);
  const since = Math.min(time, whole.arrive);
  return whole.stationIds.flatMap((_, position) =>
    timeAt(whole, position) < since ||
    isClosedAt(bundle, closures, whole, position)
      ? []
      : rideUpTo(whole, position),
  );
}
