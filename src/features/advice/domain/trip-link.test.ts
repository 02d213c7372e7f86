import { readTripLink, writeTripLink } from './trip-link';

const ends = { from: 'a', to: 'b' };

it('reads back the link that it writes', () => {
  const link = {
    fromStationId: 'a',
    toStationId: 'b',
    toPlaceId: 'p1',
    date: '2027-01-14',
    when: { kind: 'arriveBy', time: 1450 },
    option: 'other',
  };
  expect(writeTripLink(link)).toEqual({
    ...ends,
    toPlace: 'p1',
    date: '2027-01-14',
    by: '24:10',
    route: 'other',
  });
  expect(readTripLink(writeTripLink(link)).value).toEqual(link);
});

it('follows the clock and the calendar where the link is silent', () => {
  expect(readTripLink(ends).value).toEqual({
    fromStationId: 'a',
    toStationId: 'b',
  });
});

it('reads any letter case and Persian digits', () => {
  const typed = { from: 'A', to: 'b ', day: 'thu', at: '۸:۰۵' };
  expect(readTripLink(typed).value).toEqual({
    fromStationId: 'a',
    toStationId: 'b',
    dayType: 'THU',
    when: { kind: 'leaveAt', time: 485 },
  });
});

it.each([
  [{ date: '2027-02-30' }, 'badDate'],
  [{ date: '1405-10-16' }, 'badDate'],
  [{ date: '6/1/2027' }, 'badDate'],
  [{ day: 'MON' }, 'badDay'],
  [{ at: 'noon' }, 'badTime'],
  [{ at: ['08:00', '09:00'] }, 'badTime'],
  [{ at: '08:00', by: '09:00' }, 'badTime'],
])('refuses %j', (params, cause) => {
  expect(readTripLink({ ...ends, ...params }).error).toBe(cause);
});
