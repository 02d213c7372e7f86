import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { RoundButton } from '@/core/widgets/round-button';
import { useMapsApp } from '@/features/geo/presentation/use-maps-app';
import type { Place } from '@/features/network/domain/bundle';
import { openStation } from '@/features/network/presentation/open-station';
import { usePlanner } from '@/features/planner/presentation/use-planner';
import type { Found } from '@/features/search/domain/found';
import { foundWordsIn } from '@/features/search/presentation/found-words';

import { CATEGORY_ICONS } from './category-icons';
import { PlaceNames } from './place-names';

interface Props {
  readonly found: Found;
  readonly place: Place;
}

export const PLACE_ROW_HEIGHT = 150;

export const PlaceRow = memo(function PlaceRow({
  found,
  place,
}: Props): ReactNode {
  const t = useStrings('places');
  const planner = usePlanner();
  const { name, whereabouts, reason } = foundWordsIn(useLanguage(), found);
  const mapsApp = useMapsApp(place, name);
  return (
    <View role="group" aria-label={name} style={styles.result}>
      <ListRow
        leading={<Disc icon={CATEGORY_ICONS[place.category]} />}
        trailing={<RoundButton icon="map" fill="none" {...mapsApp} />}
      >
        <PlaceNames place={place} isTitle />
        {reason !== null && (
          <AppText size="detail" tone="success">
            {reason}
          </AppText>
        )}
        <AppText size="detail">{whereabouts}</AppText>
      </ListRow>
      <View style={styles.actions}>
        <Button
          kind="small"
          label={t('routeToHere')}
          onPress={() => planner.planTo(found.station.id, place.id)}
          style={styles.action}
        />
        <Button
          kind="small"
          label={t('openStation')}
          onPress={() => openStation(found.station.id)}
          style={styles.action}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  result: {
    paddingBottom: space.inner,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  action: { flexGrow: 1, maxWidth: '100%' },
});
