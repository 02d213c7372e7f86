import { formatServiceTime } from '@/core/domain/minutes';
import { DAY_TYPES } from '@/features/network/domain/day-type';
import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { boardsAt, findBoard } from './boards';
import {
  departuresOn,
  expressStopIds,
  shortEndIds,
  shortEndOf,
} from './departures';

const boardsOf = (id, bundle = frozenBundle) =>
  boardsAt(bundle, stationOf(bundle, id));
const timesOf = (trains) => trains.map(({ time }) => formatServiceTime(time));
const weekdayTrains = (id, line, towards) =>
  departuresOn(frozenBundle, findBoard(boardsOf(id), line, towards), {
    day: { dayType: 'SAT_WED' },
  });

describe('the usual timetable', () => {
  it('gives an interchange four boards and a terminus one', () => {
    const named = (id) =>
      boardsOf(id).map(({ line, towards }) => `${line.id} ${towards.id}`);
    expect(named('imam-khomeini')).toEqual([
      '1 kahrizak',
      '1 tajrish',
      '2 farhangsara',
      '2 sadeghiyeh',
    ]);
    expect(named('tajrish')).toEqual(['1 kahrizak']);
  });

  it("starts line 1's day at Imam Khomeini at 06:06 and 05:52", () => {
    const first = (towards) =>
      timesOf(weekdayTrains('imam-khomeini', '1', towards))[0];
    expect([first('kahrizak'), first('tajrish')]).toEqual(['06:06', '05:52']);
  });

  it("puts every stop but a train's last on exactly one board", () => {
    for (const day of DAY_TYPES) {
      const listed = frozenBundle.stations
        .flatMap(({ id }) => boardsOf(id))
        .flatMap((board) =>
          departuresOn(frozenBundle, board, { day: { dayType: day } }),
        );
      const stops = frozenBundle.timetable.reduce(
        (sum, { stationIds, starts }) =>
          sum + (stationIds.length - 1) * starts[day].length,
        0,
      );
      expect(listed.length).toBe(stops);
    }
  });

  it('marks a short train before its end, and drops it there', () => {
    const before = weekdayTrains('imam-khomeini', '1', 'kahrizak');
    const atEnd = weekdayTrains('shahr-e-rey', '1', 'kahrizak');
    expect(shortEndIds(before)).toEqual(['shahr-e-rey']);
    expect(atEnd.length).toBe(
      before.filter((train) => shortEndOf(train) === null).length,
    );
  });

  it('names the stops of an express, which leaves no other', () => {
    expect(expressStopIds(weekdayTrains('golshahr', '5'))).toEqual([
      'karaj',
      'eram-e-sabz',
      'sadeghiyeh',
    ]);
    const skipped = weekdayTrains('chitgar', '5', 'sadeghiyeh');
    expect(skipped.length).toBeGreaterThan(0);
    expect(skipped.filter(({ express }) => express)).toEqual([]);
  });

  it('finds no board for a line or direction that is not there', () => {
    const boards = boardsOf('imam-khomeini');
    expect(findBoard(boards, '7', undefined)).toBeUndefined();
    expect(findBoard(boards, '1', 'sadeghiyeh')).toBeUndefined();
    expect(findBoard(boards, undefined, 'sadeghiyeh').line.id).toBe('2');
  });
});
