import type { ServiceTime } from '@/core/domain/minutes';

import { FOREVER } from '../rules';

/** A closure as one run meets it. It holds for trains by their start times. */
export interface Obstacle {
  /** The stop's position in the run. */
  readonly position: number;
  /** True if the hop to that stop is lost, false if only the call there is. */
  readonly isHop: boolean;
  readonly from: ServiceTime;
  readonly until: ServiceTime;
}

/** How one train fares from one of its stops onwards. */
export interface Passage {
  /** The last position that it gets to; FOREVER if nothing cuts it short. */
  readonly last: number;
  /** The positions up to there where it does not stop. */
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
  position: number,
  start: ServiceTime,
): Passage {
  if (obstacles === null) return CLEAR;
  let { last, closed, nextChance, sameSince } = CLEAR;
  for (let i = 0; i < obstacles.length; i++) {
    const obstacle = obstacles[i];
    if (start < obstacle.from || obstacle.position < position) continue;
    if (obstacle.isHop && obstacle.position === position) continue;
    const { until } = obstacle;
    if (until <= start) {
      if (until > sameSince) sameSince = until;
      continue;
    }
    if (until < nextChance) nextChance = until;
    if (obstacle.isHop) {
      last = obstacle.position - 1;
      break;
    }
    closed = closed.concat(obstacle.position);
  }
  return { last, closed, nextChance, sameSince };
}

export function stopsAtPosition(passage: Passage, position: number): boolean {
  return position <= passage.last && !passage.closed.includes(position);
}
