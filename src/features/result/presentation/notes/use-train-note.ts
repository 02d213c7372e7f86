import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { hasDoorTime } from '@/features/advice/domain/doors';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { lineOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Leg, TimedJourney } from '@/features/routing/domain/router';
import { specialServicesOn } from '@/features/timetable/domain/special-services';

import { isLastNear, SOON } from '../../domain/countdown';
import type { TripNote } from './trip-note';
import { useOffer } from './use-offer';

/** Trains that have run out, or are about to. */
export function useTrainNote(
  advice: JourneyAdvice | ShortfallAdvice,
): TripNote | null {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const language = useLanguage();
  const bundle = useBundle();
  const reasons = useReasonWords();
  const offer = useOffer(advice);
  const { day, when, timing, doors, last } = advice;

  function lastWas({ setOff, depart, legs }: TimedJourney): string {
    const values = {
      time: formats.time(depart),
      setOff: formats.time(setOff),
      station: words.station(legs[0].fromStationId),
    };
    return t(setOff < depart ? 'lastSetOffWas' : 'lastStartWas', values);
  }

  function whyOver(leg: Leg, isFirst: boolean): string {
    const ends = {
      from: words.station(leg.fromStationId),
      to: words.station(leg.toStationId),
    };
    const special = specialServicesOn(
      bundle,
      lineOf(bundle, leg.lineId),
      day.date,
    ).find(({ effect }) => effect === 'replaces');
    return [
      special && t('specialService', { name: labelIn(language, special) }),
      isFirst && doors.from.access[0].minutes === 0
        ? t('missedLeg', { ...ends, line: words.line(leg) })
        : t('missedConnection', { ...ends, line: words.lineInSentence(leg) }),
      last && lastWas(last),
    ]
      .filter(Boolean)
      .join(' ');
  }

  if (advice.kind === 'shortfall') {
    const { shortfall, route, next, nextDayStoppage } = advice;
    if (shortfall.kind === 'stopped') return null;
    const text =
      shortfall.kind === 'over'
        ? whyOver(shortfall.leg, shortfall.leg === route.legs[0])
        : t('tooEarly');
    const then =
      nextDayStoppage &&
      reasons.sentence(nextDayStoppage.stoppage, nextDayStoppage.date);
    return {
      icon: 'nightlight',
      tone: 'danger',
      text: then ? `${text}\n${then}` : text,
      action: offer(next),
    };
  }

  const { missedDeadline, tightChanges } = advice;
  if (missedDeadline) {
    const { kind, next } = missedDeadline;
    const text = t(`${kind}Note`, { time: formats.time(when.time) });
    return {
      icon: 'schedule',
      tone: kind === 'tooLate' ? 'danger' : 'warning',
      text,
      action: offer(next),
    };
  }
  // The ladder says so already, at that change.
  if (tightChanges.some(({ ifMissed }) => !ifMissed)) return null;
  if (!last || !isLastNear(advice)) return null;
  const wait =
    timing.kind === 'today' && hasDoorTime(doors.from)
      ? last.setOff - timing.now
      : 0;
  const kind = last.setOff < last.depart ? 'lastSetOff' : 'lastTrain';
  const text = t(kind, { time: formats.time(last.setOff) });
  return {
    icon: 'nightlight',
    tone: 'warning',
    text:
      wait > 0 && wait <= SOON
        ? formats.list([text, t('inMinutes', { wait: formats.duration(wait) })])
        : text,
  };
}
