import { formatServiceTime } from '@/core/domain/minutes';
import type { Bundle, StopPattern } from '@/features/network/domain/bundle';
import {
  lineOf,
  stationOf,
  terminusTowards,
} from '@/features/network/domain/lookup';

import { columns, type GtfsFiles, type GtfsRow, stopId } from './gtfs-files';
import type { GtfsService } from './gtfs-services';

interface Trip {
  readonly pattern: StopPattern;
  readonly serviceId: string;
  readonly start: number;
}

function tripRow(bundle: Bundle, trip: Trip, index: number): GtfsRow {
  const { lineId, stationIds } = trip.pattern;
  const line = lineOf(bundle, lineId);
  const towards = terminusTowards(line, stationIds[0], stationIds[1]);
  const direction = Number(towards === line.stationIds[0]);
  const end = stationOf(bundle, stationIds[stationIds.length - 1]);
  return [lineId, trip.serviceId, index + 1, end.nameFa, direction];
}

/** Made as they are written, since there may be millions. */
function* stopTimeRows(trips: readonly Trip[]): Generator<GtfsRow> {
  yield columns('trip_id arrival_time departure_time stop_id stop_sequence');
  for (const [index, { pattern, start }] of trips.entries()) {
    for (const [at, id] of pattern.stationIds.entries()) {
      const time = `${formatServiceTime(start + pattern.offsets[at])}:00`;
      yield [index + 1, time, time, stopId(id, pattern.lineId), at + 1];
    }
  }
}

export function tripFiles(
  bundle: Bundle,
  services: readonly GtfsService[],
): GtfsFiles {
  const trips = services.flatMap(({ id: serviceId, dayType, patterns }) =>
    patterns.flatMap((pattern) =>
      pattern.starts[dayType].map((start) => ({ pattern, serviceId, start })),
    ),
  );
  return {
    'trips.txt': [
      columns('route_id service_id trip_id trip_headsign direction_id'),
      ...trips.map((trip, index) => tripRow(bundle, trip, index)),
    ],
    'stop_times.txt': stopTimeRows(trips),
  };
}
