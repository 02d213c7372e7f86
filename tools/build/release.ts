import { formatServiceTime } from '@/core/domain/minutes';

import { TableError } from '../tables/table-error';
import { openTable, type RowOf } from '../tables/tables';

export type Release = RowOf<'release'> & { readonly file: string };

export function readRelease(folder: string): Release {
  const { file, rows } = openTable(folder, 'release');
  if (rows.length !== 1) {
    const cause = 'it takes exactly one row under its header';
    throw new TableError(file, rows[1]?.row ?? null, cause);
  }
  const [release] = rows;
  try {
    const zone = new Intl.DateTimeFormat('en', { timeZone: release.time_zone });
    return { ...release, time_zone: zone.resolvedOptions().timeZone, file };
  } catch {
    const cause = `time_zone is "${release.time_zone}". Write an IANA name, like Asia/Tehran`;
    throw new TableError(file, release.row, cause);
  }
}

/** An ISO instant from a date and a time on the city's clocks. */
export function cityInstant(
  date: string,
  time: number,
  utcOffsetMinutes: number,
): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const offset = formatServiceTime(Math.abs(utcOffsetMinutes));
  return `${date}T${formatServiceTime(time)}:00${sign}${offset}`;
}
