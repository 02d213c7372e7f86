import type { Minutes } from '@/core/domain/minutes';

import type { Access } from '../request';
import type { Change, Platform, Platforms } from './platforms';

/** Each platform that some access leads to, with its minutes. */
export function platformsOf(
  platforms: Platforms,
  accesses: readonly Access[],
): Change[] {
  const found: Change[] = [];
  for (let a = 0; a < accesses.length; a++) {
    const { stationId, lineId, minutes } = accesses[a];
    const here = platforms.at(stationId);
    for (let p = 0; p < here.length; p++) {
      if (lineId === undefined || lineId === here[p].line.id)
        found.push({ to: here[p], minutes });
    }
  }
  return found;
}

/** Null where no access leads to the platform. */
export function minutesTo(
  platform: Platform,
  ways: readonly Change[],
): Minutes | null {
  let least: Minutes | null = null;
  for (let i = 0; i < ways.length; i++) {
    const { to, minutes } = ways[i];
    if (to === platform && (least === null || minutes < least)) least = minutes;
  }
  return least;
}

export function stationInBoth(
  from: readonly Access[],
  to: readonly Access[],
): string | null {
  for (let a = 0; a < from.length; a++) {
    for (let b = 0; b < to.length; b++) {
      if (from[a].stationId === to[b].stationId) return from[a].stationId;
    }
  }
  return null;
}
