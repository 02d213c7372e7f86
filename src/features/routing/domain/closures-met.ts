import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle, Line } from '@/features/network/domain/bundle';
import { findStation, lineOf } from '@/features/network/domain/lookup';

import {
  closedStations,
  coversLine,
  holdsAt,
  runsOver,
  suspendedStretch,
} from './closure';
import type { Closure } from './closure';
import { isTimed, timeAt } from './journey';
import type { Leg } from './journey';

function closedEndOf(leg: Leg, line: Line, closure: Closure): string[] {
  const closed = closedStations(closure, line);
  const end = [0, leg.stationIds.length - 1].find((position) => {
    if (!closed.includes(leg.stationIds[position])) return false;
    return !isTimed(leg) || holdsAt(closure, timeAt(leg, position));
  });
  return end === undefined ? [] : [leg.stationIds[end]];
}

/** The stations before the first of a leg's lost hops, and after the last. */
function lostHopsOf(leg: Leg, line: Line, closure: Closure): string[] {
  const stretch = suspendedStretch(closure, line);
  if (!stretch) return [];
  const positions = leg.stationIds.map((id) => line.stationIds.indexOf(id));
  const ends: number[] = [];
  for (let to = 1; to < positions.length; to++) {
    const [a, b] = [positions[to - 1], positions[to]];
    if (a < 0 || b < 0 || !runsOver(stretch, a, b)) continue;
    const isLost =
      !isTimed(leg) ||
      (timeAt(leg, to - 1) < closure.until && timeAt(leg, to) > closure.from);
    if (isLost) ends.push(a, b);
  }
  if (ends.length === 0) return [];
  return [
    line.stationIds[Math.max(stretch.first, Math.min(...ends))],
    line.stationIds[Math.min(stretch.last, Math.max(...ends))],
  ];
}

/** A closure cut down to the platform or the stretch where legs first meet it. */
export function partInTheWay(
  bundle: Bundle,
  closure: Closure,
  legs: readonly Leg[],
): Closure | null {
  const stationsMet = closure.effect === 'closed' ? closedEndOf : lostHopsOf;
  for (const leg of legs) {
    if (!coversLine(closure, leg.lineId)) continue;
    // A stored leg may be on a line that the bundle no longer has.
    const line = bundle.lines.find(({ id }) => id === leg.lineId);
    const stationIds = line ? stationsMet(leg, line, closure) : [];
    if (stationIds.length > 0) {
      return { ...closure, lineIds: [leg.lineId], stationIds };
    }
  }
  return null;
}

/**
 * Whether legs board or alight where a closure has closed, or ride where it has
 * suspended. Passing a closed station is no hindrance. A leg without clock
 * times is judged by place alone.
 */
export function isInTheWay(
  bundle: Bundle,
  closure: Closure,
  legs: readonly Leg[],
): boolean {
  return partInTheWay(bundle, closure, legs) !== null;
}

function shuttingPlatform<Given extends Closure>(
  closures: readonly Given[],
  line: Line,
  stationId: string,
): Given[] {
  const here = line.stationIds.indexOf(stationId);
  const closing: Given[] = [];
  const cutting: Given[] = [];
  let isCutBefore = here === 0;
  let isCutAfter = here === line.stationIds.length - 1;
  for (const closure of closures) {
    if (closedStations(closure, line).includes(stationId))
      closing.push(closure);
    const stretch = suspendedStretch(closure, line);
    if (!stretch || here < stretch.first || here > stretch.last) continue;
    cutting.push(closure);
    isCutBefore ||= here > stretch.first;
    isCutAfter ||= here < stretch.last;
  }
  return isCutBefore && isCutAfter ? closing.concat(cutting) : closing;
}

/**
 * The closures that leave a station without trains at a time: each of its
 * platforms is closed, or cut off both ways. None while any platform is served.
 */
export function closuresShutting<Given extends Closure>(
  bundle: Bundle,
  closures: readonly Given[],
  stationId: string,
  time: ServiceTime,
): Given[] {
  const holding = closures.filter((closure) => holdsAt(closure, time));
  if (holding.length === 0) return [];
  let shutting: Given[] = [];
  for (const lineId of findStation(bundle, stationId)?.lineIds ?? []) {
    const here = shuttingPlatform(holding, lineOf(bundle, lineId), stationId);
    if (here.length === 0) return [];
    shutting = shutting.concat(here);
  }
  return [...new Set(shutting)];
}
