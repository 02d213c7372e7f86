import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { tripQuestion } from './trip-question';

const ask = (from, to, now, rest) =>
  tripQuestion({ bundle, notices: [] }, { from, to, now, ...rest });
const toBaharestan = (now, rest) => ask('Tajrish', 'بهارستان', now, rest);

test('arriving by 00:15, asked in the evening, is tonight', () => {
  expect(toBaharestan('2027-01-09T21:00', { by: '00:15' })).toMatchObject({
    from: 'tajrish',
    to: 'baharestan',
    date: '2027-01-09',
    leave: '21:30',
    walkMinutes: null,
  });
});

test('08:00, asked on a Friday evening, takes Saturday’s trains', () => {
  expect(toBaharestan('2027-01-08T19:00', { at: '08:00' })).toMatchObject({
    date: '2027-01-09',
    leave: '08:00',
    arrive: '08:49',
  });
});

test('a date is obeyed, and "now" stays on today', () => {
  expect(
    toBaharestan('2027-01-08T19:00', { date: '2027-01-11', at: '08:00' }),
  ).toMatchObject({ date: '2027-01-11', arrive: '08:49' });
  expect(toBaharestan('2027-01-09T23:55')).toMatchObject({
    date: '2027-01-09',
    leave: null,
    arrive: null,
  });
});

test('trains that arrive two hours sooner open first', () => {
  expect(ask('Moniriyeh', 'Parand', '2027-01-08T05:58').arrive).toBe('08:25');
});

test.each([
  ['Allameh Jafari', 'Ayatollah Kashani', 21],
  ['Meydan-e Khorasan', '17 Shahrivar', 8],
])('walking from %s to %s is quicker', (from, to, minutes) => {
  expect(ask(from, to, '2027-01-09T10:00').walkMinutes).toBe(minutes);
});

test('a hospital leads to its own station, not to its namesake', () => {
  expect(ask('Tajrish', 'بیمارستان ابن سینا', '2027-01-09T10:00').to).toBe(
    'sadeghiyeh',
  );
});

test('text that could mean several things is left to the rider', () => {
  expect(ask('hospital', 'Tajrish', '2027-01-09T10:00')).toEqual({
    choose: 'from',
  });
  expect(ask('Tajrish', 'hospital', '2027-01-09T10:00')).toEqual({
    choose: 'to',
  });
});

test.each([
  ['2027-01-09 10:00', {}, /YYYY-MM-DDTHH:MM/],
  ['2027-01-09T10:00:00Z', {}, /YYYY-MM-DDTHH:MM/],
  ['2027-01-09T10:00', { at: '11:00', by: '12:00' }, /not both/],
])('refuses now %s with %j', (now, rest, cause) => {
  expect(() => toBaharestan(now, rest)).toThrow(cause);
});
