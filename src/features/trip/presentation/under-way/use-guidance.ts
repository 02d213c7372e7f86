import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { conditionsOn } from '@/features/closures/domain/conditions-on';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { noticeText } from '@/features/updates/domain/service-notices';

import { arrivalOf, type KeptTrip } from '../../domain/kept-trip';
import {
  closuresAhead,
  progressAt,
  type Progress,
} from '../../domain/progress';
import { useJourneyWords } from '../use-journey-words';

interface Guidance {
  readonly progress: Progress;
  /** What to do next, in one line. */
  readonly instruction: string;
  readonly arrival: string;
  /** What has closed on the rest of the way, if anything. */
  readonly closure: string | null;
}

export function useGuidance(trip: KeptTrip, time: ServiceTime): Guidance {
  const t = useStrings('underWay');
  const route = useStrings('route');
  const language = useLanguage();
  const formats = useFormats();
  const words = useJourneyWords();
  const disruptions = useDisruptions();
  const { bundle, notices } = disruptions;
  const progress = progressAt(bundle, trip.legs, time);
  const { phase, legIndex, stopsLeft } = progress;
  const leg = trip.legs[legIndex];

  function instruction(): string {
    if (phase === 'waiting') {
      return t(legIndex === 0 ? 'board' : 'change', {
        line: words.lineInSentence(leg),
        towards: words.station(leg.towardsStationId),
        station: words.station(leg.fromStationId),
        time: formats.time(leg.depart),
      });
    }
    const values = {
      station: words.station(leg.toStationId),
      time: formats.time(leg.arrive),
    };
    if (phase === 'arrived') return t('arrived', values);
    return stopsLeft === 0
      ? t('getOffNow', values)
      : t('ride', { ...values, count: stopsLeft });
  }

  const { closures, avoid } = conditionsOn(disruptions, trip.date);
  const closureIds = closuresAhead(bundle, closures, trip.legs, time).map(
    ({ id }) => id,
  );
  const reasons = [
    ...notices
      .filter(({ id }) => closureIds.includes(id))
      .map((notice) => noticeText(language, notice)),
    ...trip.legs
      .filter(
        ({ toStationId, arrive }) =>
          time < arrive && avoid.includes(toStationId),
      )
      .map(({ toStationId }) =>
        route('avoiding', { station: words.station(toStationId) }),
      ),
  ];
  return {
    progress,
    instruction: instruction(),
    arrival: t('arrival', {
      station: words.station(trip.link.toStationId),
      time: formats.time(arrivalOf(trip)),
    }),
    closure: reasons.join(' ') || null,
  };
}
