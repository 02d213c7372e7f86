import type { Minutes } from '@/core/domain/minutes';

import type { Leg } from '../journey';
import { SAME_LINE_CHANGE } from '../rules';
import type { Platform, Platforms } from './platforms';

/** Where to board and where to alight for each leg, with no trains chosen. */
export type Route = readonly RouteLeg[];

export interface RouteLeg {
  readonly from: Platform;
  readonly to: Platform;
}

/**
 * The route of some legs. It stops short at one that the network cannot have:
 * stored legs may be older than the bundle.
 */
export function routeAlong(platforms: Platforms, legs: readonly Leg[]): Route {
  const route: RouteLeg[] = [];
  for (let i = 0; i < legs.length; i++) {
    const { lineId, fromStationId, toStationId } = legs[i];
    const from = platforms.find(fromStationId, lineId);
    const to = platforms.find(toStationId, lineId);
    if (!from || !to) break;
    route.push({ from, to });
  }
  return route;
}

/** The change that leads into one leg of a route; 0 for the first. */
export function walkBefore(
  route: Route,
  leg: number,
  extraMinutes: Minutes,
): Minutes {
  if (leg === 0) return 0;
  const { walks } = route[leg - 1].to;
  for (let i = 0; i < walks.length; i++) {
    if (walks[i].to === route[leg].from) return walks[i].minutes + extraMinutes;
  }
  return SAME_LINE_CHANGE + extraMinutes;
}
