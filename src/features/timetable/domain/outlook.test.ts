import { formatServiceTime, parseServiceTime } from '@/core/domain/minutes';
import { notice } from '@/features/closures/testing/notices';
import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { withTrains } from '../testing/few-trains';
import { boardsAt, findBoard } from './boards';
import { outlookAt } from './outlook';

const SATURDAY = '2027-01-09';

function outlook(at, { towards = 'kahrizak', date = SATURDAY, ...given } = {}) {
  const { bundle = frozenBundle, notices = [], avoided = [] } = given;
  const boards = boardsAt(bundle, stationOf(bundle, 'imam-khomeini'));
  const found = outlookAt(
    { bundle, notices, avoided, extraMinutes: 0 },
    findBoard(boards, undefined, towards),
    { date, time: parseServiceTime(at) },
  );
  return {
    ...found,
    times: found.coming.map(({ time }) => formatServiceTime(time)),
  };
}

describe('closures', () => {
  const closed = { effect: 'closed', stationIds: ['imam-khomeini'] };

  it('says until when a station is closed, through notices that follow on', () => {
    const notices = [
      notice('10:00', '12:00', closed),
      notice('12:00', '14:00', { ...closed, id: 'longer' }),
    ];
    const { shut, times } = outlook('11:00', { notices });
    expect(shut).toEqual({ effect: 'closed', until: 840 });
    expect(times).toEqual(outlook('14:00').times);
    expect(outlook('14:00', { notices }).shut).toBeNull();
  });

  it('leaves another line’s platform open', () => {
    const notices = [notice('10:00', '14:00', { ...closed, lineIds: ['2'] })];
    expect(outlook('11:00', { notices })).toEqual(outlook('11:00'));
  });

  it('shuts only the direction that leads into a suspension', () => {
    const notices = [
      notice('10:00', '14:00', {
        effect: 'suspended',
        lineIds: ['1'],
        stationIds: ['imam-khomeini', 'kahrizak'],
      }),
    ];
    expect(outlook('11:00', { notices }).shut.effect).toBe('suspended');
    expect(outlook('11:00', { notices, towards: 'tajrish' }).shut).toBeNull();
  });

  it('does not cut a train short at a station that only the rider avoids', () => {
    const avoided = [{ stationId: 'kahrizak', date: SATURDAY }];
    expect(outlook('11:00', { avoided })).toEqual(outlook('11:00'));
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
      lack: 'noMoreTrains',
      firstTomorrow: 360,
    });
  });

  it('tells a direction with no trains from a line with no timetable', () => {
    const lackTowards = (towards) => outlook('08:00', { bundle, towards }).lack;
    expect(lackTowards('tajrish')).toBe('noTrainsToday');
    expect(lackTowards('sadeghiyeh')).toBe('notPublished');
  });
});
