import type { Minutes } from '@/core/domain/minutes';
import {
  NEGLIGIBLE_GAIN,
  type StandardRoute,
  type TimedJourney,
  type When,
} from '@/features/routing/domain/router';

import { NOTABLE_DELAY } from './changes';
import { isSafeLaterStart, withoutWaiting } from './later-start';
import type { Search } from './search';
import { hasPassed, type Timing } from './timing';

/** The standard route, or whichever stations and trains are best. */
export type OptionKind = 'usual' | 'other';

/** A journey on offer. */
export interface Option {
  readonly kind: OptionKind;
  readonly journey: TimedJourney;
}

/** What the better of two options gains. */
export interface Gain {
  readonly kind: 'arrivesSooner' | 'leavesLater';
  readonly minutes: Minutes;
}

export function gainOver(base: Option, better: Option, { kind }: When): Gain {
  const sooner = base.journey.reach - better.journey.reach;
  return kind === 'leaveAt' && sooner !== 0
    ? { kind: 'arrivesSooner', minutes: sooner }
    : {
        kind: 'leavesLater',
        minutes: better.journey.setOff - base.journey.setOff,
      };
}

/**
 * The journeys on offer, the one to open first. That is the standard route,
 * unless other trains gain 10 minutes, or are the only ones that the rider can
 * still catch.
 */
export function optionsFor(
  search: Search,
  route: StandardRoute | null = search.router.standardRoute(search.request),
  timing: Timing = { kind: 'dayAhead' },
): Option[] {
  const { router, request } = search;
  const best = route && router.journey(request);
  if (!route || !best) return [];
  const other: Option = { kind: 'other', journey: best };
  const first = router.journey({ ...request, along: route.journey.legs });
  if (!first) return [other];

  const isLeaving = request.when.kind === 'leaveAt';
  const journey = isLeaving ? withoutWaiting(search, first) : first;
  const usual: Option = { kind: 'usual', journey };
  const opensFirst = isLeaving
    ? journey.reach - best.reach >= NOTABLE_DELAY ||
      isSafeLaterStart(search, journey, best)
    : best.setOff - journey.setOff >= NOTABLE_DELAY ||
      (hasPassed(timing, journey.setOff) && !hasPassed(timing, best.setOff));
  return opensFirst ? [other, usual] : [usual, other];
}

/** The one of a kind, or else the first. */
export function chosen(
  options: readonly Option[],
  kind: OptionKind | undefined,
): Option | null {
  return (
    options.find((option) => option.kind === kind) ?? options.at(0) ?? null
  );
}

/** The option that is not shown, unless the two come to much the same. */
export function alternativeTo(
  shown: Option,
  options: readonly Option[],
  when: When,
): Option | null {
  if (options.length < 2) return null;
  const [first, second] = options;
  const gain = gainOver(first, second, when);
  // Leaving a little later to arrive as soon is no reason to take other trains.
  const isAsked = (gain.kind === 'arrivesSooner') === (when.kind === 'leaveAt');
  const differ =
    first.kind === 'other' || (isAsked && gain.minutes > NEGLIGIBLE_GAIN);
  if (!differ) return null;
  return shown === first ? second : first;
}
