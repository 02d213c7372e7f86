import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import type { When } from '@/features/advice/domain/trip-advice';
import type { TripOption } from '@/features/advice/domain/trip-options';

import { useJourneyWords } from './use-journey-words';
import type { Trip } from './use-trip';

/** Which leg of the usual route has run out of trains, and since when. */
export function ShortfallNote({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const { shortfall, route } = trip.advice;
  if (shortfall?.kind !== 'noMoreTrains') return null;

  const { legIndex, lastDeparture } = shortfall;
  const leg = route.journey.legs[legIndex];
  const ends = {
    from: words.station(leg.fromStationId),
    to: words.station(leg.toStationId),
  };
  const sentences: string[] = [
    legIndex === 0
      ? t('missedLeg', { ...ends, line: words.line(leg) })
      : t('missedConnection', { ...ends, line: words.lineInSentence(leg) }),
  ];
  if (lastDeparture !== null) {
    sentences.push(t('lastStartWas', { time: formats.time(lastDeparture) }));
  }
  return <Note icon="nightlight" tone="danger" text={sentences.join(' ')} />;
}

const LAST_HOUR_MINUTES = 60;

/** Whether the trip starts within the last hour in which it still can. */
export function isLastHour({ advice, request, now }: Trip): boolean {
  const { lastDeparture, route, alternative } = advice;
  const start =
    request.when.kind === 'leaveAt'
      ? request.when.time
      : (route.journey.depart ?? alternative?.journey.depart ?? now);
  if (lastDeparture === null || start === null) return false;
  return start <= lastDeparture && lastDeparture - start <= LAST_HOUR_MINUTES;
}

export function LastTrainNote({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const { advice, request, now } = trip;
  if (advice.lastDeparture === null) return null;

  const title = t('lastTrain', { time: formats.time(advice.lastDeparture) });
  if (!isLastHour(trip)) return <Note icon="nightlight" text={title} />;

  const wait = now === null ? -1 : advice.lastDeparture - now;
  const countdown = t(wait === 0 ? 'lastTrainNow' : 'lastTrainIn', {
    station: words.station(request.fromStationId),
    wait: formats.duration(wait),
  });
  return (
    <Note
      icon="nightlight"
      tone="warning"
      title={title}
      text={wait >= 0 ? countdown : undefined}
    />
  );
}

interface LaterStartProps {
  readonly option: TripOption;
  readonly onChange: (when: When) => void;
}

/** Spares the rider a long wait on the way. */
export function LaterStartNote({
  option: { laterStart, kind },
  onChange,
}: LaterStartProps): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  if (laterStart === null) return null;
  const showIt = {
    label: t('showThatTrain'),
    onPress: () => onChange({ kind: 'leaveAt', time: laterStart }),
  };
  return (
    <Note
      icon="schedule"
      tone="good"
      title={t('laterStart', { time: formats.time(laterStart) })}
      text={t('laterStartWhy')}
      action={kind === 'tomorrow' ? undefined : showIt}
    />
  );
}
