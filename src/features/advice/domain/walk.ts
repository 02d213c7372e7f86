import type { Minutes } from '@/core/domain/minutes';

/** Streets are this much longer than the straight line: see docs/trips.md. */
const DETOUR = 1.4;
const METRES_A_MINUTE = 80;
const STREET_TO_PLATFORM: Minutes = 2;
export const LONGEST_WALK_METRES = 2000;

/** A straight-line distance, with an approximate time if anyone would walk it. */
export type Walk =
  | {
      readonly kind: 'walk';
      readonly metres: number;
      readonly minutes: Minutes;
    }
  | { readonly kind: 'far'; readonly metres: number };

function walkOf(distance: number, added: Minutes): Walk {
  const metres = Math.round(distance);
  if (distance > LONGEST_WALK_METRES) return { kind: 'far', metres };
  const minutes = Math.round((distance * DETOUR) / METRES_A_MINUTE) + added;
  return { kind: 'walk', metres, minutes: Math.max(1, minutes) };
}

export const streetWalk = (metres: number): Walk => walkOf(metres, 0);

/** Between a point and a station's platforms. */
export const stationWalk = (metres: number): Walk =>
  walkOf(metres, STREET_TO_PLATFORM);
