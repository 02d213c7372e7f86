import type { Minutes } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle } from '@/features/network/domain/bundle';

import { SAME_LINE_CHANGE } from './rules';

/** Where one line calls at one station, in both directions. */
export interface Platform {
  /** Dense, so that a search can keep its state in arrays. */
  readonly index: number;
  readonly stationId: string;
  readonly lineId: string;
  /** To the station's other lines. */
  readonly walks: Change[];
}

export interface Change {
  readonly to: Platform;
  readonly minutes: Minutes;
}

/** One leg of a route, before it has a train. */
export interface Stretch {
  readonly from: Platform;
  readonly to: Platform;
}

interface Platforms {
  readonly all: readonly Platform[];
  readonly byStation: ReadonlyMap<string, readonly Platform[]>;
}

export const platformsOf = oncePer((bundle: Bundle): Platforms => {
  const all: Platform[] = [];
  const byStation = new Map<string, Platform[]>();
  for (const { id: lineId, stationIds } of bundle.lines) {
    for (const stationId of stationIds) {
      const platform = { index: all.length, stationId, lineId, walks: [] };
      all.push(platform);
      byStation.set(stationId, [...(byStation.get(stationId) ?? []), platform]);
    }
  }
  const platforms = { all, byStation };
  for (const transfer of bundle.transfers) {
    platformOf(platforms, transfer.stationId, transfer.fromLineId).walks.push({
      to: platformOf(platforms, transfer.stationId, transfer.toLineId),
      minutes: transfer.walkMinutes,
    });
  }
  return platforms;
});

/** For ids from the bundle itself, which validation has vouched for. */
export function platformOf(
  { byStation }: Platforms,
  stationId: string,
  lineId: string,
): Platform {
  const platforms = byStation.get(stationId) ?? [];
  for (let i = 0; i < platforms.length; i++) {
    if (platforms[i].lineId === lineId) return platforms[i];
  }
  throw new Error(`Line "${lineId}" does not call at "${stationId}"`);
}

export function platformsAt(
  bundle: Bundle,
  stationId: string,
): readonly Platform[] {
  return platformsOf(bundle).byStation.get(stationId) ?? [];
}

/** The change that leads into one leg of a route; 0 for the first. */
export function walkBefore(route: readonly Stretch[], leg: number): Minutes {
  if (leg === 0) return 0;
  const walk = route[leg - 1].to.walks.find(({ to }) => to === route[leg].from);
  return walk ? walk.minutes : SAME_LINE_CHANGE;
}
