import { Fragment, type ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Divider, ListRow } from '@/core/widgets/list-row';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';

interface Props {
  readonly station: Station;
  readonly rows: number;
}

export function BusLines({ station, rows }: Props): ReactNode {
  const t = useStrings('stations');
  const formats = useFormats();
  const { busRoutes } = useBundle();
  const routes = busRoutes.filter(({ stationId }) => stationId === station.id);
  if (routes.length === 0) return <EmptyLine text={t('noBus')} />;
  return routes.slice(0, rows).map((route, index) => (
    <Fragment key={route.id}>
      {index > 0 && <Divider />}
      <ListRow leading={<Disc icon="directions-bus" />}>
        <AppText size="row" weight="bold">
          {t('busLine', { number: formats.digits(route.routeNumber) })}
        </AppText>
        <AppText size="detail" script="fa">
          {`${route.from} – ${route.to}`}
        </AppText>
      </ListRow>
    </Fragment>
  ));
}
