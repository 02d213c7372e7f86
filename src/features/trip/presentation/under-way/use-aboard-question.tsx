import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import type { TripLink } from '@/features/advice/domain/trip-link';

import { isAbout, type KeptTrip } from '../../domain/kept-trip';
import { useJourneyWords } from '../use-journey-words';
import { useTripKeeping, useTripPerhapsBoarded } from './use-kept-trips';

/** Asks a rider whose train has left whether they are on it. */
export function AboardQuestion({ trip }: { trip: KeptTrip }): ReactNode {
  const t = useStrings('underWay');
  const route = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const { keep, forgetShown } = useTripKeeping();
  const { fromStationId: from, toStationId: to } = trip.link;
  return (
    <View style={styles.question}>
      <View style={styles.text}>
        <AppText size="row" weight="bold" aria-live="polite">
          {t('aboard', { time: formats.time(trip.legs[0].depart) })}
        </AppText>
        <AppText size="caption">
          {route('trip', { from: words.station(from), to: words.station(to) })}
        </AppText>
      </View>
      <Deliberate>
        <Button
          kind="small"
          label={t('yes')}
          onPress={() => keep(trip)}
          style={styles.yes}
        />
        <Button
          kind="small"
          label={t('no')}
          onPress={forgetShown}
          style={styles.no}
        />
      </Deliberate>
    </View>
  );
}

/** The question, on the result that showed the journey. */
export function useAboardQuestion(link: TripLink): ReactNode {
  const trip = useTripPerhapsBoarded();
  return (
    trip && isAbout(trip, link) && <AboardQuestion key="aboard" trip={trip} />
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
    padding: space.inner,
    borderRadius: radius.slab,
    borderCurve: 'continuous',
    backgroundColor: colours.brandWash,
  },
  text: { flexGrow: 1, flexBasis: '45%', maxWidth: '100%' },
  yes: { backgroundColor: colours.brand },
  no: { backgroundColor: colours.paper },
});
