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
import { useFix } from '@/features/location/presentation/use-fix';
import { useToday } from '@/features/network/presentation/use-today';

import { isAbout } from '../domain/trip';
import { TripResult } from './plan/trip-result';
import { TripUnderWay } from './under-way/trip-under-way';
import { useUnderWay } from './under-way/use-under-way';

export function RouteScreen(): ReactNode {
  // The router hands over a new object at every render.
  const address = JSON.stringify(useLocalSearchParams());
  const link = useMemo(() => readTripLink(JSON.parse(address)), [address]);
  const underWay = useUnderWay();
  if (link.isErr()) return <Unplanned cause={link.error} />;
  if (underWay === 'loading') return null;
  return underWay && isAbout(underWay.trip, link.value) ? (
    <TripUnderWay {...underWay} />
  ) : (
    <PlannedTrip link={link.value} />
  );
}

/** Plans a link's trip, and again each minute and when the data or notices change. */
function PlannedTrip({ link }: { link: TripLink }): ReactNode {
  const fix = useFix([link.from.kind, link.to.kind].includes('rider'));
  const advice = adviseTrip(useDisruptions(), link, useToday(), fix);
  return advice.isErr() ? (
    <Unplanned cause={advice.error} />
  ) : (
    <TripResult advice={advice.value} />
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
