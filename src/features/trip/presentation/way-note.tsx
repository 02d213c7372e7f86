import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';

import { nearestFor } from '../domain/nearest';
import { finishOf, type Trip } from '../domain/trip';
import type { UnderWay } from './use-under-way';

interface Props extends UnderWay {
  readonly stoppages: readonly Stoppage[];
  readonly onGo: (trip: Trip) => void;
}

/** Why the way has changed or ended, and the nearest that the rider can get. */
export function WayNote({
  trip,
  time,
  position,
  stoppages,
  onGo,
}: Props): ReactNode {
  const t = useStrings('underWay');
  const formats = useFormats();
  const words = useJourneyWords();
  const reasons = useReasonWords();
  const disruptions = useDisruptions();
  if (position.kind === 'arrived' || !(trip.isStranded || trip.changedBy))
    return null;

  const nearest = nearestFor(disruptions, trip, time);
  const near = nearest && {
    station: words.station(nearest.station.id),
    distance: formats.distance(nearest.metres),
  };
  const there = nearest?.trip;
  const sentences = [
    ...stoppages.flatMap((it) => [
      reasons.sentence(it, trip.date),
      reasons.detail(it),
    ]),
    trip.changedBy?.length === 0 && t('newTimetable'),
    near && t(trip.isStranded ? 'nearest' : 'soonerNear', near),
  ];
  return (
    <Note
      icon="block"
      tone={trip.isStranded ? 'danger' : 'warning'}
      title={trip.isStranded ? undefined : t('changed')}
      text={sentences.filter(Boolean).join('\n') || undefined}
      action={
        there && near
          ? {
              label: t('goThere', {
                ...near,
                time: formats.time(finishOf(disruptions.bundle, there).arrive),
              }),
              onPress: () => onGo(there),
            }
          : undefined
      }
    />
  );
}
