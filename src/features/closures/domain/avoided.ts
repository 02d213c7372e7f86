import { isInstant, isText, type RecordKind } from '@/core/domain/record-kind';
import type { LocalTime } from '@/features/network/domain/calendar';
import { serviceDateAt } from '@/features/network/domain/night';

/** A station that is closed for this rider until a service day ends. */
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

export function avoidingFrom(
  stationId: string,
  now: LocalTime,
): AvoidedStation {
  return { stationId, date: serviceDateAt(now) };
}

export function avoidedAt(
  avoided: readonly AvoidedStation[],
  now: LocalTime,
): string[] {
  return avoided
    .filter(({ date }) => serviceDateAt(now) <= date && date <= now.date)
    .map(({ stationId }) => stationId);
}
