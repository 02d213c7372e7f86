import type { Position } from '@/features/network/domain/distance';

import { byId } from '../lists';
import { TableError } from '../tables/table-error';
import { openOptionalTable, type RowOf } from '../tables/tables';
import { nameKey } from './street-name';

export type GivenName = RowOf<'street-names'> & {
  /** Tells which of several namesakes the aliases belong to. */
  readonly near: Position | undefined;
};

/** Each row of street-names.csv, under the key of every name that it covers. */
export function givenNames(
  folder: string,
  stations: readonly RowOf<'stations'>[],
): Map<string, GivenName> {
  const { file, rows } = openOptionalTable(folder, 'street-names');
  const stationsById = byId(stations);
  const byKey = new Map<string, GivenName>();
  for (const row of rows) {
    const given = { ...row, near: stationsById.get(row.aliases_near ?? '') };
    if (row.aliases_near && !given.near) {
      const cause = `unknown station "${row.aliases_near}"`;
      throw new TableError(file, row.row, cause);
    }
    for (const name of [row.name, ...(row.joins ?? [])]) {
      const twin = byKey.get(nameKey(name)) ?? given;
      if (twin !== given) {
        const cause = `row ${twin.row} already covers the name "${name}"`;
        throw new TableError(file, row.row, cause);
      }
      byKey.set(nameKey(name), given);
    }
  }
  return byKey;
}
