import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import type { Place } from '@/features/network/domain/bundle';
import { stationNearPlace } from '@/features/network/domain/distance';
import { LineDots } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { searchPlaces } from '@/features/search/domain/search-places';
import {
  searchStations,
  type StationMatch,
} from '@/features/search/domain/search-stations';
import { StationSuggestion } from '@/features/search/presentation/station-suggestion';
import { SuggestionRow } from '@/features/search/presentation/suggestion-row';

import { stationEnd, type TripEnd } from '../domain/trip-end';

interface Props {
  readonly query: string;
  /** Offered while nothing is typed. */
  readonly recent: readonly StationMatch[];
  readonly onPick: (end: TripEnd) => void;
}

const MOST_STATIONS = 6;
const MOST_PLACES = 5;

export function EndSuggestions({ query, recent, onPick }: Props): ReactNode {
  const t = useStrings('planner');
  const bundle = useBundle();
  const isBlank = query.trim() === '';
  const found = useMemo(
    () => searchStations(bundle, query).slice(0, MOST_STATIONS),
    [bundle, query],
  );
  // Places come a pass later, so that they never hold up the stations.
  const placeQuery = useDeferredValue(query, '');
  const places = useMemo(
    () =>
      placeQuery.trim()
        ? searchPlaces(bundle, placeQuery).slice(0, MOST_PLACES)
        : [],
    [bundle, placeQuery],
  );
  const isFruitless =
    !isBlank && placeQuery === query && found.length + places.length === 0;

  const remark = (text: string): ReactNode => (
    <AppText size="caption" tone="muted" style={styles.remark}>
      {text}
    </AppText>
  );
  return (
    <>
      {isBlank && remark(t('recent'))}
      {(isBlank ? recent : found).map((match, at) => (
        <StationSuggestion
          key={at}
          match={match}
          onPick={({ id }) => onPick(stationEnd(id))}
        />
      ))}
      {places.length > 0 && remark(t('places'))}
      {places.map((place, at) => (
        <PlaceSuggestion key={at} place={place} onPick={onPick} />
      ))}
      {isFruitless && remark(t('nothingFound'))}
    </>
  );
}

function PlaceSuggestion({
  place,
  onPick,
}: Pick<Props, 'onPick'> & { place: Place }): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const formats = useFormats();
  const { station, metres } = stationNearPlace(useBundle(), place);
  const context = t('placeContext', {
    station: nameIn(language, station),
    distance: formats.distance(metres),
  });
  return (
    <SuggestionRow
      label={formats.list([place.name, context])}
      trailing={<LineDots station={station} />}
      onPress={() =>
        onPick({
          source: 'place',
          stationId: station.id,
          placeName: place.name,
          metres,
        })
      }
    >
      <AppText size="row" script="fa">
        {place.name}
      </AppText>
      <AppText size="caption" tone="muted">
        {context}
      </AppText>
    </SuggestionRow>
  );
}

const styles = StyleSheet.create({
  remark: { paddingHorizontal: space.gutter, paddingVertical: space.snug },
});
