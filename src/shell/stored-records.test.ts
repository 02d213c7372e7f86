import { createRecordStore } from '@/core/storage/record-store';
import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { savedTripKind, starKind } from '@/features/favourites/domain/records';
import { recentStationsKind } from '@/features/planner/domain/recent-stations';
import { settingsKind } from '@/features/preferences/domain/settings';
import { announcedNoticeKind } from '@/features/updates/domain/announce-notices';
import { downloadPointerKind } from '@/features/updates/domain/download-pointer';
import firstRelease from '@/testing/fixtures/first-release-records.json';

const KINDS = [
  settingsKind,
  downloadPointerKind,
  starKind,
  savedTripKind,
  recentStationsKind,
  announcedNoticeKind,
];

it('reads every record that the first release stored', async () => {
  const storage = memoryStorage(firstRelease);
  const loaded = await Promise.all(
    KINDS.map((kind) => createRecordStore(storage, kind).load()),
  );
  const records = Object.values(firstRelease).map(
    (text) => JSON.parse(text).record,
  );
  expect(loaded.flatMap(({ items }) => items)).toEqual(
    expect.arrayContaining(records),
  );
});
