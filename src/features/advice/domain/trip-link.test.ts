import { pinEnd, stationEnd } from './end';
import { readTripLink, tripAddress, writeTripLink } from './trip-link';

const ends = { from: 'a', to: 'b' };

it('reads back the link that it writes', () => {
  const link = {
    from: pinEnd('a', { lat: 35.7, lng: 51.41 }),
    to: { kind: 'place', stationId: 'b', placeId: 'p1' },
    conditions: { avoid: ['x', 'y'], extraMinutes: 0 },
    date: '2027-01-14',
    when: { kind: 'arriveBy', time: 1450 },
    option: 'other',
  };
  expect(writeTripLink(link)).toEqual({
    ...ends,
    fromPin: '35.7,51.41',
    toPlace: 'p1',
    avoid: 'x,y',
    extra: '0',
    date: '2027-01-14',
    by: '24:10',
    route: 'other',
  });
  expect(readTripLink(writeTripLink(link)).value).toEqual(link);
});

it('follows the clock and the calendar where the link is silent', () => {
  expect(readTripLink(ends).value).toEqual({
    from: stationEnd('a'),
    to: stationEnd('b'),
  });
});

it('reads any letter case and Persian digits', () => {
  const typed = { from: 'A', to: 'b ', day: 'thu', at: '۸:۰۵' };
  expect(readTripLink(typed).value).toEqual({
    from: stationEnd('a'),
    to: stationEnd('b'),
    dayType: 'THU',
    when: { kind: 'leaveAt', time: 485 },
  });
});

it('says that an end is the rider, and not where', () => {
  const link = { from: { kind: 'rider', stationId: 'a' }, to: stationEnd('b') };
  expect(tripAddress(link)).toBe('/route?here=from&from=a&to=b');
  expect(readTripLink(writeTripLink(link)).value).toEqual(link);
});

it('keeps stray text in a link as text', () => {
  const link = readTripLink({ ...ends, avoid: 'x&to=<y>' }).value;
  expect(tripAddress(link)).toBe(
    '/route?from=a&to=b&avoid=x%26to%3D%3Cy%3E&extra=0',
  );
});

it.each([
  [{ date: '2027-02-30' }, 'badDate'],
  [{ date: '1405-10-16' }, 'badDate'],
  [{ date: '6/1/2027' }, 'badDate'],
  [{ fromPin: '35.7' }, 'badPin'],
  [{ toPin: '95,51' }, 'badPin'],
  [{ extra: '61' }, 'badConditions'],
  [{ extra: '-1' }, 'badConditions'],
  [{ day: 'MON' }, 'badDay'],
  [{ at: 'noon' }, 'badTime'],
  [{ at: ['08:00', '09:00'] }, 'badTime'],
  [{ at: '08:00', by: '09:00' }, 'badTime'],
])('refuses %j', (params, cause) => {
  expect(readTripLink({ ...ends, ...params }).error).toBe(cause);
});
