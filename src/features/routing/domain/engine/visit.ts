import type { ServiceTime } from '@/core/domain/minutes';

import type { Passage } from './passage';
import type { Platform } from './platforms';
import type { RouteLeg } from './route';
import type { Stop } from './stop-graph';

/** Being on a platform at a time, and how one came there. */
export interface Visit {
  readonly platform: Platform;
  readonly time: ServiceTime;
  /** The train that led here; null at the origin. */
  readonly by: Boarding | null;
  /** Where that train was left. */
  readonly alight: Stop | null;
}

export interface Boarding {
  readonly from: Visit;
  readonly stop: Stop;
  /** When this train left the first stop of its run. */
  readonly start: ServiceTime;
  readonly passage: Passage;
}

/** The legs that led to a visit, each turned round, and the last one first. */
export function retrace(arrival: Visit): RouteLeg[] {
  const legs: RouteLeg[] = [];
  for (let at = arrival; at.by && at.alight; at = at.by.from) {
    legs.push({ from: at.alight.platform, to: at.by.stop.platform });
  }
  return legs;
}
