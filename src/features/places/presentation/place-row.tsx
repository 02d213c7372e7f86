import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { ButtonRow } from '@/core/widgets/button-row';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import type { Place } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { usePlanner } from '@/features/planner/presentation/use-planner';

import { CATEGORY_ICONS } from './category-icons';

export const PlaceRow = memo(function PlaceRow({
  place,
}: {
  place: Place;
}): ReactNode {
  const t = useStrings('places');
  const language = useLanguage();
  const formats = useFormats();
  const planner = usePlanner();
  const { station, metres } = stationNearPlace(useBundle(), place);
  const nearest = t('nearest', {
    distance: formats.distance(metres),
    station: nameIn(language, station),
  });
  return (
    <View role="group" aria-label={place.name} style={styles.result}>
      <ListRow leading={<Disc icon={CATEGORY_ICONS[place.category]} />}>
        <AppText size="row" weight="bold" script="fa">
          {place.name}
        </AppText>
        <AppText size="detail" tone="muted">
          {formats.list([t(place.category), nearest])}
        </AppText>
      </ListRow>
      <ButtonRow>
        <Button
          kind="small"
          label={t('routeToHere')}
          onPress={() => planner.planToPlace(place.name, station.id, metres)}
        />
        <Button
          kind="small"
          label={t('openStation')}
          onPress={() => openStation(station.id)}
        />
      </ButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({ result: { paddingBottom: space.inner } });
