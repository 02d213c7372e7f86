import { err, ok } from 'neverthrow';
import type { Result } from 'neverthrow';

import type { Minutes } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import type { DaysAround } from '@/features/network/domain/calendar';
import { findStation } from '@/features/network/domain/lookup';
import { untimedJourney } from '@/features/routing/domain/describe-journey';
import { trainsAlong } from '@/features/routing/domain/follow-route';
import type { TimedJourney } from '@/features/routing/domain/journey';
import type { Stretch } from '@/features/routing/domain/platforms';
import {
  NEGLIGIBLE_GAIN,
  NOTABLE_DELAY,
} from '@/features/routing/domain/rules';
import {
  journeyFor,
  lastStartAsOf,
  lastStartOn,
} from '@/features/routing/domain/service-days';
import { standardRoute } from '@/features/routing/domain/standard-route';
import { wayAlong, wayByAnyTrains } from '@/features/routing/domain/way';
import type { Way } from '@/features/routing/domain/way';

import { adjacentTimes } from './adjacent-times';
import type {
  Offer,
  Shortfall,
  TripAdvice,
  TripFailure,
  TripRequest,
  When,
} from './trip-advice';

/** `latest` is the last journey that arrives no later than the one offered. */
function offer(
  journey: TimedJourney,
  latest: TimedJourney | null,
): Offer<TimedJourney> {
  const isNotable = latest && latest.depart - journey.depart >= NOTABLE_DELAY;
  return { journey, laterStart: isNotable ? latest.depart : null };
}

function offerToday(
  way: Way,
  days: DaysAround,
  journey: TimedJourney,
): Offer<TimedJourney> {
  const when: When = { kind: 'arriveBy', time: journey.arrive };
  return offer(journey, journeyFor(way, days, when));
}

function offerTomorrow(way: Way, days: DaysAround): Offer<TimedJourney> | null {
  const first = way.leaveAt(days.tomorrow, 0);
  return first && offer(first, way.arriveBy(days.tomorrow, first.arrive));
}

function gainOver(
  standard: TimedJourney,
  best: TimedJourney,
  { kind }: When,
): Minutes {
  return kind === 'leaveAt'
    ? standard.arrive - best.arrive
    : best.depart - standard.depart;
}

function explainShortfall(
  bundle: Bundle,
  route: readonly Stretch[],
  anyTrains: Way,
  { days, when }: TripRequest,
): Shortfall {
  const lastDeparture = lastStartOn(wayAlong(bundle, route), days.today);
  const time = when.kind === 'leaveAt' ? when.time : 0;
  const firstJourney =
    when.kind === 'arriveBy' &&
    journeyFor(anyTrains, days, { kind: 'leaveAt', time });
  if (firstJourney) return { kind: 'nothingArrivesBy', firstJourney };
  const legIndex = trainsAlong(bundle, route, days.today, time).length;
  return { kind: 'noMoreTrains', legIndex, lastDeparture };
}

/**
 * Everything that there is to say about one trip.
 *
 * Fails with `unknownStation`, `sameStation`, or `noRoute` when no lines join
 * the two stations. Running out of trains is advice, not a failure.
 */
export function adviseTrip(
  bundle: Bundle,
  request: TripRequest,
): Result<TripAdvice, TripFailure> {
  const { fromStationId, toStationId, days, when } = request;
  if (![fromStationId, toStationId].every((id) => findStation(bundle, id))) {
    return err({ kind: 'unknownStation' });
  }
  if (fromStationId === toStationId) return err({ kind: 'sameStation' });
  const route = standardRoute(bundle, fromStationId, toStationId);
  if (!route) return err({ kind: 'noRoute' });

  const alongRoute = wayAlong(bundle, route.stretches);
  const anyTrains = wayByAnyTrains(bundle, fromStationId, toStationId);
  const standard = journeyFor(alongRoute, days, when);
  const best = journeyFor(anyTrains, days, when);
  const minutesSaved = standard && best && gainOver(standard, best, when);
  const shortfall = standard
    ? null
    : explainShortfall(bundle, route.stretches, anyTrains, request);
  return ok({
    minutes: route.minutes,
    route: standard
      ? offerToday(alongRoute, days, standard)
      : { journey: untimedJourney(bundle, route.stretches), laterStart: null },
    shortfall,
    alternative:
      best && (minutesSaved === null || minutesSaved > NEGLIGIBLE_GAIN)
        ? { ...offerToday(anyTrains, days, best), minutesSaved }
        : null,
    lastDeparture: lastStartAsOf(anyTrains, days, best?.depart ?? when.time),
    tomorrow:
      !best && shortfall?.kind === 'noMoreTrains'
        ? offerTomorrow(anyTrains, days)
        : null,
    ...adjacentTimes([alongRoute, anyTrains], days, when),
  });
}
