import { router, useLocalSearchParams } from 'expo-router';
import { ok } from 'neverthrow';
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
import { isAbout } from '@/features/trip/domain/trip';
import {
  useUnderWay,
  type UnderWay,
} from '@/features/trip/presentation/use-under-way';

import { TripSheet } from './trip-sheet';

export function RouteScreen(): ReactNode {
  // The router hands over a new object at every render.
  const address = JSON.stringify(useLocalSearchParams());
  const link = useMemo(() => readTripLink(JSON.parse(address)), [address]);
  const underWay = useUnderWay();
  if (link.isErr()) return <Unplanned cause={link.error} />;
  if (underWay === 'loading') return null;
  return (
    <LinkedTrip
      link={link.value}
      underWay={
        underWay && isAbout(underWay.trip, link.value) ? underWay : null
      }
    />
  );
}

/** Plans a link's trip, and again each minute and when the data or notices change, unless it is under way. */
function LinkedTrip({
  link,
  underWay,
}: {
  link: TripLink;
  underWay: UnderWay | null;
}): ReactNode {
  const disruptions = useDisruptions();
  const today = useToday();
  const fix = useFix(
    !underWay && [link.from.kind, link.to.kind].includes('rider'),
  );
  const shown = underWay
    ? ok(underWay)
    : adviseTrip(disruptions, link, today, fix);
  return shown.isErr() ? (
    <Unplanned cause={shown.error} />
  ) : (
    <TripSheet shown={shown.value} />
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
