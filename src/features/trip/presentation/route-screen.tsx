import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { TripFailure } from '@/features/advice/domain/trip-advice';
import {
  readTripLink,
  type LinkFailure,
  type TripLink,
} from '@/features/advice/domain/trip-link';

import { TripResult } from './trip-result';
import { useTrip } from './use-trip';

export function RouteScreen(): ReactNode {
  const { from, to, day, at, by } = useLocalSearchParams();
  const link = useMemo(
    () => readTripLink({ from, to, day, at, by }),
    [from, to, day, at, by],
  );
  if (link.isErr()) return <Unplanned cause={link.error} />;
  return <LinkedTrip link={link.value} />;
}

function LinkedTrip({ link }: { link: TripLink }): ReactNode {
  const trip = useTrip(link);
  if (trip.isErr()) return <Unplanned cause={trip.error.kind} />;
  return <TripResult trip={trip.value} />;
}

function Unplanned({
  cause,
}: {
  cause: LinkFailure | TripFailure['kind'];
}): ReactNode {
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
