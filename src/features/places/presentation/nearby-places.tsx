import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { wholeWords } from '@/core/widgets/whole-words';
import type { Station } from '@/features/network/domain/bundle';
import type { PlaceCategory } from '@/features/network/domain/place-category';
import { placeNameIn } from '@/features/network/domain/place-name';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { scriptOf } from '@/features/search/domain/fold-text';

import { placesNear, type NearPlace } from '../domain/places-near';
import { CATEGORY_ICONS } from './category-icons';
import { openPlaces } from './open-places';

interface Props {
  readonly station: Station;
  /** How many rows the rider could have scrolled to so far. */
  readonly rows: number;
}

export function NearbyPlaces({ station, rows }: Props): ReactNode {
  const t = useStrings('places');
  const near = placesNear(useBundle(), station);
  if (near.length === 0) return <EmptyLine text={t('noneNearby')} />;
  return near
    .flatMap(({ place, metres }, at) => [
      ...(place.category === near[at - 1]?.place.category
        ? []
        : [<CategoryHeading key={place.category} category={place.category} />]),
      <NearbyRow key={place.id} place={place} metres={metres} />,
    ])
    .slice(0, rows);
}

function CategoryHeading({ category }: { category: PlaceCategory }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Icon name={CATEGORY_ICONS[category]} size={ICON} />
      <AppText
        role="heading"
        aria-level={2}
        size="row"
        weight="bold"
        style={styles.text}
      >
        {useStrings('places')(category)}
      </AppText>
    </View>
  );
}

/** Under an English name goes the Persian one, which is on the signs. */
function NearbyRow({ place, metres }: NearPlace): ReactNode {
  const styles = useStyles();
  const formats = useFormats();
  const name = placeNameIn(useLanguage(), place);
  const distance = formats.distance(metres);
  return (
    <Tap
      label={formats.list([name, distance])}
      onPress={() => openPlaces({ id: place.id })}
      style={[wholeWords.row, styles.place]}
    >
      <View style={wholeWords.text}>
        <AppText size="detail" script={scriptOf(name)}>
          {name}
        </AppText>
        {name !== place.name && (
          <AppText size="caption" tone="muted" script="fa">
            {place.name}
          </AppText>
        )}
      </View>
      <AppText size="detail" tone="muted">
        {distance}
      </AppText>
    </Tap>
  );
}

const ICON = 24;

const useStyles = themedStyles((colours) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    paddingTop: space.section,
  },
  text: { flex: 1 },
  place: {
    columnGap: space.snug,
    marginStart: ICON + space.inner,
    paddingVertical: space.tight,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
}));
