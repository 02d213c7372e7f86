import { useState, type ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';

import { joined } from '../../domain/correction';
import { storedLink } from '../../domain/trip';
import type { Whereabouts } from '../../domain/whereabouts';
import { useChangeTrip } from './use-change-trip';
import { WhereDialog } from './where-dialog';

interface Props {
  readonly advice: JourneyAdvice | ShortfallAdvice;
  readonly now: ServiceTime;
}

/** Starts a trip from wherever the rider says that they are. */
export function AlreadyOnTheWay({ advice, now }: Props): ReactNode {
  const t = useStrings('underWay');
  const disruptions = useDisruptions();
  const changeTrip = useChangeTrip();
  const [isAsking, setIsAsking] = useState(false);
  const { legs } =
    advice.kind === 'journey' ? advice.shown.journey : advice.route;

  function join(where: Whereabouts): void {
    const goal = {
      link: storedLink(disruptions.bundle, advice.link),
      date: advice.day.date,
    };
    changeTrip(joined(disruptions, goal, legs, where, now), 'replaced');
  }
  return (
    <>
      <Button
        kind="small"
        label={t('alreadyOnTheWay')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <WhereDialog
          route={legs}
          onAnswer={join}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
