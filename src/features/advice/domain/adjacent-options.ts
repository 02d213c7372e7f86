import type {
  Router,
  TimedJourney,
  TripRequest,
} from '@/features/routing/domain/router';

import {
  arrivingBy,
  chosen,
  latestLike,
  leavingAt,
  optionsFor,
  type Option,
} from './options';

const NEXT_COUNT = 3;

/** The three arrivals after `shown`'s, which is the last train that makes its own. */
export function laterOptions(
  router: Router,
  request: TripRequest,
  shown: TimedJourney,
): Option[] {
  let later: Option[] = [];
  let { depart } = shown;
  while (later.length < NEXT_COUNT) {
    const [next] = optionsFor(router, leavingAt(request, depart + 1));
    if (!next) break;
    // The search for other trains has already left as late as it can.
    const journey =
      next.kind === 'usual'
        ? latestLike(router, request, next.journey)
        : next.journey;
    // Nobody wants one that leaves sooner and arrives no sooner.
    later = later.filter((option) => option.journey.arrive < journey.arrive);
    later.push({ ...next, journey });
    depart = journey.depart;
  }
  return later;
}

/** The last journey that both leaves and arrives before the one shown. */
export function earlierOption(
  router: Router,
  request: TripRequest,
  shown: TimedJourney,
): Option | null {
  for (let by = shown.arrive - 1; ;) {
    const options = optionsFor(router, arrivingBy(request, by));
    if (options.length === 0) return null;
    const earlier = options.find(
      ({ journey }) => journey.depart < shown.depart,
    );
    // As its link will open it, which asks by the time that it leaves.
    if (earlier)
      return chosen(
        optionsFor(router, leavingAt(request, earlier.journey.depart)),
        earlier.kind,
      );
    by = options[0].journey.arrive - 1;
  }
}
