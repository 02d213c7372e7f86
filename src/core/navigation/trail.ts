import { shownScreenOf, type Arrangement } from './arrangement';

/** A stay on one screen. */
export interface Visit {
  /** How many visits led to it. */
  readonly depth: number;
  readonly arrangement: Arrangement;
}

/** The visits that Back leads through, ending with the present one. */
export type Trail = readonly Visit[];

/** Browsers keep 50 entries, and layers need some of them. */
const MAX_VISITS = 40;

/** The trail that ends at a visit, from which what came after is forgotten. */
export function endingAt(trail: Trail, visit: Visit): Trail {
  const before = trail.filter(({ depth }) => depth < visit.depth);
  return [...before, visit].slice(-MAX_VISITS);
}

/** Follows a change of screens, given the type of the action that made it. */
export function followed(
  trail: Trail,
  arrangement: Arrangement,
  action: string,
): Trail {
  const isSameScreen = (visit: Visit): boolean =>
    shownScreenOf(visit.arrangement) === shownScreenOf(arrangement);
  const present = trail.at(-1);
  let depth = present?.depth ?? 0;
  if (action === 'GO_BACK' || action === 'POP') {
    depth = trail.filter(isSameScreen).at(-1)?.depth ?? depth;
  } else if (present && action !== 'REPLACE' && !isSameScreen(present)) {
    depth += 1;
  }
  return endingAt(trail, { depth, arrangement });
}
