import type { ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { size } from '@/core/theme';
import { Disc } from '@/core/widgets/disc';
import type { Side } from '@/features/advice/domain/trip-link';
import type { End } from '@/features/advice/domain/walks';

import { useJourneyWords } from '../use-journey-words';
import { Rung } from './rung';
import { WalkGap } from './walk-gap';

interface Props {
  readonly side: Side;
  readonly end: End;
  /** When the train leaves or reaches the end's station. */
  readonly trainTime: ServiceTime | null;
}

/** The place beyond a station, and the way between the two. */
export function PlaceRung({ side, end, trainTime }: Props): ReactNode {
  const t = useStrings('route');
  const language = useLanguage();
  const formats = useFormats();
  const words = useJourneyWords();
  const { place } = end;
  if (!place) return null;

  const { minutes } = place.walk;
  const name = words.end(end);
  const time =
    trainTime === null || minutes === null
      ? null
      : t('aboutTime', {
          time: formats.time(trainTime + (side === 'to' ? minutes : -minutes)),
        });
  const gap = <WalkGap text={words.walk(place.walk)} />;
  return (
    <>
      {side === 'to' && gap}
      <Rung
        marker={<Disc icon="place" diameter={size.target} />}
        title={name}
        signName={
          language === 'en' && name !== place.name ? place.name : undefined
        }
        time={time}
      />
      {side === 'from' && gap}
    </>
  );
}
