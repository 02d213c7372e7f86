import { positionOf, type Door } from '@/features/advice/domain/doors';
import { wayBack } from '@/features/advice/domain/end';
import { LONGEST_WALK_METRES } from '@/features/advice/domain/walk';
import type { Outlook } from '@/features/favourites/domain/outlook';
import {
  endsKey,
  type UsableTrip,
} from '@/features/favourites/domain/usable-trips';
import {
  metresBetween,
  type Position,
} from '@/features/network/domain/distance';

const metresTo = (rider: Position, door: Door): number =>
  metresBetween(rider, positionOf(door));

/** Each trip once, though its way back be saved too. Those with an end near the rider come first. */
export function homeTrips(
  newestFirst: readonly UsableTrip[],
  rider: Position | null,
): UsableTrip[] {
  const waysBack = new Set<string>();
  const near: UsableTrip[] = [];
  const others: UsableTrip[] = [];
  for (const trip of newestFirst) {
    if (waysBack.has(endsKey(trip.ends))) continue;
    waysBack.add(endsKey(wayBack(trip.ends)));
    const isNear =
      rider &&
      Object.values(trip.doors).some(
        (door) => metresTo(rider, door) <= LONGEST_WALK_METRES,
      );
    (isNear ? near : others).push(trip);
  }
  return [...near, ...others];
}

/** Least for a last train that is near, then for any that runs today. */
function calmOf(outlook: Outlook, today: string): number {
  if (outlook.kind === 'walk') return 1;
  if (outlook.lastSetOff !== null) return 0;
  return outlook.next?.date === today ? 1 : 2;
}

/** The way that starts nearer the rider comes first or, with no position, the more urgent. */
export function isWayBackFirst(
  there: Outlook,
  back: Outlook,
  rider: Position | null,
  today: string,
): boolean {
  return rider
    ? metresTo(rider, back.doors.from) < metresTo(rider, there.doors.from)
    : calmOf(back, today) < calmOf(there, today);
}
