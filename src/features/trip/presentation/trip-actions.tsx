import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { ShareButton } from '@/features/journey/presentation/share-button';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';

import { corrected } from '../domain/correction';
import { BuzzButton } from './buzz-button';
import { useChangeTrip } from './use-change-trip';
import { useInstructionWords } from './use-instruction-words';
import type { UnderWay } from './use-under-way';
import { WhereButton } from './where-button';

export function TripActions({ trip, time, position }: UnderWay): ReactNode {
  const t = useStrings('underWay');
  const styles = useSlabStyles();
  const disruptions = useDisruptions();
  const changeTrip = useChangeTrip();
  return (
    <>
      <WhereButton
        label={t('notWhereIAm')}
        route={[...(trip.done ?? []), ...trip.legs]}
        nearId={position.stationId}
        onAnswer={(where) =>
          changeTrip(corrected(disruptions, trip, where, time), 'corrected')
        }
        style={styles.action}
      />
      <BuzzButton />
      <Deliberate>
        <Button
          kind="small"
          label={t('end')}
          onPress={() => changeTrip(undefined, 'ended')}
          style={styles.action}
        />
      </Deliberate>
    </>
  );
}

export function TellSomeone(underWay: UnderWay): ReactNode {
  const { arrival } = useInstructionWords(underWay);
  return (
    <ShareButton
      label={useStrings('underWay')('tellSomeone')}
      text={() => arrival}
    />
  );
}
