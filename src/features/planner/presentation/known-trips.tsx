import { Fragment, memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { Divider } from '@/core/widgets/list-row';
import { SectionHeading } from '@/core/widgets/section-heading';
import type { TripEnds } from '@/features/advice/domain/end';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { useSavedTrips } from '@/features/favourites/presentation/saved-trips';
import { TripGlance } from '@/features/favourites/presentation/trip-glance';

import { endOf, tripBetween } from '../domain/trip-end';
import { useRecentTrips } from './use-recent-trips';

interface ListProps {
  readonly title: string;
  readonly trips: readonly { ends: TripEnds; name?: string | null }[];
}

const MOST_IN_A_LIST = 3;

/** Saved trips, and then other recent ones, each with its next trains. */
export const KnownTrips = memo(function KnownTrips(): ReactNode {
  const t = useStrings('planner');
  const saved = useSavedTrips().slice(0, MOST_IN_A_LIST);
  const shown = new Set(saved.map(({ ends }) => tripAddress(ends)));
  // A trip joins the list as its result opens, which must not wait for a hidden row.
  const recent = useDeferredValue(useRecentTrips()).flatMap(([from, to]) => {
    const ends = tripBetween(endOf(from), endOf(to));
    if (!ends || shown.has(tripAddress(ends))) return [];
    shown.add(tripAddress(ends));
    return [{ ends }];
  });
  return (
    <>
      <TripList title={t('savedTrips')} trips={saved} />
      <TripList
        title={t('recentTrips')}
        trips={recent.slice(0, MOST_IN_A_LIST)}
      />
    </>
  );
});

function TripList({ title, trips }: ListProps): ReactNode {
  if (trips.length === 0) return null;
  return (
    <View>
      <SectionHeading text={title} />
      {trips.map(({ ends, name }, at) => (
        <Fragment key={tripAddress(ends)}>
          {at > 0 && <Divider />}
          <TripGlance ends={ends} name={name} />
        </Fragment>
      ))}
    </View>
  );
}
