import { router } from 'expo-router';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Tap } from '@/core/widgets/tap';
import type { Station } from '@/features/network/domain/bundle';
import { placeNameIn } from '@/features/network/domain/place-name';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { placesNear, type NearPlace } from '../domain/places-near';
import { CATEGORY_ICONS } from './category-icons';
import { PlaceNames } from './place-names';

const ROWS_IN_VIEW = 10;

export function NearbyPlaces({ station }: { station: Station }): ReactNode {
  const t = useStrings('places');
  const bundle = useBundle();
  const near = useMemo(() => placesNear(bundle, station), [bundle, station]);
  const drawn = useDeferredValue(Infinity, ROWS_IN_VIEW);
  if (near.length === 0) return <EmptyLine text={t('noneNearby')} />;
  return near
    .slice(0, drawn)
    .map((row, at) => (
      <NearbyRow
        key={row.place.id}
        {...row}
        opensCategory={row.place.category !== near[at - 1]?.place.category}
      />
    ));
}

const NearbyRow = memo(function NearbyRow({
  place,
  metres,
  opensCategory,
}: NearPlace & { opensCategory: boolean }): ReactNode {
  const t = useStrings('places');
  const formats = useFormats();
  const name = placeNameIn(useLanguage(), place);
  const distance = formats.distance(metres);
  return (
    <>
      {opensCategory && (
        <View style={styles.heading}>
          <Disc icon={CATEGORY_ICONS[place.category]} diameter={DISC} />
          <AppText
            role="heading"
            aria-level={2}
            size="row"
            weight="bold"
            style={styles.text}
          >
            {t(place.category)}
          </AppText>
        </View>
      )}
      <Tap
        label={formats.list([name, distance])}
        onPress={() =>
          router.navigate({ pathname: '/places', params: { q: name } })
        }
        style={styles.place}
      >
        <View style={styles.text}>
          <PlaceNames place={place} />
        </View>
        <AppText size="detail" tone="muted">
          {distance}
        </AppText>
      </Tap>
    </>
  );
});

const DISC = 36;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingTop: space.gutter,
  },
  text: { flex: 1 },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    marginStart: DISC + space.inner,
    paddingVertical: space.tight,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
});
