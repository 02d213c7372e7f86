import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useRecords } from '@/core/storage/use-records';
import { stationEnd } from '@/features/advice/domain/end';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';
import { FoundRow } from '@/features/search/presentation/found-row';
import { ListHeading } from '@/features/search/presentation/list-heading';

import { recentStationsKind } from '../domain/recent-stations';
import { distinctEnds } from '../domain/recent-trips';
import { foundAt } from '../domain/trip-end';
import { useRecentTrips } from './use-recent-trips';
import { useForm } from './use-trip-form';

const MOST_ENDS = 6;

/** What a field offers before anything is typed in it. */
export function RecentEnds({
  onPick,
}: {
  onPick: (found: Found) => void;
}): ReactNode {
  const t = useStrings('planner');
  const bundle = useBundle();
  const stationIds =
    useRecords(recentStationsKind).items.at(0)?.stationIds ?? [];
  const taken = [useForm((it) => it.from.end), useForm((it) => it.to.end)];
  const ends = distinctEnds(
    [
      ...useRecentTrips().flatMap(({ from, to }) => [to, from]),
      ...stationIds.map(stationEnd),
    ],
    taken,
  ).flatMap((end) => foundAt(bundle, end) ?? []);
  if (ends.length === 0) return null;
  return (
    <>
      <ListHeading text={t('recent')} />
      {ends.slice(0, MOST_ENDS).map((found, at) => (
        <FoundRow key={at} found={found} onPick={onPick} />
      ))}
    </>
  );
}
