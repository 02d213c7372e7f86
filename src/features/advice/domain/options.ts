import type { Minutes, ServiceTime } from '@/core/domain/minutes';
import {
  NEGLIGIBLE_GAIN,
  type Router,
  type StandardRoute,
  type TimedJourney,
  type TripRequest,
  type When,
} from '@/features/routing/domain/router';

/** A gain or a loss of this much changes what a rider would do. */
export const NOTABLE_DELAY: Minutes = 10;

/** The standard route, or whichever trains are best. */
export type OptionKind = 'usual' | 'other';

/** A journey on offer. */
export interface Option {
  readonly kind: OptionKind;
  readonly journey: TimedJourney;
}

/**
 * The journeys on offer, the one to open first. That is the standard route,
 * unless other trains gain 10 minutes, or are the only ones that the rider can
 * still catch at `now`.
 */
export function optionsFor(
  router: Router,
  request: TripRequest,
  route: StandardRoute | null = router.standardRoute(request),
  now: ServiceTime | null = null,
): Option[] {
  const best = route && router.journey(request);
  if (!route || !best) return [];
  const other: Option = { kind: 'other', journey: best };
  const journey = router.journey({ ...request, along: route.journey.legs });
  if (!journey) return [other];

  const usual: Option = { kind: 'usual', journey };
  const isOnlyOneLeft =
    request.when.kind === 'arriveBy' &&
    now !== null &&
    journey.depart < now &&
    now <= best.depart;
  return isOnlyOneLeft || gainOver(usual, other, request.when) >= NOTABLE_DELAY
    ? [other, usual]
    : [usual, other];
}

/** How much sooner one arrives or, for `arriveBy`, how much later it leaves. */
export function gainOver(
  base: Option,
  better: Option,
  { kind }: When,
): Minutes {
  return kind === 'leaveAt'
    ? base.journey.arrive - better.journey.arrive
    : better.journey.depart - base.journey.depart;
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
  shown: Option | null,
  options: readonly Option[],
  when: When,
): Option | null {
  if (options.length < 2) return null;
  const [first, second] = options;
  const differ =
    first.kind === 'other' || gainOver(first, second, when) > NEGLIGIBLE_GAIN;
  if (!differ) return null;
  return shown === first ? second : first;
}

export function leavingAt(
  request: TripRequest,
  time: ServiceTime,
): TripRequest {
  return { ...request, when: { kind: 'leaveAt', time } };
}

export function arrivingBy(
  request: TripRequest,
  time: ServiceTime,
): TripRequest {
  return { ...request, when: { kind: 'arriveBy', time } };
}

/** The last journey on the same lines that arrives no later. */
export function latestLike(
  router: Router,
  request: TripRequest,
  journey: TimedJourney,
): TimedJourney {
  const along = journey.legs;
  return (
    router.journey({ ...arrivingBy(request, journey.arrive), along }) ?? journey
  );
}
