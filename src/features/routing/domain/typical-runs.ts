import type { Minutes } from '@/core/domain/minutes';
import { oncePer } from '@/core/domain/once-per';
import type { Bundle, Line } from '@/features/network/domain/bundle';
import { DAY_TYPES } from '@/features/network/domain/day-type';

import type { Run } from './run';

/** How many trains take so long from one station to the next. */
interface Sample {
  readonly minutes: Minutes;
  readonly ordinaryTrains: number;
  readonly allTrains: number;
}

const edgeKey = (lineId: string, fromId: string, toId: string): string =>
  `${lineId} ${fromId} ${toId}`;

/** The upper middle value; undefined when there are no trains to count. */
function medianMinutes(
  samples: readonly Sample[],
  trains: 'ordinaryTrains' | 'allTrains',
): Minutes | undefined {
  const total = samples.reduce((sum, sample) => sum + sample[trains], 0);
  let counted = 0;
  return [...samples]
    .sort((a, b) => a.minutes - b.minutes)
    .find((sample) => (counted += sample[trains]) > total / 2)?.minutes;
}

/**
 * Each edge takes the median of the all-stops Saturday-to-Wednesday trains, or
 * of all trains where none of those runs. A line with no timetable states it.
 */
function rideMinutesByEdge(bundle: Bundle): Map<string, Minutes | undefined> {
  const samples = new Map<string, Sample[]>();
  for (const pattern of bundle.timetable) {
    const { lineId, stationIds, offsets, starts } = pattern;
    const ordinaryTrains = pattern.express ? 0 : starts.SAT_WED.length;
    const allTrains = DAY_TYPES.reduce((n, day) => n + starts[day].length, 0);
    for (let i = 1; i < stationIds.length; i++) {
      const key = edgeKey(lineId, stationIds[i - 1], stationIds[i]);
      const minutes = offsets[i] - offsets[i - 1];
      const sample = { minutes, ordinaryTrains, allTrains };
      samples.set(key, [...(samples.get(key) ?? []), sample]);
    }
  }
  const rideMinutes = new Map<string, Minutes | undefined>();
  samples.forEach((ofEdge, key) =>
    rideMinutes.set(
      key,
      medianMinutes(ofEdge, 'ordinaryTrains') ??
        medianMinutes(ofEdge, 'allTrains'),
    ),
  );
  for (const edge of bundle.edges) {
    const key = edgeKey(edge.lineId, edge.fromStationId, edge.toStationId);
    rideMinutes.set(key, edge.rideMinutes);
  }
  return rideMinutes;
}

/** Joins a line's edges in one direction. A gap in them starts a new run. */
function joinEdges(
  { id: lineId }: Line,
  stationIds: readonly string[],
  rideMinutes: ReadonlyMap<string, Minutes | undefined>,
): Run[] {
  const chains: { stationIds: string[]; offsets: Minutes[] }[] = [];
  let offset = 0;
  stationIds.forEach((stationId, i) => {
    const ride = rideMinutes.get(edgeKey(lineId, stationIds[i - 1], stationId));
    if (ride === undefined) chains.push({ stationIds: [], offsets: [] });
    offset = ride === undefined ? 0 : offset + ride;
    chains[chains.length - 1].stationIds.push(stationId);
    chains[chains.length - 1].offsets.push(offset);
  });
  return chains
    .filter((chain) => chain.stationIds.length > 1)
    .map((chain) => ({ lineId, ...chain, starts: null, patternIndex: null }));
}

/** Every line's edges, as an all-stops run each way that keeps no timetable. */
export const typicalRuns = oncePer((bundle: Bundle): readonly Run[] => {
  const rideMinutes = rideMinutesByEdge(bundle);
  return bundle.lines.flatMap((line) => [
    ...joinEdges(line, line.stationIds, rideMinutes),
    ...joinEdges(line, [...line.stationIds].reverse(), rideMinutes),
  ]);
});
