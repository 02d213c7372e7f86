import { createRecordStore } from '@/core/storage/record-store';
import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { avoidedStationKind } from '@/features/closures/domain/avoided';
import { savedTripKind, starKind } from '@/features/favourites/domain/records';
import { recentStationsKind } from '@/features/planner/domain/recent-stations';
import { recentTripsKind } from '@/features/planner/domain/recent-trips';
import { settingsKind } from '@/features/preferences/domain/settings';
import { tripUnderWayKind } from '@/features/trip/domain/trip-record';
import { announcedNoticeKind } from '@/features/updates/domain/announce-notices';
import { downloadPointerKind } from '@/features/updates/domain/download-pointer';
import firstRelease from '@/testing/fixtures/first-release-records.json';
import secondRelease from '@/testing/fixtures/second-release-records.json';

const KINDS = [
  settingsKind,
  downloadPointerKind,
  starKind,
  savedTripKind,
  recentStationsKind,
  announcedNoticeKind,
  tripUnderWayKind,
  recentTripsKind,
  avoidedStationKind,
];

it.each([
  ['1.0.0', firstRelease],
  ['1.1.0', secondRelease],
])('reads every record that %s stored', async (_, stored) => {
  const storage = memoryStorage(stored);
  const loaded = await Promise.all(
    KINDS.map((kind) => createRecordStore(storage, kind).load()),
  );
  const records = Object.values(stored).map((text) => JSON.parse(text).record);
  expect(loaded.flatMap(({ items }) => items)).toEqual(
    expect.arrayContaining(records),
  );
});
