import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { nameIn, otherLanguage } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { AvoidButton } from '@/features/closures/presentation/avoid-button';
import { StarButton } from '@/features/favourites/presentation/star-button';
import { findStation } from '@/features/network/domain/lookup';
import { UnknownStationScreen } from '@/features/network/presentation/unknown-station-screen';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { FacilityGrid } from './facility-grid';
import { PlanBar } from './plan-bar';
import { StationLines } from './station-lines';
import { StationTabs } from './station-tabs';
import { useRowsInReach } from './use-rows-in-reach';
import { Whereabouts } from './whereabouts';

const SCROLL_REPORT_MS = 50;

export function StationDetailScreen(): ReactNode {
  const language = useLanguage();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const { rows, onScroll } = useRowsInReach();
  const station = findStation(useBundle(), id);
  if (!station) return <UnknownStationScreen />;

  const other = otherLanguage(language);
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={styles.contents}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_REPORT_MS}
      >
        <TitleSlab
          title={nameIn(language, station)}
          hasBackButton
          actions={<StarButton stationId={id} />}
          footer={<StationLines station={station} />}
        >
          <AppText size="detail" tone="muted" script={other}>
            {nameIn(other, station)}
          </AppText>
        </TitleSlab>
        <StationTabs key={tab} station={station} initialTab={tab} rows={rows} />
        <Whereabouts station={station} />
        <FacilityGrid station={station} />
        <AvoidButton stationId={id} />
      </ScrollView>
      <PlanBar stationId={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  contents: { padding: space.gutter, gap: space.gutter },
});
