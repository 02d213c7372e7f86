import type { Bundle, StopPattern } from '@/features/network/domain/bundle';
import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import { datesOfType } from '../build/service-dates';

/** A GTFS service: some patterns' trains of one type of day. */
export interface GtfsService {
  readonly id: string;
  readonly dayType: DayType;
  readonly patterns: readonly StopPattern[];
  /** The usual trains run each week but on `dates`; special ones only on them. */
  readonly isWeekly: boolean;
  readonly dates: readonly string[];
}

/** From publication to the last known holiday. */
export function feedPeriod(bundle: Bundle): [string, string] {
  const first = bundle.meta.publishedAt.slice(0, 10);
  const last = bundle.holidaysUntil;
  if (last < first) {
    throw new Error(
      `The holidays end on ${last}, before the data was published, so the feed would cover no day. Extend holidays.csv and holidays_until in release.csv`,
    );
  }
  return [first, last];
}

function servicesOn(bundle: Bundle, dayType: DayType): GtfsService[] {
  const [first, last] = feedPeriod(bundle);
  const specials = (bundle.specialServices ?? [])
    .map((service) => ({
      ...service,
      dates: datesOfType(bundle, service, dayType).filter(
        (date) => date >= first && date <= last,
      ),
    }))
    .filter(({ dates }) => dates.length > 0);
  const replacements = specials.filter(({ effect }) => effect === 'replaces');
  const replaced = new Set(replacements.flatMap(({ lineIds }) => lineIds));
  const usual = { dayType, isWeekly: true };
  return [
    {
      ...usual,
      id: dayType,
      patterns: bundle.timetable.filter(({ lineId }) => !replaced.has(lineId)),
      dates: [],
    },
    // Other lines keep running on a replacement's dates, so its lines stand apart.
    ...[...replaced].map((lineId) => ({
      ...usual,
      id: `${dayType}:${lineId}`,
      patterns: bundle.timetable.filter((it) => it.lineId === lineId),
      dates: replacements
        .filter(({ lineIds }) => lineIds.includes(lineId))
        .flatMap(({ dates }) => dates),
    })),
    ...specials.map(({ id, timetable, dates }) => ({
      id: `${id}:${dayType}`,
      dayType,
      patterns: timetable,
      isWeekly: false,
      dates,
    })),
  ];
}

/** Those that have trains. */
export function gtfsServices(bundle: Bundle): GtfsService[] {
  return DAY_TYPES.flatMap((dayType) => servicesOn(bundle, dayType)).filter(
    ({ dayType, patterns }) =>
      patterns.some((it) => it.starts[dayType].length > 0),
  );
}
