import { parseServiceTime } from './minutes';

it.each(['8:05', '08:05', '08:05:00', '8.05', '805', '0805', '۸:۰۵', '٠٨٠٥'])(
  'reads %s as five past eight',
  (text) => expect(parseServiceTime(text)).toBe(485),
);

it.each([
  ['8', 480],
  ['17', 1020],
  ['130', 90],
  ['24:10', 1450],
])('reads %s as minute %i', (text, minute) =>
  expect(parseServiceTime(text)).toBe(minute),
);

it.each(['', '8:5', '8:60', '48:00', '12345', '-1', '8 pm'])(
  'refuses "%s"',
  (text) => expect(parseServiceTime(text)).toBeNull(),
);
