import type { Bundle } from '@/features/network/domain/bundle';
import {
  lineOf,
  stationOf,
  terminusTowards,
} from '@/features/network/domain/lookup';
import type { Leg } from '@/features/routing/domain/router';

/** Where a rider says that they are. */
export type Whereabouts = {
  readonly stationId: string;
  readonly lineId: string;
} & (
  | { readonly kind: 'platform' }
  | { readonly kind: 'train'; readonly towardsStationId: string }
);

/** A rider is more often behind the timetable than ahead of it. */
const STOPS_BEHIND = 3;

/** A route's stations in order, from a little before the one that the rider should be at. */
export function stationsAlong(
  route: readonly Leg[],
  nearId?: string,
): string[] {
  const ids = [...new Set(route.flatMap((leg) => leg.stationIds))];
  return ids.slice(Math.max(0, ids.indexOf(nearId ?? '') - STOPS_BEHIND));
}

/** What a rider at a station could mean, the route's own lines first. */
export function whereaboutsAt(
  bundle: Bundle,
  route: readonly Leg[],
  stationId: string,
): Whereabouts[] {
  const isUsed = (lineId: string): number =>
    Number(route.some((leg) => leg.lineId === lineId));
  return [...stationOf(bundle, stationId).lineIds]
    .sort((a, b) => isUsed(b) - isUsed(a))
    .flatMap((lineId): Whereabouts[] => {
      const line = lineOf(bundle, lineId);
      const ends = [
        line.stationIds[0],
        line.stationIds[line.stationIds.length - 1],
      ];
      // Past their stop or gone the wrong way, a rider is heading away from where they boarded.
      const known = route
        .filter((leg) => leg.lineId === lineId)
        .map((leg) =>
          leg.fromStationId === stationId
            ? leg.towardsStationId
            : terminusTowards(line, leg.fromStationId, stationId),
        );
      return [
        ...[...new Set(known.length > 0 ? known : ends)].map(
          (towardsStationId) =>
            ({ kind: 'train', stationId, lineId, towardsStationId }) as const,
        ),
        { kind: 'platform', stationId, lineId },
      ];
    });
}
