import type { Minutes } from '@/core/domain/minutes';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { walkAt } from '@/features/advice/domain/walks';

/** Further off than this, a train is nothing to hurry for. */
export const SOON: Minutes = 60;

export type Countdown =
  | { readonly kind: 'none' | 'gone' }
  | {
      readonly kind: 'ahead';
      readonly wait: Minutes;
      readonly canMakeIt: boolean;
    };

/** Only today's trains, on the city's clock, are counted down to. */
export function countdownTo({ shown, now, ends }: Advice): Countdown {
  if (!shown || now === null || now < 0) return { kind: 'none' };
  const wait = shown.journey.depart - now;
  if (wait < 0) return { kind: 'gone' };
  // From a place too far to walk, nobody can tell how long the way takes.
  const isNear = ends.from.place?.walk.minutes !== null;
  return {
    kind: 'ahead',
    wait,
    canMakeIt: isNear && walkAt(ends.from) <= wait && wait <= SOON,
  };
}
