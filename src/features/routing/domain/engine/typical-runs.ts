import type { Minutes } from '@/core/domain/minutes';
import type {
  Bundle,
  Line,
  StopPattern,
} from '@/features/network/domain/bundle';

import { createRun } from './run';
import type { Run } from './run';

/** The upper middle run time of the trains that go straight from one to the other. */
function medianRide(
  patterns: readonly StopPattern[],
  fromId: string,
  toId: string,
): Minutes {
  const samples: { minutes: Minutes; trains: number }[] = [];
  let total = 0;
  for (const { stationIds, offsets, starts } of patterns) {
    const from = stationIds.indexOf(fromId);
    if (from < 0 || stationIds[from + 1] !== toId) continue;
    const trains = starts.SAT_WED.length;
    samples.push({ minutes: offsets[from + 1] - offsets[from], trains });
    total += trains;
  }
  let counted = 0;
  for (const sample of samples.sort((a, b) => a.minutes - b.minutes)) {
    counted += sample.trains;
    if (counted > total / 2) return sample.minutes;
  }
  throw new Error(`No ordinary train runs from "${fromId}" to "${toId}"`);
}

/**
 * A line's edges, as an all-stops run each way that keeps no timetable. An edge
 * takes as long as the line's median ordinary Saturday-to-Wednesday train,
 * unless the line has no timetable and states it. Validation vouches that every
 * edge has one or the other.
 */
export function typicalRuns(bundle: Bundle, line: Line): Run[] {
  const edges = bundle.edges.filter(({ lineId }) => lineId === line.id);
  const patterns = bundle.timetable.filter(
    ({ lineId, express }) => lineId === line.id && !express,
  );
  const rideMinutes = (fromId: string, toId: string): Minutes =>
    edges.find(
      (edge) => edge.fromStationId === fromId && edge.toStationId === toId,
    )?.rideMinutes ?? medianRide(patterns, fromId, toId);

  return [line.stationIds, [...line.stationIds].reverse()].map((stationIds) => {
    const offsets = [0];
    for (let i = 1; i < stationIds.length; i++) {
      offsets[i] =
        offsets[i - 1] + rideMinutes(stationIds[i - 1], stationIds[i]);
    }
    return createRun(line, { stationIds, offsets, express: false }, null);
  });
}
