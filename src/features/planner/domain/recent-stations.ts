import { isText, ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';

const MAX_RECENT_STATIONS = 6;

export interface RecentStations {
  /** Newest first. */
  readonly stationIds: readonly string[];
}

export const recentStationsKind: RecordKind<RecentStations> = {
  name: 'recent-stations',
  format: 1,
  fields: { stationIds: (ids) => Array.isArray(ids) && ids.every(isText) },
  keyOf: () => ONLY_KEY,
};

export function withRecent(
  stored: RecentStations | undefined,
  ids: readonly string[],
): RecentStations {
  const newestFirst = new Set([...ids, ...(stored?.stationIds ?? [])]);
  return { stationIds: [...newestFirst].slice(0, MAX_RECENT_STATIONS) };
}
