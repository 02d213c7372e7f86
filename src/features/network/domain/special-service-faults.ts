import type { SpecialService } from './bundle';
import { type Faults, type Network, repeatFaults } from './bundle-fault';

/** Anything longer is the usual timetable, or a mistyped year. */
const MAX_DAYS = 366;
const DAY_MS = 86_400_000;

function serviceCause(
  { fromDate, untilDate, effect, lineIds, timetable }: SpecialService,
  timetabled: ReadonlySet<string>,
): string | undefined {
  const days = (Date.parse(untilDate) - Date.parse(fromDate)) / DAY_MS + 1;
  if (days < 1) return `it ends on ${untilDate}, before it starts`;
  if (days > MAX_DAYS) {
    return `its ${days} days are over the limit of ${MAX_DAYS}`;
  }
  const untimed = lineIds.find((id) => !timetabled.has(id));
  if (untimed) return `"${untimed}" is not a line with a timetable`;
  const stray = timetable.find(({ lineId }) => !lineIds.includes(lineId));
  if (stray) return `line ${stray.lineId} is not one of its lines`;
  if (effect === 'adds' && timetable.length === 0) return 'it adds no trains';
}

/** A line runs one timetable on a date. */
function clashCause(
  service: SpecialService,
  earlier: readonly SpecialService[],
): string | undefined {
  if (service.effect !== 'replaces') return undefined;
  for (const { id, effect, fromDate, untilDate, lineIds } of earlier) {
    if (effect !== 'replaces') continue;
    if (fromDate > service.untilDate || untilDate < service.fromDate) continue;
    const shared = lineIds.find((lineId) => service.lineIds.includes(lineId));
    if (shared) {
      return `${id} already replaces line ${shared} from ${fromDate} to ${untilDate}`;
    }
  }
}

/** Their dates and lines. Their trains are checked with the usual ones. */
export function* specialServiceFaults(network: Network): Faults {
  const services = network.specialServices ?? [];
  const ids = services.map(({ id }) => `the id "${id}"`);
  yield* repeatFaults(['specialServices'], ids);
  const timetabled = new Set(network.timetable.map(({ lineId }) => lineId));
  for (const [index, service] of services.entries()) {
    const path = ['specialServices', index];
    yield* repeatFaults([...path, 'lineIds'], service.lineIds);
    const cause =
      serviceCause(service, timetabled) ??
      clashCause(service, services.slice(0, index));
    if (cause) yield { path, cause };
  }
}
