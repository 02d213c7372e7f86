import type { Minutes } from '@/core/domain/minutes';
import { metresBetween } from '@/features/network/domain/distance';
import type { TimedJourney, When } from '@/features/routing/domain/router';

import { hasDoorTime, positionOf, type Doors } from './doors';
import { streetWalk, type Walk } from './walk';

const WORTHWHILE_GAIN: Minutes = 5;

export function wholeWayOnFoot({ from, to }: Doors): Walk {
  return streetWalk(metresBetween(positionOf(from), positionOf(to)));
}

/** The whole way on foot, when that beats the trains or there are none. */
export function quickerWalk(
  doors: Doors,
  when: When,
  journey: TimedJourney | null,
): Extract<Walk, { kind: 'walk' }> | null {
  const { from, to } = doors;
  const walk = wholeWayOnFoot(doors);
  if (walk.kind === 'far' || from.isApproximate || to.isApproximate)
    return null;
  // An end with no station in reach is nearer to the other end than to a train.
  if (!journey || !hasDoorTime(from) || !hasDoorTime(to)) return walk;
  const byTrain =
    when.kind === 'leaveAt'
      ? journey.reach - when.time
      : when.time - journey.setOff;
  return byTrain - walk.minutes >= WORTHWHILE_GAIN ? walk : null;
}
