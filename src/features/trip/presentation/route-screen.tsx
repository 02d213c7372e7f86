import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import {
  adviseTrip,
  type TripFailure,
} from '@/features/advice/domain/advise-trip';
import {
  readTripLink,
  type LinkFailure,
  type TripLink,
} from '@/features/advice/domain/trip-link';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useToday } from '@/features/network/presentation/use-today';

import { isAbout } from '../domain/kept-trip';
import { TripSheet } from './trip-sheet';
import { useTripUnderWay } from './under-way/use-kept-trips';

export function RouteScreen(): ReactNode {
  const { from, to, fromPlace, toPlace, date, day, at, by, route } =
    useLocalSearchParams();
  const link = useMemo(
    () =>
      readTripLink({ from, to, fromPlace, toPlace, date, day, at, by, route }),
    [from, to, fromPlace, toPlace, date, day, at, by, route],
  );
  if (link.isErr()) return <Unplanned cause={link.error} />;
  return <LinkedTrip link={link.value} />;
}

/** Plans a link's trip, and again each minute and when the data or notices change. */
function LinkedTrip({ link }: { link: TripLink }): ReactNode {
  const disruptions = useDisruptions();
  const today = useToday();
  const { trip, time, isLoading } = useTripUnderWay();
  const advice = useMemo(
    () => adviseTrip(disruptions, link, today),
    [disruptions, link, today],
  );
  if (advice.isErr()) return <Unplanned cause={advice.error} />;
  if (isLoading) return null;
  return (
    <TripSheet
      advice={advice.value}
      trip={trip && isAbout(trip, link) ? trip : null}
      time={time}
    />
  );
}

function Unplanned({ cause }: { cause: LinkFailure | TripFailure }): ReactNode {
  const t = useStrings('route');
  return (
    <ScrollingScreen>
      <TitleSlab hasBackButton title={t('title')} />
      <EmptyLine
        text={t(cause)}
        action={{
          label: t('openPlanner'),
          onPress: () => router.dismissTo('/plan'),
        }}
      />
    </ScrollingScreen>
  );
}
