import { formatServiceTime, type ServiceTime } from '@/core/domain/minutes';
import { isTimed, type Journey } from '@/features/routing/domain/router';

export const clock = (time: ServiceTime | null | undefined): string | null =>
  time == null ? null : formatServiceTime(time);

/** With no trains, the times are null. */
export function describeJourney(journey: Pick<Journey, 'legs'> | null): {
  arrive: string | null;
  rough: boolean;
  legs: object[];
} {
  const rides = journey?.legs ?? [];
  const legs = rides.map((leg) => ({
    line: leg.lineId,
    from: leg.fromStationId,
    to: leg.toStationId,
    towards: leg.towardsStationId,
    depart: isTimed(leg) ? clock(leg.depart) : null,
    arrive: isTimed(leg) ? clock(leg.arrive) : null,
    express: leg.express,
  }));
  return {
    arrive: legs.at(-1)?.arrive ?? null,
    rough: rides.some((leg) => leg.isRough),
    legs,
  };
}
