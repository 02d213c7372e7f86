import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Note } from '@/core/widgets/note';
import { useFix } from '@/features/location/presentation/use-fix';
import { metresBetween } from '@/features/network/domain/distance';
import { FAR_METRES } from '@/features/location/presentation/use-nearest-station';
import { placeNameIn } from '@/features/network/domain/place-name';
import type { Found } from '@/features/search/domain/found';

interface Props {
  readonly found: Found;
  readonly isRider: boolean;
}

/** How a location or a place became this station. */
export function EndOrigin({ found, isRider }: Props): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const formats = useFormats();
  const { place } = found;
  const fix = useFix(isRider);
  const metres = fix ? metresBetween(fix, found.station) : found.metres;
  if (metres === null) return null;

  const distance = formats.distance(metres);
  if (!place && metres > FAR_METRES) {
    return (
      <Note
        icon="wrong-location"
        tone="warning"
        text={t('farFromYou', { distance })}
      />
    );
  }
  return (
    <AppText size="detail" tone="muted" style={styles.origin}>
      {place
        ? t('nearPlace', { place: placeNameIn(language, place), distance })
        : t('fromYou', { distance })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  origin: { paddingHorizontal: space.gutter },
});
