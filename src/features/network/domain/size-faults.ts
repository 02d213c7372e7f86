import type { Faults, Network } from './bundle-fault';
import { DAY_TYPES } from './day-type';

export const MAX_ENTRIES = {
  lines: 200,
  stations: 3000,
  timetable: 5000,
  edges: 20_000,
  transfers: 20_000,
  holidays: 2000,
  facilities: 200,
  places: 50_000,
  taxiRoutes: 20_000,
  busRoutes: 20_000,
  credits: 100,
} as const;

const MAX_STOP_TIMES = 5_000_000;

/** Counts the lists without reading them, so that a refusal is quick. */
export function* listSizeFaults(json: Record<string, unknown>): Faults {
  for (const [name, limit] of Object.entries(MAX_ENTRIES)) {
    const list = json[name];
    if (!Array.isArray(list) || list.length <= limit) continue;
    const cause = `${list.length} entries are over the limit of ${limit}`;
    yield { path: [name], cause };
  }
}

export function* stopTimeFaults({ timetable }: Network): Faults {
  let count = 0;
  for (const { stationIds, starts } of timetable) {
    for (const day of DAY_TYPES)
      count += stationIds.length * starts[day].length;
  }
  if (count <= MAX_STOP_TIMES) return;
  const cause = `${count} stop times are over the limit of ${MAX_STOP_TIMES}`;
  yield { path: ['timetable'], cause };
}
