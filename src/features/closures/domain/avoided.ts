import type { ServiceTime } from '@/core/domain/minutes';
import { isInstant, isText, type RecordKind } from '@/core/domain/record-kind';
import { addDays, type LocalTime } from '@/features/network/domain/calendar';

/** A station that is closed for this rider until a date's service ends. */
export interface AvoidedStation {
  readonly stationId: string;
  readonly date: string;
}

export const avoidedStationKind: RecordKind<AvoidedStation> = {
  name: 'avoided-stations',
  format: 1,
  fields: { stationId: isText, date: isInstant },
  keyOf: ({ stationId }) => stationId,
};

/** A service day ends at 03:00 of the next. */
export const NIGHT_ENDS: ServiceTime = 180;

export function avoidedOn(
  avoided: readonly AvoidedStation[],
  date: string,
): string[] {
  return avoided.filter((it) => it.date === date).map((it) => it.stationId);
}

/** The stations avoided at a time, which before 03:00 include yesterday's. */
export function avoidedAt(
  avoided: readonly AvoidedStation[],
  { date, time }: LocalTime,
): string[] {
  return [
    ...avoidedOn(avoided, date),
    ...(time < NIGHT_ENDS ? avoidedOn(avoided, addDays(date, -1)) : []),
  ];
}
