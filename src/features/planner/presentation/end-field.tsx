import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { FieldError } from '@/core/widgets/field-error';
import { Note } from '@/core/widgets/note';
import { SearchCard } from '@/core/widgets/search-card';
import { findStation, stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { StationMatch } from '@/features/search/domain/search-stations';

import type { Side, TripEnd } from '../domain/trip-end';
import { EndSuggestions } from './end-suggestions';
import { useRecentStations } from './use-recent-stations';
import type { TripFields } from './use-trip-fields';

interface Props {
  readonly side: Side;
  readonly fields: TripFields;
  readonly error: string | undefined;
}

export function EndField({ side, fields, error }: Props): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const bundle = useBundle();
  const { stationIds } = useRecentStations();
  const end = fields.ends[side];
  const query = end ? '' : fields.typed[side];

  const taken = [fields.ends.from?.stationId, fields.ends.to?.stationId];
  const recent = stationIds.flatMap((id): StationMatch[] => {
    const station = findStation(bundle, id);
    return station && !taken.includes(id)
      ? [{ station, matchedBy: 'name' }]
      : [];
  });
  const hasSuggestions =
    fields.openSide === side && (query.trim() !== '' || recent.length > 0);

  return (
    <View style={styles.field}>
      <SearchCard
        label={t(side)}
        placeholder={t('placeholder')}
        leading={
          <AppText aria-hidden size="detail" tone="muted" style={styles.side}>
            {t(side)}
          </AppText>
        }
        value={end ? nameIn(language, stationOf(bundle, end.stationId)) : query}
        selectTextOnFocus={end !== null}
        submitBehavior="submit"
        onFocus={() => fields.open(side)}
        onChangeText={(text) => fields.type(side, text)}
        onSubmitEditing={() => {
          if (fields.settle(side)) fields.close();
        }}
      >
        {hasSuggestions && (
          <EndSuggestions
            query={query}
            recent={recent}
            onPick={(picked) => {
              fields.fill(side, picked);
              fields.close();
            }}
          />
        )}
      </SearchCard>
      {error !== undefined && <FieldError text={error} />}
      {end && <EndOrigin end={end} />}
    </View>
  );
}

const FAR_METRES = 5000;

/** How a location or a place became this station. */
function EndOrigin({ end }: { end: TripEnd }): ReactNode {
  const t = useStrings('planner');
  const formats = useFormats();
  if (end.source === 'station') return null;

  const distance = formats.distance(end.metres);
  if (end.source === 'location' && end.metres > FAR_METRES) {
    const text = t('farFromYou', { distance });
    return <Note icon="wrong-location" tone="warning" text={text} />;
  }
  return (
    <AppText size="detail" tone="muted" style={styles.origin}>
      {end.source === 'location'
        ? t('fromYou', { distance })
        : t('nearPlace', { place: end.placeName, distance })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.tight },
  side: { minWidth: 40 },
  origin: { paddingHorizontal: space.gutter },
});
