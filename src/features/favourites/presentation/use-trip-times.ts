import { useFormats, useStrings } from '@/core/i18n/use-language';
import { doorsOf } from '@/features/advice/domain/doors';
import type { TripEnds } from '@/features/advice/domain/end';
import { nextJourney } from '@/features/advice/domain/next-journey';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import type { Line } from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';
import { useToday } from '@/features/network/presentation/use-today';
import { useCountdown } from '@/features/timetable/presentation/use-countdown';

interface TripTimes {
  /** One for each ride. */
  readonly lines: readonly Line[];
  readonly times: string;
  readonly spokenTimes: string;
  /** The countdown or "tomorrow", and "Express". May be empty. */
  readonly remark: string;
  readonly isSoon: boolean;
}

/** The journey that the Route Result would open with now, in a few words. */
export function useTripTimes(ends: TripEnds): TripTimes {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const formats = useFormats();
  const countdownTo = useCountdown();
  const disruptions = useDisruptions();
  const today = useToday();
  const doors = doorsOf(disruptions.bundle, ends);
  const next = doors && nextJourney(disruptions, doors, today);
  if (!next) {
    const times = t('noTrains');
    return { lines: [], times, spokenTimes: times, remark: '', isSoon: false };
  }
  const { legs, setOff: depart, reach: arrive, isRough } = next.journey;
  const isToday = next.date === today.date;
  const countdown = isToday && !isRough ? countdownTo(depart, today) : null;
  const times = { leave: formats.time(depart), arrive: formats.time(arrive) };
  const remarks = [
    isToday ? countdown : t('tomorrow'),
    isRough && t('rough'),
    legs[0].express && common('express'),
  ];
  return {
    lines: legs.map(({ lineId }) => lineOf(disruptions.bundle, lineId)),
    times: t('times', times),
    spokenTimes: t('spokenTimes', times),
    remark: formats.list(remarks.filter((it) => typeof it === 'string')),
    isSoon: countdown !== null,
  };
}
