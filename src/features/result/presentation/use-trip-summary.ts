import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import type {
  Advice,
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { walkAt, type Doors } from '@/features/advice/domain/doors';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { onCalendar } from '@/features/network/domain/night';
import { useToday } from '@/features/network/presentation/use-today';
import {
  NEGLIGIBLE_GAIN,
  type Journey,
  type TimedJourney,
} from '@/features/routing/domain/router';

/** What the slab and shared text open with. */
export interface TripSummary {
  /** The arrival time, the walk, or why there is no train. */
  readonly headline: string;
  readonly ends: string;
  /** A station too far from its end to walk, and the distance left. */
  readonly gaps: readonly string[];
  /** Minutes, transfers and stops. */
  readonly facts: string | null;
  /** With the holiday's name, if it is one. */
  readonly date: string;
  readonly deadline: string | null;
}

/** The stations where a journey starts or ends that are not its ends' own. */
export function otherStationIds(
  { from, to }: Doors,
  { legs }: Journey,
): string[] {
  return [legs[0].fromStationId, legs[legs.length - 1].toStationId].filter(
    (id, at) => id !== [from, to][at].station.id,
  );
}

/** Whether the trains shown take about as long as the standard route's sum. */
export function takesAsUsual(
  { setOff, reach }: TimedJourney,
  minutes: number,
): boolean {
  return Math.abs(reach - setOff - minutes) <= NEGLIGIBLE_GAIN;
}

export function useTripSummary(): (advice: Advice) => TripSummary {
  const t = useStrings('route');
  const calendar = useStrings('calendar');
  const language = useLanguage();
  const formats = useFormats();
  const words = useJourneyWords();
  const reasons = useReasonWords();
  const today = useToday();

  function dayOf(date: string): string {
    const year = formats.year(date);
    return year === formats.year(today.date)
      ? formats.day(date)
      : `${formats.day(date)} ${year}`;
  }

  function whyNone({ shortfall, when, day, timing }: ShortfallAdvice): string {
    if (shortfall.kind === 'stopped')
      return reasons.headline(shortfall.stoppage, day.date);
    if (shortfall.kind === 'tooEarly')
      return t('nothingArrivesBy', { time: formats.time(when.time) });
    return timing.kind === 'today' || day.date === today.date
      ? reasons.headline({ reason: 'over' }, day.date)
      : t('noMoreTrainsThatDay');
  }

  function factsOf(advice: JourneyAdvice | ShortfallAdvice): string | null {
    if (advice.kind === 'shortfall' && advice.shortfall.kind === 'stopped')
      return null;
    const shown = advice.kind === 'journey' ? advice.shown.journey : null;
    const { transfers, stops } =
      advice.kind === 'journey' ? advice.shown.journey : advice.route;
    return [
      shown && !takesAsUsual(shown, advice.minutes)
        ? formats.duration(shown.reach - shown.setOff)
        : t('about', { duration: formats.duration(advice.minutes) }),
      words.transfers(transfers),
      t('stops', { count: stops }),
    ].join(t('separator'));
  }

  function answerOf(advice: Advice): Pick<TripSummary, 'headline' | 'facts'> {
    if (advice.kind === 'shortfall')
      return { headline: whyNone(advice), facts: factsOf(advice) };
    if (advice.kind === 'walk') {
      const { walk } = advice;
      const distance = formats.distance(walk.metres);
      return walk.kind === 'far'
        ? {
            headline: t('noTrainHelps'),
            facts: t('inAStraightLine', { distance }),
          }
        : {
            headline: t('walkDistance', { distance }),
            facts: t('aboutOnFoot', {
              duration: formats.duration(walk.minutes),
            }),
          };
    }
    const { reach, isRough } = advice.shown.journey;
    const { to } = advice.doors;
    const values = {
      time: formats.time(reach),
      station: words.station(to.station.id),
    };
    const arrive = isRough ? 'arriveRoughly' : 'arrive';
    const isShort = walkAt(to, to.station)?.kind === 'far';
    return {
      headline: t(isShort ? 'arriveAtStation' : arrive, values),
      facts: factsOf(advice),
    };
  }

  return (advice) => {
    const { doors, day, when } = advice;
    const { holiday } = day;
    const due = onCalendar({ date: day.date, time: when.time });
    const deadline = { time: formats.time(due.time), date: dayOf(due.date) };
    const name =
      holiday &&
      calendar(holiday.isExpected ? 'expectedHoliday' : 'holiday', {
        name: labelIn(language, holiday),
      });
    const gaps = (['from', 'to'] as const).flatMap((side) => {
      const door = doors[side];
      const walk = advice.kind === 'walk' ? null : walkAt(door, door.station);
      if (walk?.kind !== 'far') return [];
      return t(`${side}Gap`, {
        station: words.station(door.station.id),
        distance: formats.distance(walk.metres),
      });
    });
    const isFromRider =
      doors.from.end.kind === 'rider' && doors.from.point !== null;
    return {
      ...answerOf(advice),
      ends: t(isFromRider ? 'tripFromHere' : 'trip', {
        from: words.end(doors.from),
        to: words.end(doors.to),
      }),
      gaps,
      date: [dayOf(day.date), ...(name ? [name] : [])].join(t('separator')),
      deadline:
        when.kind === 'arriveBy'
          ? t(due.date === day.date ? 'deadline' : 'deadlineOn', deadline)
          : null,
    };
  };
}
