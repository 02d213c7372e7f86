import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { lineOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { NEGLIGIBLE_GAIN } from '@/features/routing/domain/router';

import { specialServiceOf } from '../../domain/service-of';
import { useJourneyWords } from '../use-journey-words';

export interface TripSummary {
  readonly ends: string;
  /** The arrival time, or why there is none. */
  readonly headline: string;
  /** What is left between the last station and the place, if there is one. */
  readonly lastStretch: string | null;
  /** Minutes, transfers and stops. */
  readonly facts: string;
  /** With the holiday's name, if it is one. */
  readonly date: string;
  /** Which timetable the times are from, and the date of its oldest part. */
  readonly timetable: string;
}

export function useTripSummary(advice: Advice, isToday: boolean): TripSummary {
  const t = useStrings('route');
  const common = useStrings('common');
  const calendar = useStrings('calendar');
  const language = useLanguage();
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();
  const { ends, day, request, minutes, journey, shortfall } = advice;
  const { depart, arrive, legs } = journey;

  function headline(): string {
    if (arrive !== null) {
      return t(journey.isRough ? 'arriveRoughly' : 'arrive', {
        time: formats.time(arrive),
      });
    }
    if (shortfall?.kind === 'nothingArrivesBy') {
      return t('nothingArrivesBy', { time: formats.time(request.when.time) });
    }
    return t(isToday ? 'noMoreTrains' : 'noMoreTrainsThatDay');
  }

  function duration(): string {
    const usual = formats.duration(minutes);
    const taken =
      depart === null || arrive === null ? minutes : arrive - depart;
    return Math.abs(taken - minutes) > NEGLIGIBLE_GAIN
      ? t('takesUnusually', { duration: formats.duration(taken), usual })
      : t('about', { duration: usual });
  }

  function date(): string {
    const { holiday } = day;
    if (!holiday) return formats.day(day.date);
    const name = calendar(holiday.isExpected ? 'expectedHoliday' : 'holiday', {
      name: labelIn(language, holiday),
    });
    return [formats.day(day.date), name].join(t('separator'));
  }

  function timetable(): string {
    const services = legs.map((leg) => specialServiceOf(bundle, leg, day.date));
    const special = new Set(
      services.flatMap((it) => (it ? labelIn(language, it) : [])),
    );
    const usualLegs = legs.filter((_, at) => !services[at]);
    const [oldest] = usualLegs
      .flatMap((leg) => lineOf(bundle, leg.lineId).timetableDate ?? [])
      .sort();
    const name = formats.list([
      ...(usualLegs.length > 0 ? [common(day.dayType)] : []),
      ...special,
    ]);
    return oldest
      ? t('timetableOf', { name, date: formats.date(oldest) })
      : t('timetable', { name });
  }

  const walk = ends.to.place?.walk;
  return {
    ends: t('trip', { from: words.end(ends.from), to: words.end(ends.to) }),
    headline: headline(),
    lastStretch: walk
      ? t(walk.minutes === null ? 'thenDistance' : 'thenWalk', {
          station: words.station(request.toStationId),
          distance: formats.distance(walk.metres),
          duration: formats.duration(walk.minutes ?? 0),
        })
      : null,
    facts: [
      duration(),
      words.transfers(journey),
      t('stops', { count: journey.stops }),
    ].join(t('separator')),
    date: date(),
    timetable: timetable(),
  };
}
