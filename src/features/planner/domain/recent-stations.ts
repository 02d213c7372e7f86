import { isText, ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';

export interface RecentStations {
  /** Newest first. */
  readonly stationIds: readonly string[];
}

/** What version 1.0 kept. It is still offered, after the ends of recent trips. */
export const recentStationsKind: RecordKind<RecentStations> = {
  name: 'recent-stations',
  format: 1,
  fields: { stationIds: (ids) => Array.isArray(ids) && ids.every(isText) },
  keyOf: () => ONLY_KEY,
};
