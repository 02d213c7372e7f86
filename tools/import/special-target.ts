import { dayTypesIn } from '../build/service-dates';
import { withoutTrains } from '../build/special-lists';
import { guideLists } from '../build/guide-lists';
import type { Occasion } from '../review/timetable-doubts';
import type { LineRow } from '../tables/line-tables';
import { readServices } from '../tables/special-tables';
import { TableError } from '../tables/table-error';
import {
  readTimetable,
  timetableFile,
  timetableFolder,
} from '../tables/timetable-table';

/** The special service that workbooks are imported into. */
export interface SpecialTarget {
  readonly timetables: string;
  readonly labels: readonly string[];
  /** Throws for a line that the service is not about. */
  readonly occasionOn: (line: LineRow) => Occasion;
}

export function specialTarget(
  folder: string,
  lines: readonly LineRow[],
  id: string,
): SpecialTarget {
  const { file, rows } = readServices(folder, lines);
  const row = rows.find((service) => service.id === id);
  if (!row) {
    const cause = `it has no service "${id}". Add its row first, under the columns id, label_fa, label_en, from_date, until_date, effect, lines`;
    throw new TableError(file, null, cause);
  }
  if (row.effect === 'cancels' || row.until_date < row.from_date) {
    const cause = `${id} takes no trains: check its effect and its dates`;
    throw new TableError(file, row.row, cause);
  }
  const service = withoutTrains(row);
  const dayTypes = dayTypesIn(guideLists(folder), service);
  return {
    timetables: row.timetables,
    labels: [row.label_fa, row.label_en],
    occasionOn: (line) => {
      if (!row.lines.includes(line.id)) {
        const cause = `the workbook is line ${line.id}’s, which is not among the lines of ${id}`;
        throw new TableError(file, row.row, cause);
      }
      const usual = timetableFile(timetableFolder(folder), line.id);
      const usualTrains = readTimetable(usual, line.stationIds);
      return { ...service, dayTypes, usualTrains };
    },
  };
}
