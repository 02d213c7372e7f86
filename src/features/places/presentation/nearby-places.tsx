import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Divider } from '@/core/widgets/list-row';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { placesNear } from '../domain/places-near';
import { CATEGORY_ICONS } from './category-icons';

export function NearbyPlaces({ station }: { station: Station }): ReactNode {
  const t = useStrings('places');
  const formats = useFormats();
  const groups = placesNear(useBundle(), station);
  if (groups.length === 0) return <EmptyLine text={t('noneNearby')} />;
  return groups.map(({ category, places }, index) => (
    <View key={category}>
      {index > 0 && <Divider />}
      <View style={styles.group}>
        <Disc icon={CATEGORY_ICONS[category]} />
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} size="row" weight="bold">
            {t(category)}
          </AppText>
          {places.map(({ place, metres }) => (
            <View key={place.id} accessible style={styles.place}>
              <AppText size="detail" script="fa" style={styles.text}>
                {place.name}
              </AppText>
              <AppText size="detail" tone="muted">
                {formats.distance(metres)}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    gap: space.inner,
    paddingVertical: space.inner,
  },
  text: { flex: 1 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingTop: space.tight,
  },
});
