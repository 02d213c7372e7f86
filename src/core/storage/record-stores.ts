import { savedTripKind, starKind } from '@/features/favourites/domain/records';
import { recentStationsKind } from '@/features/planner/domain/recent-stations';
import { settingsKind } from '@/features/settings/domain/settings';
import { announcedNoticeKind } from '@/features/updates/domain/announce-notices';
import { downloadPointerKind } from '@/features/updates/domain/download-pointer';

import type { RecordKind } from '../domain/record-kind';
import type { KeyValueStore } from './key-value-store';
import { createRecordStore, type RecordStore } from './record-store';

const KINDS = {
  settings: settingsKind,
  download: downloadPointerKind,
  stars: starKind,
  trips: savedTripKind,
  recents: recentStationsKind,
  announced: announcedNoticeKind,
};

export type RecordName = keyof typeof KINDS;
export type RecordNamed<Name extends RecordName> =
  (typeof KINDS)[Name] extends RecordKind<infer Item> ? Item : never;
export type RecordStores = {
  readonly [Name in RecordName]: RecordStore<RecordNamed<Name>>;
};

export function createRecordStores(storage: KeyValueStore): RecordStores {
  return Object.fromEntries(
    Object.entries(KINDS).map(([name, kind]) => [
      name,
      createRecordStore(storage, kind as RecordKind<never>),
    ]),
  ) as unknown as RecordStores;
}
