import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import type { JourneyAdvice } from '@/features/advice/domain/advice';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { tripFrom } from '../domain/trip';
import { useChangeTrip } from './use-change-trip';

/** Offered for today's journeys until they arrive, since the rider may be aboard. */
export function StartTripButton({
  advice,
}: {
  advice: JourneyAdvice;
}): ReactNode {
  const t = useStrings('underWay');
  const styles = useSlabStyles();
  const bundle = useBundle();
  const changeTrip = useChangeTrip();
  const { timing, shown } = advice;
  if (timing.kind !== 'today' || timing.now >= shown.journey.arrive)
    return null;
  return (
    <Deliberate>
      <Button
        kind="main"
        label={t('start')}
        onPress={() => changeTrip(tripFrom(bundle, advice), 'replaced')}
        style={styles.action}
      />
    </Deliberate>
  );
}
