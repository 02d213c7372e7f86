import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { nameIn, otherLanguage } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import { StarButton } from '@/features/favourites/presentation/star-button';
import { findStation } from '@/features/network/domain/lookup';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { usePlanner } from '@/features/planner/presentation/use-planner';

import { FacilityGrid } from './facility-grid';
import { StationTabs } from './station-tabs';
import { Whereabouts } from './whereabouts';

export function StationDetailScreen(): ReactNode {
  const t = useStrings('common');
  const language = useLanguage();
  const planner = usePlanner();
  const { id } = useLocalSearchParams<{ id: string }>();
  const station = findStation(useBundle(), id);
  if (!station) return <UnknownStationScreen />;

  const other = otherLanguage(language);
  return (
    <ScrollingScreen>
      <TitleSlab
        title={nameIn(language, station)}
        hasBackButton
        actions={<StarButton stationId={id} />}
      >
        <AppText size="detail" tone="muted" script={other}>
          {nameIn(other, station)}
        </AppText>
      </TitleSlab>
      <ServiceNotices stationIds={[id]} lineIds={station.lineIds} />
      <Whereabouts station={station} />
      <ButtonRow>
        <Button
          icon="trip-origin"
          label={t('fromHere')}
          onPress={() => planner.planFrom(id)}
        />
        <Button
          kind="main"
          icon="place"
          label={t('toHere')}
          onPress={() => planner.planTo(id)}
        />
      </ButtonRow>
      <FacilityGrid station={station} />
      <StationTabs station={station} />
    </ScrollingScreen>
  );
}
