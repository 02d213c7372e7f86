import { wordsOf } from '@/features/search/domain/fold-text';

import { groupBy } from '../lists';
import { openTable, type RowOf, rowsUnder, type Table } from '../tables/tables';
import { lettersOf } from './letters-of';

export interface StationNames {
  /** The stations that a whole cell may name, the likeliest first. */
  readonly named: (text: string) => readonly string[];
  /** A station's names, and their words, to which titles shorten them. */
  readonly inTitles: (stationId: string) => readonly string[];
}

/** Honorifics, such as (ره), and "dispatch from" or "arrival" before a name. */
const TRIMMINGS = /\( ?(ره|ع|عج|س|ص) ?\)|^(اعزام از|در[یي]افت) /g;

const keyOf = (name: string): string => lettersOf(name.replace(TRIMMINGS, ''));

export function readStationNames(
  folder: string,
  stations: Table<RowOf<'stations'>>,
): StationNames {
  const spellings = openTable(folder, 'workbook-names');
  rowsUnder(spellings, 'station', stations.rows);
  const official = [
    ...spellings.rows,
    ...stations.rows.flatMap(({ id, name_fa, name_en }) =>
      [name_fa, name_en, id].map((name) => ({ name, station: id })),
    ),
  ];
  const aliases = openTable(folder, 'aliases').rows.map(
    ({ alias, station }) => ({ name: alias, station }),
  );
  const byKey = groupBy([...official, ...aliases], ({ name }) => keyOf(name));
  byKey.delete('');
  const byStation = groupBy(official, ({ station }) => station);
  return {
    named: (text) => byKey.get(keyOf(text))?.map((it) => it.station) ?? [],
    inTitles: (id) =>
      byStation.get(id)?.flatMap(({ name }) => [name, ...wordsOf(name)]) ?? [],
  };
}
