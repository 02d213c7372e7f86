import { Fragment, type ReactNode } from 'react';

import { useRecords } from '@/core/storage/use-records';
import { Divider } from '@/core/widgets/list-row';
import { doorsOf } from '@/features/advice/domain/doors';
import type { TripEnds } from '@/features/advice/domain/end';
import { restoreEnds } from '@/features/advice/domain/stored-ends';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { newestFirst, savedTripKind } from '../domain/records';
import { TripGlance } from './trip-glance';
import { ownNameOf } from './trip-words';

interface UsableTrip {
  readonly id: string;
  readonly ends: TripEnds;
  readonly name: string | null;
}

/** The saved trips whose stations still exist, newest first. */
export function useSavedTrips(): UsableTrip[] {
  const bundle = useBundle();
  return newestFirst(useRecords(savedTripKind).items)
    .filter((trip) => doorsOf(bundle, restoreEnds(trip)))
    .map((trip) => ({
      id: trip.id,
      ends: restoreEnds(trip),
      name: ownNameOf(bundle, trip),
    }));
}

/** Draws nothing when there are none. */
export function SavedTrips({ limit }: { limit?: number }): ReactNode {
  return useSavedTrips()
    .slice(0, limit)
    .map(({ id, ends, name }, index) => (
      <Fragment key={id}>
        {index > 0 && <Divider />}
        <TripGlance ends={ends} name={name} />
      </Fragment>
    ));
}
