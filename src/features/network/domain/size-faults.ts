import type { Faults, Network } from './bundle-fault';
import { DAY_TYPES } from './day-type';

const MAX_ENTRIES = {
  lines: 200,
  stations: 3000,
  timetable: 5000,
  specialServices: 200,
  edges: 20_000,
  transfers: 20_000,
  holidays: 2000,
  facilities: 200,
  places: 30_000,
  taxiRoutes: 20_000,
  busRoutes: 20_000,
  ridingFacts: 100,
  entrances: 20_000,
  credits: 100,
} as const;

const MAX_ENTRIES_IN_ANY_LIST = 30_000;
const MAX_ENTRIES_IN_ALL = 300_000;
const MAX_STOP_TIMES = 5_000_000;

/** The schema keeps an issue for each bad entry, which could fill the memory. */
function nestedSizeCause(json: object): string | undefined {
  const pending = [json];
  let total = 0;
  for (let next = pending.pop(); next; next = pending.pop()) {
    const length = Array.isArray(next) ? next.length : 0;
    total += length;
    if (length > MAX_ENTRIES_IN_ANY_LIST) {
      return `a list of ${length} entries is over the limit of ${MAX_ENTRIES_IN_ANY_LIST}`;
    }
    if (total > MAX_ENTRIES_IN_ALL) {
      return `the lists are over the limit of ${MAX_ENTRIES_IN_ALL} entries in all`;
    }
    for (const value of Object.values(next)) {
      if (typeof value === 'object' && value !== null) pending.push(value);
    }
  }
}

/** Counts the lists before the schema reads them, so that a refusal is quick. */
export function* listSizeFaults(json: Record<string, unknown>): Faults {
  for (const [name, limit] of Object.entries(MAX_ENTRIES)) {
    const list = json[name];
    if (!Array.isArray(list) || list.length <= limit) continue;
    const cause = `${list.length} entries are over the limit of ${limit}`;
    yield { path: [name], cause };
  }
  const cause = nestedSizeCause(json);
  if (cause) yield { path: [], cause };
}

/** The usual trains and the special ones count together. */
export function* stopTimeFaults(network: Network): Faults {
  const patterns = [network, ...(network.specialServices ?? [])].flatMap(
    ({ timetable }) => timetable,
  );
  if (patterns.length > MAX_ENTRIES.timetable) {
    const cause = `${patterns.length} stop patterns are over the limit of ${MAX_ENTRIES.timetable}`;
    yield { path: ['timetable'], cause };
  }
  let count = 0;
  for (const { stationIds, starts } of patterns) {
    for (const day of DAY_TYPES)
      count += stationIds.length * starts[day].length;
  }
  if (count <= MAX_STOP_TIMES) return;
  const cause = `${count} stop times are over the limit of ${MAX_STOP_TIMES}`;
  yield { path: ['timetable'], cause };
}
