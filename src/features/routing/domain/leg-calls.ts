import type { Bundle } from '@/features/network/domain/bundle';

import type { Call, Leg } from './journey';
import { platformOf, platformsOf } from './platforms';
import type { Run } from './run';
import { lineGraph } from './standard-route';
import { ridesAlong } from './stop-graph';

function runOf(bundle: Bundle, leg: Leg): Pick<Run, 'stationIds' | 'offsets'> {
  if (leg.patternIndex !== null) return bundle.timetable[leg.patternIndex];
  const platforms = platformsOf(bundle);
  return ridesAlong(lineGraph(bundle), {
    from: platformOf(platforms, leg.fromStationId, leg.lineId),
    to: platformOf(platforms, leg.toStationId, leg.lineId),
  })[0].board.run;
}

/** Each stop of a leg with its time, from boarding to alighting, both included. */
export function legCalls(bundle: Bundle, leg: Leg): Call[] {
  const { stationIds, offsets } = runOf(bundle, leg);
  const first = stationIds.indexOf(leg.fromStationId);
  return stationIds.slice(first, first + leg.stops + 1).map((stationId, i) => ({
    stationId,
    time:
      leg.depart === null
        ? null
        : leg.depart + offsets[first + i] - offsets[first],
  }));
}
