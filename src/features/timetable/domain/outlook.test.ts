import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { cancellation, notice } from '@/features/closures/testing/notices';
import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { withTrains } from '../testing/few-trains';
import { boardsAt, findBoard } from './boards';
import { departuresOn, runningOn } from './departures';
import { listedOn } from './listed-trains';
import { outlookAt } from './outlook';

const SATURDAY = '2027-01-09';

function ask({ station = 'imam-khomeini', towards = 'kahrizak', ...given }) {
  const { bundle = frozenBundle, notices = [], avoided = [] } = given;
  const boards = boardsAt(bundle, stationOf(bundle, station));
  return [
    { bundle, notices, avoided, extraMinutes: 0 },
    findBoard(boards, undefined, towards),
  ];
}

function outlook(at, { date = SATURDAY, ...given } = {}) {
  const found = outlookAt(...ask(given), { date, time: parseServiceTime(at) });
  const times = [found.next, found.then]
    .filter((it) => it?.time !== undefined)
    .map(({ time }) => formatServiceTime(time));
  return { ...found, times };
}

const closed = (...stationIds) => ({ effect: 'closed', stationIds });
const suspended = (line, ...stationIds) => ({
  effect: 'suspended',
  lineIds: [line],
  stationIds,
});
const midday = (effect) => [notice('10:00', '14:00', effect)];

describe('closures', () => {
  const here = closed('imam-khomeini');

  it('says until when a station is closed, through notices that follow on', () => {
    const notices = [
      notice('10:00', '12:00', here),
      notice('12:00', '14:00', { ...here, id: 'longer' }),
    ];
    const { lack, next } = outlook('11:00', { notices });
    expect(lack).toMatchObject({ reason: 'closed', until: 840 });
    expect(next).toEqual(outlook('14:00').next);
    expect(outlook('14:00', { notices }).lack).toBeNull();
  });

  it('leaves another line’s platform open', () => {
    const notices = midday({ ...here, lineIds: ['2'] });
    expect(outlook('11:00', { notices })).toEqual(outlook('11:00'));
  });

  it('shuts only the direction that leads into a suspension', () => {
    const notices = midday(suspended('1', 'imam-khomeini', 'kahrizak'));
    expect(outlook('11:00', { notices }).lack.reason).toBe('suspended');
    expect(outlook('11:00', { notices, towards: 'tajrish' }).lack).toBeNull();
  });

  it('shuts both when a suspension ends at a station that the data lacks', () => {
    const notices = midday(suspended('1', 'shoush', 'unbuilt'));
    for (const towards of ['kahrizak', 'tajrish'])
      expect(outlook('11:00', { notices, towards }).lack.until).toBe(840);
  });

  it('blames closed Tajrish for Gheytariyeh’s trains that way', () => {
    const notices = [notice('10:00', '23:59', closed('tajrish'))];
    const board = { notices, station: 'gheytariyeh' };
    expect(outlook('11:00', { ...board, towards: 'tajrish' })).toMatchObject({
      lack: { reason: 'closed', stationIds: ['tajrish'] },
      next: null,
    });
    expect(outlook('11:00', board).lack).toBeNull();
  });

  it('stays open when only its short trains have nowhere to go', () => {
    const notices = midday(closed('shahr-e-rey'));
    const board = { notices, station: 'javanmard-e-ghassab' };
    const lost = listedOn(...ask(board), SATURDAY).filter((it) => it.lostTo);
    expect(lost.length).toBeGreaterThan(0);
    for (const { time } of lost)
      expect(outlook(formatServiceTime(time), board).lack).toBeNull();
  });

  it('does not call the last train before a suspension the day’s last', () => {
    const notices = [notice('17:00', '23:59', suspended('1'))];
    const last = listedOn(...ask({ notices }), SATURDAY).findLast(
      ({ lostTo }) => !lostTo,
    );
    expect(outlook(formatServiceTime(last.time), { notices })).toMatchObject({
      next: last,
      then: { reason: 'suspended', from: 1020 },
    });
  });

  it('gives a line with no timetable its reason too', () => {
    const board = { bundle: withTrains([]), notices: midday(here) };
    expect(outlook('11:00', board).lack.reason).toBe('closed');
  });

  it('does not cut a train short at a station that only the rider avoids', () => {
    const avoided = [{ stationId: 'kahrizak', date: SATURDAY }];
    expect(outlook('11:00', { avoided })).toEqual(outlook('11:00'));
  });
});

