import { openTable, type RowOf, rowsUnder, type Table } from '../tables/tables';
import { lettersOf } from './letters-of';

/** The stations that a whole cell may name, the likeliest first. */
export type StationsNamed = (text: string) => readonly string[];

/** Honorifics, such as (ره), and "dispatch from" or "arrival" before a name. */
const TRIMMINGS = /\( ?(ره|ع|عج|س|ص) ?\)|^(اعزام از|در[یي]افت) /g;

const keyOf = (name: string): string => lettersOf(name.replace(TRIMMINGS, ''));

export function readStationNames(
  folder: string,
  stations: Table<RowOf<'stations'>>,
): StationsNamed {
  const spellings = openTable(folder, 'workbook-names');
  const aliases = openTable(folder, 'aliases');
  rowsUnder(spellings, 'station', stations.rows);
  const named = new Map<string, string[]>();
  const add = (name: string, id: string): void => {
    const key = keyOf(name);
    if (key) named.set(key, [...(named.get(key) ?? []), id]);
  };
  for (const { name, station } of spellings.rows) add(name, station);
  for (const { id, name_fa, name_en } of stations.rows) {
    for (const name of [name_fa, name_en, id]) add(name, id);
  }
  for (const { alias, station } of aliases.rows) add(alias, station);
  return (text) => named.get(keyOf(text)) ?? [];
}
