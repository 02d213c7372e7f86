import type { ServiceTime } from '@/core/domain/minutes';

import { FOREVER } from '../rules';
import type { Stop } from './stop-graph';

/** A closure as one run meets it. Positions are the run's own. */
export interface Obstacle {
  /** Nothing runs from the first to the last or, if they are one, stops there. */
  readonly first: number;
  readonly last: number;
  readonly from: ServiceTime;
  readonly until: ServiceTime;
}

/** How one train fares from one of its stops onwards. */
export interface Passage {
  /** The last position that it gets to; FOREVER if nothing cuts it short. */
  readonly last: number;
  /** The positions where it does not stop. */
  readonly closed: readonly number[];
  /** No later train fares better, unless it starts at this time or after. */
  readonly nextChance: ServiceTime;
  /** An earlier train fares as well, provided that it starts at this time or after. */
  readonly sameSince: ServiceTime;
}

export const CLEAR: Passage = {
  last: FOREVER,
  closed: [],
  nextChance: FOREVER,
  sameSince: -FOREVER,
};

export function passageFrom(
  obstacles: readonly Obstacle[] | null,
  { run: { offsets }, position }: Stop,
  start: ServiceTime,
): Passage {
  if (obstacles === null) return CLEAR;
  let { last, closed, nextChance, sameSince } = CLEAR;
  for (let i = 0; i < obstacles.length; i++) {
    const obstacle = obstacles[i];
    const isStretch = obstacle.first < obstacle.last;
    // A hop that ends in the very minute that a suspension starts is not lost.
    const margin = isStretch ? 1 : 0;
    if (position + margin > obstacle.last) continue;
    if (start + offsets[obstacle.last] < obstacle.from + margin) continue;
    let reached = position > obstacle.first ? position : obstacle.first;
    const liftsFor = obstacle.until - offsets[reached];
    if (liftsFor <= start) {
      if (liftsFor > sameSince) sameSince = liftsFor;
      continue;
    }
    if (liftsFor < nextChance) nextChance = liftsFor;
    if (isStretch) {
      while (start + offsets[reached + 1] <= obstacle.from) reached++;
      if (reached < last) last = reached;
    } else {
      closed = closed.concat(reached);
    }
  }
  return { last, closed, nextChance, sameSince };
}

export function stopsAtPosition(passage: Passage, position: number): boolean {
  return position <= passage.last && !passage.closed.includes(position);
}
