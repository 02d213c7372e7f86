import type { Stoppage } from '@/features/closures/domain/stoppage';
import type { Journey, Leg } from '@/features/routing/domain/router';

import type { Hindrance } from './hindrance';
import { leavingAt, type Search } from './search';

/** Why there is no journey to show. */
export type Shortfall =
  | { readonly kind: 'stopped'; readonly stoppage: Stoppage }
  /** `leg` is the standard route's first with no train left. */
  | { readonly kind: 'over'; readonly leg: Leg }
  /** The day's first trains arrive after the deadline. */
  | { readonly kind: 'tooEarly' };

export function explainShortfall(
  search: Search,
  route: Journey,
  hindrance: Hindrance | null,
): Shortfall {
  const { router, request } = search;
  if (hindrance?.isBlocked)
    return { kind: 'stopped', stoppage: hindrance.stoppages[0] };
  const wholeDay = { ...leavingAt(search, 0).request, closures: [] };
  if (request.when.kind === 'arriveBy' && router.journey(wholeDay))
    return { kind: 'tooEarly' };
  const along = route.legs;
  const index = router.firstLegWithoutTrain({
    ...request,
    closures: [],
    along,
  });
  return { kind: 'over', leg: along[index ?? 0] };
}
