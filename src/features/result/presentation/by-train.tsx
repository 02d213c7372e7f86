import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import type { TightChange } from '@/features/advice/domain/changes';
import { JourneyLadder } from '@/features/journey/presentation/ladder/journey-ladder';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';

import { AlternativeRow } from './alternative-row';
import { NextJourneys } from './next-journeys';
import { useTripNotes } from './notes/use-trip-notes';
import { SmallPrint } from './small-print';
import { legsOf } from './use-guide';

/** A result below its slab: the trains, or why there are none. */
export function ByTrain({
  advice,
}: {
  advice: JourneyAdvice | ShortfallAdvice;
}): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const [above, ...below] = useTripNotes(advice);
  const legs = legsOf(advice);
  const timed = advice.kind === 'journey' ? advice : null;

  function ifMissed({ leg, ifMissed: way }: TightChange): string {
    if (!way) return t('tightLastChange');
    const [next] = way.legs;
    const isSameWay =
      next.lineId === leg.lineId &&
      next.towardsStationId === leg.towardsStationId;
    return t(isSameWay ? 'tightChange' : 'tightChangeElsewhere', {
      train: words.train(next),
      depart: formats.time(next.depart),
      arrive: formats.time(way.reach),
    });
  }

  const notes = legs.map((leg, at) => {
    const tight = timed?.tightChanges.find((change) => change.leg === leg);
    return {
      toLetGo: timed?.trainsToLetGo[at],
      warning: tight && ifMissed(tight),
    };
  });
  return (
    <>
      {timed && <NextJourneys advice={timed} />}
      {above}
      {legs.length > 0 && (
        <JourneyLadder legs={legs} {...advice.doors} notes={notes} />
      )}
      {timed && <AlternativeRow advice={timed} />}
      {below}
      <SmallPrint advice={advice} />
    </>
  );
}
