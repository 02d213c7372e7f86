import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { TripOption } from '@/features/advice/domain/trip-options';

import { useJourneyWords } from './use-journey-words';
import type { Trip } from './use-trip';

export interface TripSummary {
  readonly ends: string;
  /** The arrival time, or why there is none. */
  readonly headline: string;
  /** Minutes, transfers and stops. */
  readonly facts: string;
  readonly dayType: string;
}

export function useTripSummary(
  { request, advice }: Trip,
  { kind, journey }: TripOption,
): TripSummary {
  const t = useStrings('route');
  const common = useStrings('common');
  const formats = useFormats();
  const words = useJourneyWords();
  const { depart, arrive } = journey;

  function headline(): string {
    if (arrive === null) {
      return advice.shortfall?.kind === 'nothingArrivesBy'
        ? t('nothingArrivesBy', { time: formats.time(request.when.time) })
        : t('noMoreTrains');
    }
    const time = formats.time(arrive);
    if (kind === 'tomorrow') return t('arriveTomorrow', { time });
    return t(journey.isRough ? 'arriveRoughly' : 'arrive', { time });
  }

  return {
    ends: t('trip', {
      from: words.station(request.fromStationId),
      to: words.station(request.toStationId),
    }),
    headline: headline(),
    facts: [
      kind === 'standard' || depart === null || arrive === null
        ? t('about', { duration: formats.duration(advice.minutes) })
        : formats.duration(arrive - depart),
      words.transfers(journey),
      t('stops', { count: journey.stops }),
    ].join(t('separator')),
    dayType: common(request.days[kind === 'tomorrow' ? 'tomorrow' : 'today']),
  };
}
