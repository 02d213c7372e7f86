import { Result } from 'neverthrow';

import { formatServiceTime } from '@/core/domain/minutes';

import { TableError } from '../tables/table-error';
import { onlyRow, openTable, type RowOf } from '../tables/tables';

export type Release = RowOf<'release'> & { readonly file: string };

const zoneNamed = Result.fromThrowable(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

/** Reads the minutes from "1/6/2027, GMT+03:30". */
function offsetOn(date: string, zone: Intl.DateTimeFormat): number {
  const noon = zone.format(new Date(`${date}T12:00Z`));
  const [, sign, hours, minutes] = /GMT(.)(\d\d):(\d\d)/.exec(noon) ?? [];
  if (!sign) return 0;
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
}

export function readRelease(folder: string): Release {
  const table = openTable(folder, 'release');
  const { file } = table;
  const release = onlyRow(table);
  const zone = zoneNamed(release.time_zone).unwrapOr(null);
  if (!zone) {
    const cause = `time_zone is "${release.time_zone}". Write an IANA name, like Asia/Tehran`;
    throw new TableError(file, release.row, cause);
  }
  const offset = offsetOn(release.published, zone);
  if (offset !== release.utc_offset_minutes) {
    const cause = `utc_offset_minutes is ${release.utc_offset_minutes}, but on ${release.published} it is ${offset} in ${release.time_zone}`;
    throw new TableError(file, release.row, cause);
  }
  return { ...release, time_zone: zone.resolvedOptions().timeZone, file };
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
