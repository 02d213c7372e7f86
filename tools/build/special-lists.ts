import type { Bundle, SpecialService } from '@/features/network/domain/bundle';

import type { LineRow } from '../tables/line-tables';
import { readServices, type ServiceRow } from '../tables/special-tables';
import { TableError } from '../tables/table-error';
import { timetableFile } from '../tables/timetable-table';
import { fromTable } from './origins';
import { patternsIn } from './stop-patterns';

/** A bundle says "cancels" as a replacement with no trains. */
export function withoutTrains(service: ServiceRow): SpecialService {
  return {
    id: service.id,
    labelFa: service.label_fa,
    labelEn: service.label_en,
    fromDate: service.from_date,
    untilDate: service.until_date,
    effect: service.effect === 'adds' ? 'adds' : 'replaces',
    lineIds: service.lines,
    timetable: [],
  };
}

/** A forgotten table must not stop a line, so having no trains has its own word. */
function trainsCause(
  { effect, lines, timetables }: ServiceRow,
  timetable: SpecialService['timetable'],
): string | undefined {
  if (effect === 'cancels') {
    if (timetable.length === 0) return undefined;
    return `it cancels every train, but ${timetables} holds some. Write replaces, or delete them`;
  }
  const bare = lines.find((id) => !timetable.some((it) => it.lineId === id));
  return (
    bare &&
    `line ${bare} has no trains in ${timetableFile(timetables, bare)}. If none are to run, give the line a row whose effect is cancels`
  );
}

/** Left out when there are none. */
export function specialLists(
  folder: string,
  lines: readonly LineRow[],
): Pick<Bundle, 'specialServices'> {
  const services = readServices(folder, lines);
  if (services.rows.length === 0) return {};
  const specialServices = fromTable(services, (service) => {
    const own = lines.filter(({ id }) => service.lines.includes(id));
    const timetable = patternsIn(service.timetables, own, true);
    const cause = trainsCause(service, timetable);
    if (cause) throw new TableError(services.file, service.row, cause);
    return { ...withoutTrains(service), timetable };
  });
  return { specialServices };
}
