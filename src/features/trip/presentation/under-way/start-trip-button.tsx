import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { colours } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import type { Advice } from '@/features/advice/domain/advise-trip';

import { arrivalOf, keptFrom } from '../../domain/kept-trip';
import { useTripKeeping } from './use-kept-trips';

/** Offered for today's journeys until they arrive, since the rider may be aboard. */
export function StartTripButton({ advice }: { advice: Advice }): ReactNode {
  const t = useStrings('underWay');
  const { keep } = useTripKeeping();
  const { now } = advice;
  const trip = keptFrom(advice);
  if (!trip || now === null || now < 0 || now >= arrivalOf(trip)) return null;
  return (
    <Deliberate>
      <Button
        kind="small"
        label={t('start')}
        onPress={() => keep(trip)}
        style={styles.button}
      />
    </Deliberate>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', backgroundColor: colours.paper },
});
