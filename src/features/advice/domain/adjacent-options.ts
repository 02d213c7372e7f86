import type {
  StandardRoute,
  TimedJourney,
} from '@/features/routing/domain/router';

import { latestLike } from './later-start';
import { chosen, optionsFor, type Option } from './options';
import { arrivingBy, leavingAt, type Search } from './search';

const NEXT_COUNT = 3;

/** Only a closure makes the standard route depend on the time. */
function optionsAt(search: Search, route: StandardRoute): Option[] {
  return optionsFor(
    search,
    search.request.closures.length > 0 ? undefined : route,
  );
}

/** The three arrivals after `shown`'s, each as the result opens it. */
export function laterOptions(
  search: Search,
  route: StandardRoute,
  shown: TimedJourney,
): Option[] {
  let later: Option[] = [];
  let { setOff } = latestLike(search, shown);
  while (later.length < NEXT_COUNT) {
    const [next] = optionsAt(leavingAt(search, setOff + 1), route);
    if (!next) break;
    const { journey } = next;
    // Nobody wants one that leaves sooner and arrives no sooner.
    later = later.filter((option) => option.journey.reach < journey.reach);
    if (journey.reach !== shown.reach) later.push(next);
    setOff = latestLike(search, journey).setOff;
  }
  return later;
}

/** The last journey that both leaves and arrives before the one shown. */
export function earlierOption(
  search: Search,
  route: StandardRoute,
  shown: TimedJourney,
): Option | null {
  for (let by = shown.reach - 1; ;) {
    const options = optionsAt(arrivingBy(search, by), route);
    if (options.length === 0) return null;
    const earlier = options.find(
      ({ journey }) => journey.setOff < shown.setOff,
    );
    // As its link will open it, which asks by the time that it leaves.
    if (earlier)
      return chosen(
        optionsAt(leavingAt(search, earlier.journey.setOff), route),
        earlier.kind,
      );
    by = options[0].journey.reach - 1;
  }
}
