import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle, Station } from '@/features/network/domain/bundle';
import { nearestStation } from '@/features/network/domain/distance';
import {
  closuresShutting,
  isInTheWay,
  type Router,
  type TripRequest,
} from '@/features/routing/domain/router';

import { optionsFor } from './options';
import type { Side } from './trip-link';
import { walkBetween, type Ends, type Walk } from './walks';

/** An origin or destination with no trains when the rider would be there. */
export interface ClosedEnd {
  readonly side: Side;
  /** Null when it is the rider who avoids it. */
  readonly until: ServiceTime | null;
  readonly nearestOpen: {
    readonly station: Station;
    readonly walk: Walk;
  } | null;
}

/** What stands in the way of the journey that would otherwise be shown. */
export interface Hindrance {
  readonly closureIds: readonly string[];
  readonly avoidedIds: readonly string[];
  readonly closedEnd: ClosedEnd | null;
}

/** The first minute, from a time on, at which a station has trains. */
function opensAt(
  bundle: Bundle,
  request: TripRequest,
  id: string,
  time: ServiceTime,
): ServiceTime {
  const shutting = closuresShutting(bundle, request.closures ?? [], id, time);
  if (shutting.length === 0) return time;
  return opensAt(
    bundle,
    request,
    id,
    Math.min(...shutting.map(({ until }) => until)),
  );
}

function closedEndAt(
  bundle: Bundle,
  request: TripRequest,
  ends: Ends,
  side: Side,
  time: ServiceTime,
): ClosedEnd | null {
  const { station, place } = ends[side];
  const isAvoided = (id: string): boolean =>
    request.avoid?.includes(id) ?? false;
  const isOpen = ({ id }: Station): boolean =>
    !isAvoided(id) && opensAt(bundle, request, id, time) === time;
  if (isOpen(station)) return null;

  const open = bundle.stations.filter(
    (other) =>
      other !== ends.from.station && other !== ends.to.station && isOpen(other),
  );
  const nearest =
    open.length > 0 && nearestStation(open, place ?? station).station;
  return {
    side,
    until: isAvoided(station.id)
      ? null
      : opensAt(bundle, request, station.id, time),
    nearestOpen: nearest
      ? { station: nearest, walk: walkBetween(place ?? station, nearest) }
      : null,
  };
}

export function hindranceTo(
  bundle: Bundle,
  router: Router,
  request: TripRequest,
  ends: Ends,
): Hindrance | null {
  const { closures = [], avoid = [], ...unhindered } = request;
  if (closures.length + avoid.length === 0) return null;
  const journey = optionsFor(router, unhindered).at(0)?.journey;
  if (!journey) return null;

  const { legs } = journey;
  const closureIds = closures
    .filter((closure) => isInTheWay(bundle, closure, legs))
    .map(({ id }) => id);
  const avoidedIds = avoid.filter((id) =>
    legs.some((leg) => leg.fromStationId === id || leg.toStationId === id),
  );
  if (closureIds.length + avoidedIds.length === 0) return null;
  const closedEnd =
    closedEndAt(bundle, request, ends, 'from', journey.depart) ??
    closedEndAt(bundle, request, ends, 'to', journey.arrive);
  return { closureIds, avoidedIds, closedEnd };
}
