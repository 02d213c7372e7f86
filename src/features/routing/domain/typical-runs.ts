import type { Minutes } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle, StopPattern } from '@/features/network/domain/bundle';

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
 * Every line's edges, as an all-stops run each way that keeps no timetable. An
 * edge takes as long as the line's median ordinary Saturday-to-Wednesday train,
 * unless the line has no timetable and states it. Validation vouches that every
 * edge has one or the other.
 */
export const typicalRuns = oncePer((bundle: Bundle): readonly Run[] =>
  bundle.lines.flatMap(({ id: lineId, stationIds: outward }) => {
    const edges = bundle.edges.filter((edge) => edge.lineId === lineId);
    const patterns = bundle.timetable.filter(
      (pattern) => pattern.lineId === lineId && !pattern.express,
    );
    const rideMinutes = (fromId: string, toId: string): Minutes =>
      edges.find(
        (edge) => edge.fromStationId === fromId && edge.toStationId === toId,
      )?.rideMinutes ?? medianRide(patterns, fromId, toId);

    return [outward, [...outward].reverse()].map((stationIds) => {
      const offsets = [0];
      for (let i = 1; i < stationIds.length; i++) {
        offsets[i] =
          offsets[i - 1] + rideMinutes(stationIds[i - 1], stationIds[i]);
      }
      return { lineId, stationIds, offsets, starts: null, patternIndex: null };
    });
  }),
);
