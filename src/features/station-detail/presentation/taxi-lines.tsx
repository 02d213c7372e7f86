import { Fragment, type ReactNode } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Divider, ListRow } from '@/core/widgets/list-row';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';

export function TaxiLines({ station }: { station: Station }): ReactNode {
  const t = useStrings('stations');
  const formats = useFormats();
  const isEnglish = useLanguage() === 'en';
  const { taxiRoutes } = useBundle();
  const routes = taxiRoutes.filter(({ stationId }) => stationId === station.id);
  if (routes.length === 0) return <EmptyLine text={t('noTaxi')} />;
  return routes.map((route, index) => (
    <Fragment key={route.id}>
      {index > 0 && <Divider />}
      <ListRow leading={<Disc icon="local-taxi" />}>
        {isEnglish && route.destinationEn !== undefined ? (
          <>
            <AppText size="row" weight="bold">
              {route.destinationEn}
            </AppText>
            {/* The Persian is what a driver calls out, and what to tell one. */}
            <AppText size="detail" tone="muted" script="fa">
              {route.destination}
            </AppText>
          </>
        ) : (
          <AppText size="row" weight="bold" script="fa">
            {route.destination}
          </AppText>
        )}
        {isEnglish && route.pickupNoteEn !== undefined ? (
          <AppText size="detail">{route.pickupNoteEn}</AppText>
        ) : (
          <AppText size="detail" script="fa">
            {route.pickupNote}
          </AppText>
        )}
        <AppText size="caption" tone="muted">
          {t('reportedOn', { date: formats.date(route.reportedOn) })}
        </AppText>
      </ListRow>
    </Fragment>
  ));
}
