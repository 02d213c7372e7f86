import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { SERVICE_EFFECTS } from '@/features/network/domain/bundle-schema';
import {
  PLACE_CATEGORIES,
  PLACE_KINDS,
} from '@/features/network/domain/place-category';
import { AREA_KINDS, ROAD_CLASSES } from '@/features/network/domain/road-class';

import {
  blankOr,
  codeCell,
  dateCell,
  decimalCell,
  idCell,
  listOf,
  nameCell,
  oneOf,
  textsCell,
  textCell,
  wholeCell,
  yesNoCell,
} from './cells';
import { readTable, type Row } from './read-table';
import { linesCell, ringsCell } from './shape-cells';
import { TableError } from './table-error';

const names = { name_fa: nameCell, name_en: nameCell };
const labels = { label_fa: textCell, label_en: textCell };
const position = { lat: decimalCell, lng: decimalCell };

/** Each table's columns, by its file's name. */
const TABLES = {
  release: z.object({
    version: wholeCell,
    published: dateCell,
    city_fa: nameCell,
    city_en: nameCell,
    time_zone: textCell,
    utc_offset_minutes: wholeCell,
    holidays_until: dateCell,
  }),
  lines: z.object({
    id: idCell,
    number: wholeCell,
    ...names,
    colour: codeCell.transform((hex) => hex.toUpperCase().replace(/^#?/, '#')),
    suburban: yesNoCell,
  }),
  'line-stations': z.object({
    line: idCell,
    order: decimalCell,
    station: idCell,
    ride_minutes: blankOr(wholeCell),
  }),
  'timetable-dates': z.object({ line: idCell, date: blankOr(dateCell) }),
  'special-services': z.object({
    id: idCell,
    ...labels,
    from_date: dateCell,
    until_date: dateCell,
    effect: oneOf([...SERVICE_EFFECTS, 'cancels']),
    lines: listOf(idCell),
    folder: blankOr(idCell).optional(),
  }),
  transfers: z.object({
    station: idCell,
    from_line: idCell,
    to_line: idCell,
    walk_minutes: wholeCell,
  }),
  stations: z.object({
    id: idCell,
    ...names,
    address_fa: textCell,
    address_en: textCell,
    address_approximate: yesNoCell,
    ...position,
    facilities: listOf(idCell),
  }),
  aliases: z.object({ station: idCell, alias: textCell }),
  'workbook-names': z.object({ station: idCell, name: textCell }),
  facilities: z.object({
    code: idCell,
    ...labels,
    icon: textCell.toLowerCase(),
    counts_as: blankOr(idCell),
  }),
  holidays: z.object({ date: dateCell, ...labels, expected: yesNoCell }),
  places: z.object({
    id: idCell,
    name: textCell,
    name_en: blankOr(textCell).optional(),
    aliases: blankOr(textsCell).optional(),
    kind: blankOr(oneOf(PLACE_KINDS)).optional(),
    category: oneOf(PLACE_CATEGORIES),
    ...position,
  }),
  'bus-routes': z.object({
    station: idCell,
    number: codeCell,
    from: textCell,
    to: textCell,
  }),
  'taxi-routes': z.object({
    station: idCell,
    destination: textCell,
    destination_en: blankOr(textCell).optional(),
    pickup_note: textCell,
    pickup_note_en: blankOr(textCell).optional(),
    reported_on: dateCell,
  }),
  'riding-facts': z.object({ ...names, ...labels, reported_on: dateCell }),
  entrances: z.object({ station: idCell, ...position }),
  streets: z.object({
    name: blankOr(nameCell),
    class: oneOf(ROAD_CLASSES),
    wkt: linesCell,
  }),
  'street-names': z.object({
    name: nameCell,
    name_en: blankOr(nameCell),
    aliases: blankOr(textsCell).optional(),
    aliases_near: blankOr(idCell).optional(),
    joins: blankOr(textsCell).optional(),
  }),
  areas: z.object({ kind: oneOf(AREA_KINDS), wkt: ringsCell }),
  'street-source': z.object({ as_of: dateCell, ...labels }),
  credits: z.object(labels),
};

export type TableName = keyof typeof TABLES;
export type RowOf<Name extends TableName> = Row<(typeof TABLES)[Name]>;

export interface Table<Item extends { row: number }> {
  readonly file: string;
  readonly rows: readonly Item[];
}

export function openTable<Name extends TableName>(
  folder: string,
  name: Name,
): Table<RowOf<Name>> {
  const file = join(folder, `${name}.csv`);
  return { file, rows: readTable(file, TABLES[name]) };
}

/** A table that is not there has no rows. */
export function openOptionalTable<Name extends TableName>(
  folder: string,
  name: Name,
): Table<RowOf<Name>> {
  const file = join(folder, `${name}.csv`);
  return existsSync(file) ? openTable(folder, name) : { file, rows: [] };
}

export function onlyRow<Item extends { row: number }>({
  file,
  rows,
}: Table<Item>): Item {
  if (rows.length === 1) return rows[0];
  const cause = 'it takes exactly one row under its header';
  throw new TableError(file, rows[1]?.row ?? null, cause);
}

/** Groups a table's rows under known ids, and refuses a row with another. */
export function rowsUnder<
  Column extends string,
  Item extends { row: number } & Record<Column, string>,
>(
  { file, rows }: Table<Item>,
  column: Column,
  known: readonly { id: string }[],
): (id: string) => Item[] {
  const groups = new Map(known.map(({ id }) => [id, [] as Item[]]));
  for (const item of rows) {
    const group = groups.get(item[column]);
    if (!group) {
      const cause = `unknown ${column} "${item[column]}"`;
      throw new TableError(file, item.row, cause);
    }
    group.push(item);
  }
  return (id) => groups.get(id) ?? [];
}

export function refuseRepeats<Item extends { row: number }>(
  { file, rows }: Table<Item>,
  column: keyof Item & string,
): void {
  const seen = new Map<unknown, number>();
  for (const item of rows) {
    const twin = seen.get(item[column]);
    if (twin) {
      const cause = `row ${twin} has the same ${column}, "${String(item[column])}"`;
      throw new TableError(file, item.row, cause);
    }
    seen.set(item[column], item.row);
  }
}
