import type { Network } from '@/features/network/domain/bundle-fault';

import { dayTypesIn } from '../build/service-dates';
import { trainsOf } from '../build/stop-patterns';
import type { Train } from '../tables/train';
import { dateDoubts } from './date-doubts';
import { hopName, type LineStops, usualMinutes } from './directions';
import type { Doubts } from './doubt';
import { gapDoubts, type Occasion, oddTrainDoubts } from './timetable-doubts';
import { trackDoubts } from './track-doubts';

/** A line's usual minutes by each hop's name, from its trains or as stated. */
export function rideMinutes(
  { timetable, edges }: Network,
  { id }: LineStops,
): Map<string, number> {
  const minutes = usualMinutes(trainsOf(timetable, id));
  for (const edge of edges.filter(({ lineId }) => lineId === id)) {
    minutes.set(
      hopName(edge.fromStationId, edge.toStationId),
      edge.rideMinutes,
    );
  }
  return minutes;
}

function* lineDoubts(
  line: LineStops,
  trains: readonly Train[],
  occasion?: Occasion,
): Doubts {
  if (trains.length === 0) return;
  yield* gapDoubts(line, trains, occasion);
  yield* oddTrainDoubts(line, trains, occasion);
}

/** What is implausible in a sound network, judged by the rest of it. */
export function* networkDoubts(network: Network, today: string): Doubts {
  yield* dateDoubts(network, today);
  yield* trackDoubts(network, (line) => rideMinutes(network, line));
  const services = (network.specialServices ?? []).map((service) => ({
    ...service,
    dayTypes: dayTypesIn(network, service),
  }));
  for (const line of network.lines) {
    const usualTrains = trainsOf(network.timetable, line.id);
    yield* lineDoubts(line, usualTrains);
    for (const service of services) {
      const trains = trainsOf(service.timetable, line.id);
      yield* lineDoubts(line, trains, { ...service, usualTrains });
    }
  }
}