describe('a cancelled line', () => {
  const bundle = { ...frozenBundle, specialServices: [cancellation(['7'])] };
  const usual = { station: 'meydan-e-ketab', towards: 'varzeshgah-e-takhti' };
  const board = { ...usual, bundle };

  it.each(['00:10', '12:00'])('is the reason at %s', (time) => {
    expect(outlook(time, board)).toMatchObject({
      lack: { reason: 'cancelled' },
      tomorrow: outlook('04:00', usual).next.time,
    });
  });

  it('is tomorrow’s reason the night before, and none the night after', () => {
    expect(outlook('23:55', { ...board, date: '2027-01-08' })).toMatchObject({
      lack: { reason: 'over' },
      tomorrow: { reason: 'cancelled' },
    });
    expect(outlook('00:10', { ...board, date: '2027-01-10' }).lack).toBeNull();
  });
});

describe.each([
  ['a closed end', midday(closed('tajrish', 'gheytariyeh', 'golshahr'))],
  ['a closed change', midday(closed('sadeghiyeh', 'karaj', 'shahed'))],
  ['a stretch', midday(suspended('5', 'chitgar', 'vardavard'))],
  ['a whole line', [notice('05:00', '23:59', suspended('1'))]],
  ['a cancelled line', [], [cancellation(['5', '7'])]],
])('under %s, every board', (_, notices, specialServices) => {
  const bundle = { ...frozenBundle, specialServices };
  const calm = { bundle: frozenBundle, notices: [], avoided: [] };
  const hindered = { ...calm, bundle, notices };
  const boards = bundle.stations.flatMap((it) => boardsAt(bundle, it));

  it('keeps each usual train, and is over only when the timetable is', () => {
    for (const board of boards) {
      const timesUnder = (disruptions) =>
        listedOn(disruptions, board, SATURDAY).map(({ time }) => time);
      expect(timesUnder(hindered)).toEqual(timesUnder(calm));
      for (const time of [660, 1330, 1435]) {
        const isOver = (disruptions) =>
          outlookAt(disruptions, board, { date: SATURDAY, time }).lack
            ?.reason === 'over';
        expect(isOver(hindered)).toBe(isOver(calm));
      }
    }
  });

  it('marks exactly the trains that the router lacks', () => {
    const running = runningOn(hindered, SATURDAY);
    for (const board of boards) {
      const unmarked = listedOn(hindered, board, SATURDAY).filter(
        ({ lostTo }) => !lostTo,
      );
      expect(unmarked.length).toBe(departuresOn(bundle, board, running).length);
    }
  });
});

describe('around midnight', () => {
  const [pattern] = frozenBundle.timetable.filter(
    ({ lineId, stationIds }) =>
      lineId === '1' &&
      stationIds[0] === 'tajrish' &&
      stationIds.at(-1) === 'kahrizak',
  );
  const ride = pattern.offsets[pattern.stationIds.indexOf('imam-khomeini')];
  const calling = (...times) => times.map((it) => parseServiceTime(it) - ride);
  const starts = {
    SAT_WED: calling('06:00'),
    THU: calling('24:05', '24:30'),
    FRI_HOL: calling('07:10', '24:10'),
  };
  const bundle = withTrains([{ ...pattern, starts }]);
  const friday = { bundle, date: '2027-01-08' };

  it('offers yesterday’s late trains first, until they have gone', () => {
    expect(outlook('00:05', friday).times).toEqual(['00:05', '00:30']);
    expect(outlook('00:31', friday).times).toEqual(['07:10', '24:10']);
  });

  it('names tomorrow’s first once today’s are over', () => {
    expect(outlook('23:00', { bundle })).toMatchObject({
      lack: { reason: 'over' },
      tomorrow: 360,
    });
  });

  it('tells a direction with no trains from a line with no timetable', () => {
    const lackTowards = (towards) =>
      outlook('08:00', { bundle, towards }).lack.reason;
    expect(lackTowards('tajrish')).toBe('noneToday');
    expect(lackTowards('sadeghiyeh')).toBe('notPublished');
  });
});
