import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { RoundButton } from '@/core/widgets/round-button';
import { useMapsApp } from '@/features/geo/presentation/use-maps-app';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { endOf } from '@/features/planner/domain/trip-end';
import { usePlanner } from '@/features/planner/presentation/use-planner';
import { scriptOf } from '@/features/search/domain/fold-text';
import type { Found, Result } from '@/features/search/domain/found';
import { KIND_ICONS } from '@/features/search/presentation/found-row';
import { useFoundWords } from '@/features/search/presentation/found-words';
import { openStreetMap } from '@/features/search/presentation/open-street';

import { CATEGORY_ICONS } from './category-icons';
import { openPlaces } from './open-places';

export const PLACE_ROW_HEIGHT = 150;

/** A result with its two actions. */
export function PlaceRow({ found }: { found: Result }): ReactNode {
  const styles = useStyles();
  const bundle = useBundle();
  const language = useLanguage();
  const actions = useActions(found);
  const { name, persianName, whereabouts, reason } = useFoundWords(found);
  const point = found.kind === 'street' ? null : found;
  const icon = point?.place
    ? CATEGORY_ICONS[point.place.category]
    : KIND_ICONS[found.kind];
  return (
    <View role="group" aria-label={name} style={styles.result}>
      <ListRow
        leading={<Disc icon={icon} />}
        trailing={point && <MapsAppButton found={point} name={name} />}
      >
        <AppText size="row" weight="bold" script={scriptOf(name)}>
          {name}
        </AppText>
        {/* One view for all. The mark keeps a Persian first line from turning it round. */}
        <AppText size="detail">
          {persianName !== null && (
            <>
              {'\u200e'}
              <AppText size="detail" tone="muted" script="fa">
                {persianName}
              </AppText>
              {'\n'}
            </>
          )}
          {reason !== null && `${reason}\n`}
          <AppText size="detail">
            {whereabouts ??
              (point && lineNamesAt(bundle, point.station, language))}
          </AppText>
        </AppText>
      </ListRow>
      <View style={styles.actions}>
        {actions.map((action, at) => (
          <Button key={at} kind="small" {...action} style={styles.action} />
        ))}
      </View>
    </View>
  );
}

function useActions(found: Result): { label: string; onPress: () => void }[] {
  const t = useStrings('places');
  const search = useStrings('search');
  const planner = usePlanner();
  if (found.kind === 'street') {
    const { street } = found;
    return [
      {
        label: t('itsStations'),
        onPress: () => openPlaces({ street: street.id }),
      },
      { label: search('onTheMap'), onPress: () => openStreetMap(street) },
    ];
  }
  return [
    {
      label: t('routeToHere'),
      onPress: () => planner.planTo(endOf(found)),
    },
    { label: t('openStation'), onPress: () => openStation(found.station.id) },
  ];
}

function MapsAppButton({
  found,
  name,
}: {
  found: Found;
  name: string;
}): ReactNode {
  const mapsApp = useMapsApp(found.place ?? found.pin ?? found.station, name);
  return <RoundButton icon="map" fill="none" {...mapsApp} />;
}

const useStyles = themedStyles((colours) => ({
  result: {
    paddingBottom: space.inner,
    borderBottomWidth: 1,
    borderColor: colours.tint,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
