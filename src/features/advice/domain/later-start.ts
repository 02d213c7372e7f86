import { atStation, type TimedJourney } from '@/features/routing/domain/router';

import { NOTABLE_DELAY, tightChanges } from './changes';
import { arrivingBy, type Search } from './search';

/** The last journey on the same lines that arrives no later. */
export function latestLike(
  search: Search,
  journey: TimedJourney,
): TimedJourney {
  const { request } = arrivingBy(search, journey.reach);
  return search.router.journey({ ...request, along: journey.legs }) ?? journey;
}

/** The same lines, started one train sooner. */
function trainBefore(
  { router, request }: Search,
  { legs }: TimedJourney,
): TimedJourney | null {
  const [first] = legs;
  const sooner = router.journey({
    ...request,
    to: atStation(first.toStationId),
    when: { kind: 'arriveBy', time: first.arrive - 1 },
    along: [first],
  });
  const when = sooner && ({ kind: 'leaveAt', time: sooner.setOff } as const);
  return when && router.journey({ ...request, when, along: legs });
}

/** Whether `later` starts 10 or more minutes on, and risks no train that `first` does not. */
export function isSafeLaterStart(
  search: Search,
  first: TimedJourney,
  later: TimedJourney,
): boolean {
  if (later.reach !== first.reach) return false;
  if (later.setOff - first.setOff < NOTABLE_DELAY) return false;
  const risked = (journey: TimedJourney): string[] =>
    tightChanges(search, journey).map(
      ({ leg }) => `${leg.lineId} ${leg.depart}`,
    );
  const trains = risked(later);
  const already = trains.length > 0 ? risked(first) : [];
  return trains.every((train) => already.includes(train));
}

/** Nobody is sent to wait: the latest safe start on the same lines, or else the journey itself. */
export function withoutWaiting(
  search: Search,
  journey: TimedJourney,
): TimedJourney {
  let later: TimedJourney | null = latestLike(search, journey);
  while (later && later.setOff - journey.setOff >= NOTABLE_DELAY) {
    if (isSafeLaterStart(search, journey, later)) return later;
    const sooner = trainBefore(search, later);
    later = sooner && sooner.setOff < later.setOff ? sooner : null;
  }
  return journey;
}
