import type { Minutes } from '@/core/domain/minutes';
import type { Bundle, Line } from '@/features/network/domain/bundle';

/** Where one line calls at one station, in both directions. */
export interface Platform {
  /** Dense, so that a search can keep its state in arrays. */
  readonly index: number;
  readonly stationId: string;
  readonly line: Line;
  /** In the line's `stationIds`. */
  readonly position: number;
  /** To the station's other lines. */
  readonly walks: Change[];
}

export interface Change {
  readonly to: Platform;
  readonly minutes: Minutes;
}

export interface Platforms {
  readonly all: readonly Platform[];
  /** None at a station that the bundle does not have. */
  readonly at: (stationId: string) => readonly Platform[];
  readonly find: (stationId: string, lineId: string) => Platform | null;
  /** For ids from the bundle itself, which validation has vouched for. */
  readonly of: (stationId: string, lineId: string) => Platform;
}

export function indexPlatforms(bundle: Bundle): Platforms {
  const all: Platform[] = [];
  const byStation = new Map<string, Platform[]>();
  const at: Platforms['at'] = (stationId) => byStation.get(stationId) ?? [];
  const find: Platforms['find'] = (stationId, lineId) => {
    const platforms = at(stationId);
    for (let i = 0; i < platforms.length; i++) {
      if (platforms[i].line.id === lineId) return platforms[i];
    }
    return null;
  };
  const of: Platforms['of'] = (stationId, lineId) => {
    const platform = find(stationId, lineId);
    if (platform) return platform;
    throw new Error(`Line "${lineId}" does not call at "${stationId}"`);
  };

  for (const line of bundle.lines) {
    line.stationIds.forEach((stationId, position) => {
      const index = all.length;
      all.push({ index, stationId, line, position, walks: [] });
      byStation.set(stationId, at(stationId).concat(all[index]));
    });
  }
  for (const transfer of bundle.transfers) {
    of(transfer.stationId, transfer.fromLineId).walks.push({
      to: of(transfer.stationId, transfer.toLineId),
      minutes: transfer.walkMinutes,
    });
  }
  return { all, at, find, of };
}
