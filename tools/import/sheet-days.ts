import { DAY_TYPES, type DayType } from '@/features/network/domain/day-type';

import { TableError } from '../tables/table-error';
import { isDuration } from './cell-kinds';
import type { TitleReader } from './read-title';
import type { Sheet, SheetCell } from './read-workbook';

const ADVICE =
  'Write days as شنبه تا چهارشنبه, شنبه تا پنجشنبه, پنجشنبه or جمعه و تعطیلات, and delete what changes no train';

const holdsAll = (all: readonly DayType[], some: readonly DayType[]): boolean =>
  some.every((day) => all.includes(day));

interface Title extends SheetCell {
  readonly days: readonly DayType[];
}

/** The one title that names days, if any does. */
function daysTitle(
  source: string,
  cells: readonly SheetCell[],
  read: TitleReader,
): Title | undefined {
  const [title, ...others] = cells
    .filter((cell) => !isDuration(cell))
    .map((cell) => {
      const days = read(String(cell.value));
      if (days.isOk()) return { ...cell, days: days.value };
      const cause = `${days.error} in the title "${cell.value}". ${ADVICE}`;
      throw new TableError(source, cell.address, cause);
    })
    .filter(({ days }) => days.length > 0);
  const other = others.find(({ days }) => days.join() !== title.days.join());
  if (!other) return title;
  const cause = `this title says ${other.days.join(' and ')}, but ${title.address} says ${title.days.join(' and ')}`;
  throw new TableError(source, other.address, cause);
}

/** The operator copies sheets without mending their titles. */
function isCopied(
  title: Title,
  book: readonly Sheet[],
  read: TitleReader,
): boolean {
  return book.some(({ name, rows }) => {
    const days = read(name).unwrapOr([]);
    return (
      days.length > 0 &&
      holdsAll(title.days, days) &&
      rows.some(({ cells }) => cells.some((it) => it.value === title.value))
    );
  });
}

/**
 * The days that a sheet's trains run: those of its name, to which its title may
 * add. The note says what had to be assumed.
 */
export function sheetDays(
  { source, name }: Sheet,
  titleCells: readonly SheetCell[],
  book: readonly Sheet[],
  read: TitleReader,
): { days: readonly DayType[]; note?: string } {
  const named = read(name);
  if (named.isErr()) {
    const cause = `${named.error} in the sheet’s name. ${ADVICE}`;
    throw new TableError(source, null, cause);
  }
  const days = named.value;
  const title = daysTitle(source, titleCells, read);
  if (!title) {
    if (days.length > 0) return { days };
    return { days: DAY_TYPES, note: 'it names no days, so it runs daily' };
  }
  if (holdsAll(title.days, days)) return { days: title.days };
  if (isCopied(title, book, read)) {
    const note = `its title in ${title.address} is another sheet’s, so its name decides: ${days.join(' and ')}`;
    return { days, note };
  }
  const cause = `the title says ${title.days.join(' and ')}, but the sheet’s name says ${days.join(' and ')}`;
  throw new TableError(source, title.address, cause);
}
