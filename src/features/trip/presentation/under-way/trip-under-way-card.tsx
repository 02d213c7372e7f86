import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { KeptTrip } from '../../domain/kept-trip';
import { AboardQuestion } from './use-aboard-question';
import { useGuidance } from './use-guidance';
import { useTripPerhapsBoarded, useTripUnderWay } from './use-kept-trips';

function TripUnderWayRow({
  trip,
  time,
}: {
  trip: KeptTrip;
  time: ServiceTime;
}): ReactNode {
  const t = useStrings('underWay');
  const formats = useFormats();
  const bundle = useBundle();
  const { progress, instruction, arrival, closure } = useGuidance(trip, time);
  const detail = closure ? t('closureAhead') : arrival;
  return (
    <Tap
      label={formats.list([instruction, detail])}
      onPress={() => router.navigate(tripAddress(trip.link))}
      style={styles.row}
    >
      <LineBadge
        line={lineOf(bundle, trip.legs[progress.legIndex].lineId)}
        size="disc"
      />
      <View style={styles.text}>
        <AppText size="row" weight="bold">
          {instruction}
        </AppText>
        <AppText size="detail" tone={closure ? 'danger' : 'muted'}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Tap>
  );
}

/** The trip under way, or the question whether there is one. Null with neither. */
export function useTripUnderWayCard(): ReactNode {
  const { trip, time } = useTripUnderWay();
  const perhaps = useTripPerhapsBoarded();
  if (trip) return <TripUnderWayRow trip={trip} time={time} />;
  return perhaps && <AboardQuestion trip={perhaps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inner,
    padding: space.inner,
  },
  text: { flex: 1 },
});
