import { formatServiceTime } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { DAY_TYPES } from '@/features/network/domain/day-type';
import {
  lineOf,
  stationOf,
  terminusTowards,
} from '@/features/network/domain/lookup';

import { type GtfsFiles, type GtfsRow, stopId } from './gtfs-files';

export function tripFiles(bundle: Bundle): GtfsFiles {
  const trips: GtfsRow[] = [
    ['route_id', 'service_id', 'trip_id', 'trip_headsign', 'direction_id'],
  ];
  const stopTimes: GtfsRow[] = [
    ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
  ];
  for (const { lineId, stationIds, offsets, starts } of bundle.timetable) {
    const line = lineOf(bundle, lineId);
    const towards = terminusTowards(line, stationIds[0], stationIds[1]);
    const direction = Number(towards === line.stationIds[0]);
    const end = stationOf(bundle, stationIds[stationIds.length - 1]);
    const stops = stationIds.map((id) => stopId(id, lineId));
    for (const dayType of DAY_TYPES) {
      for (const start of starts[dayType]) {
        const tripId = trips.length;
        trips.push([lineId, dayType, tripId, end.nameFa, direction]);
        stops.forEach((stop, at) => {
          const time = `${formatServiceTime(start + offsets[at])}:00`;
          stopTimes.push([tripId, time, time, stop, at + 1]);
        });
      }
    }
  }
  return { 'trips.txt': trips, 'stop_times.txt': stopTimes };
}
