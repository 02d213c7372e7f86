import { readTripLink, writeTripLink } from './trip-link';

const ends = { from: 'a', to: 'b' };

it('reads back the link that it writes', () => {
  const link = {
    fromStationId: 'a',
    toStationId: 'b',
    dayType: 'THU',
    when: { kind: 'arriveBy', time: 1450 },
  };
  expect(writeTripLink(link)).toEqual({ ...ends, day: 'THU', by: '24:10' });
  expect(readTripLink(writeTripLink(link)).value).toEqual(link);
});

it('follows the clock and the calendar where the link is silent', () => {
  expect(readTripLink(ends).value).toMatchObject({ dayType: null, when: null });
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
  [{ day: 'MON' }, 'badDay'],
  [{ at: 'noon' }, 'badTime'],
  [{ at: ['08:00', '09:00'] }, 'badTime'],
  [{ at: '08:00', by: '09:00' }, 'badTime'],
])('refuses %j', (params, cause) => {
  expect(readTripLink({ ...ends, ...params }).error).toBe(cause);
});
