import { utils } from '@e965/xlsx';

import { TableError } from '../tables/table-error';
import { type Call, onServiceDay, type Train } from '../tables/train';
import {
  holdsDate,
  isCount,
  isDash,
  isDaytime,
  isDuration,
  isExpressMark,
  timeIn,
} from './cell-kinds';
import type { SheetCell, SheetRow } from './read-workbook';
import type { Header } from './sheet-header';

function callIn(source: string, cell: SheetCell, stationId: string): Call {
  const time = timeIn(cell);
  const refuse = (cause: string): never => {
    throw new TableError(source, cell.address, cause);
  };
  if (cell.isHidden) {
    refuse('its row or column is hidden. Unhide it to import it, or delete it');
  }
  if (holdsDate(cell)) {
    refuse(
      'it holds a date, and a timetable holds only times. =MOD(cell, 1) gives the time alone',
    );
  }
  return time === null
    ? refuse(`"${cell.value}" is not a time. Write it like 07:30`)
    : { stationId, time, cell: cell.address };
}

/** Beside its times, a train has only its number, its headway and EXP. */
function checkBeside(source: string, cell: SheetCell): void {
  if ([isCount, isDuration, isDash, isExpressMark].some((is) => is(cell)))
    return;
  const cause = isDaytime(cell)
    ? 'it holds a time, but its column names no station'
    : `the import does not understand "${cell.value}". Do what it says, such as moving the train to a sheet of its own days, then delete it`;
  throw new TableError(source, cell.address, cause);
}

/** Reads a row as a train, and refuses any cell that it cannot account for. */
export function rowTrain(
  source: string,
  { row, cells }: SheetRow,
  stops: Header['stops'],
): Omit<Train, 'dayType'> {
  const beside = new Map(cells.map((cell) => [cell.column, cell]));
  const atStops = stops.map((stop) => {
    const cell = beside.get(stop.column);
    beside.delete(stop.column);
    const isCall = cell && !isDash(cell);
    return {
      stop,
      cell,
      call: isCall ? callIn(source, cell, stop.stationId) : null,
    };
  });
  for (const cell of beside.values()) checkBeside(source, cell);
  const express = [...beside.values()].some(isExpressMark);
  const gap = atStops
    .slice(
      atStops.findIndex(({ call }) => call),
      atStops.findLastIndex(({ call }) => call),
    )
    .find(({ cell }) => !cell);
  if (gap && !express) {
    const address = utils.encode_cell({ r: row - 1, c: gap.stop.column });
    const cause = `${gap.stop.stationId} is empty. Write its time, or EXP in the row if the train is an express`;
    throw new TableError(source, address, cause);
  }
  const calls = onServiceDay(atStops.flatMap(({ call }) => call ?? []));
  return { express, calls, file: source, row };
}
