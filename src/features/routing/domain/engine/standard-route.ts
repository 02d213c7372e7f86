import { holdsAt } from '../closure';
import type { Closure } from '../closure';
import { partInTheWay } from '../closures-met';
import type { Leg, StandardRoute } from '../journey';
import type { TripRequest } from '../request';
import { FOREVER } from '../rules';
import { untimedJourney } from './describe-journey';
import { dijkstra } from './dijkstra';
import type { Indexes } from './indexes';
import { bestJourney } from './journeys';
import { byLine, withObstacles } from './obstacles';

/** A platform or a stretch to go round, and the closure that it is part of. */
interface Detour {
  readonly part: Closure;
  readonly closure: Closure;
}

function routeRound(
  { bundle, platforms, lineGraph }: Indexes,
  { from: [start], to: [end], extraMinutes = 0 }: TripRequest,
  detours: readonly Detour[],
): StandardRoute | null {
  const parts = detours.map(({ part }) => ({
    ...part,
    from: -FOREVER,
    until: FOREVER,
  }));
  const graph = withObstacles(
    lineGraph(),
    byLine(bundle.lines, platforms, parts),
    'forward',
  );
  const origins = platforms.at(start.stationId);
  const found = dijkstra(
    graph,
    origins,
    platforms.at(end.stationId),
    extraMinutes,
  );
  if (!found) return null;
  const journey = untimedJourney(
    bundle,
    lineGraph(),
    found.route,
    extraMinutes,
  );
  return { minutes: start.minutes + found.minutes + end.minutes, journey };
}

/** Where a route's trains at the time asked would first meet one of `others`. */
function nextDetour(
  indexes: Indexes,
  request: TripRequest,
  along: readonly Leg[],
  waitedOut: readonly Closure[],
  others: readonly Closure[],
): Detour | null {
  const { bundle } = indexes;
  const onRoute = others.filter((it) => partInTheWay(bundle, it, along));
  if (onRoute.length === 0) return null;
  const timed = bestJourney(indexes, {
    ...request,
    closures: waitedOut,
    along,
  });
  for (const closure of onRoute) {
    // With no trains to go by, the time asked stands for the whole route.
    if (!timed && !holdsAt(closure, request.when.time)) continue;
    const part = partInTheWay(bundle, closure, timed?.legs ?? along);
    if (part) return { part, closure };
  }
  return null;
}

/**
 * Dijkstra has no clock, so the timetable tells it which closures matter: it is
 * run again without each platform or stretch where the route's trains would
 * meet one. A closure with no way round stays on the route, to be waited out.
 */
export function standardRoute(
  indexes: Indexes,
  request: TripRequest,
): StandardRoute | null {
  if (request.from[0].stationId === request.to[0].stationId) return null;
  let others = request.closures ?? [];
  let waitedOut: Closure[] = [];
  let detours: Detour[] = [];
  for (;;) {
    const route = routeRound(indexes, request, detours);
    if (route) {
      const { legs } = route.journey;
      const detour = nextDetour(indexes, request, legs, waitedOut, others);
      if (!detour) return route;
      detours.push(detour);
    } else {
      if (detours.length === 0) return null;
      const { closure } = detours[detours.length - 1];
      waitedOut = [...waitedOut, closure];
      others = others.filter((other) => other !== closure);
      detours = detours.filter((detour) => detour.closure !== closure);
    }
  }
}
