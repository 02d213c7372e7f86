import * as fc from 'fast-check';

import { defaultLabel, readLabel } from './trip-label';

const join = (from, to) => `${from} to ${to}`;

it.each(['', '  ', '\u200c', '\u200f \u200c'])(
  'refuses the blank %j',
  (text) => {
    expect(readLabel(text).error).toBe('blankLabel');
  },
);

it('takes 40 characters, counting an emoji once, and not 41', () => {
  expect(readLabel(` ${'🚇'.repeat(40)} `).value).toBe('🚇'.repeat(40));
  expect(readLabel('a'.repeat(41)).error).toBe('longLabel');
});

it('shortens the longer end of a default label', () => {
  const long = 'Imam Khomeini International Airport City';
  expect(defaultLabel('Karaj', 'Tajrish', join)).toBe('Karaj to Tajrish');
  expect(defaultLabel(long, 'Karaj', join)).toBe(
    'Imam Khomeini International Ai… to Karaj',
  );
  expect(defaultLabel(long, long, join)).toBe(
    'Imam Khomeini Int… to Imam Khomeini Int…',
  );
});

it('makes a default label that can be stored, whatever the names', () => {
  const name = fc.string({
    unit: 'binary',
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  fc.assert(
    fc.property(name, name, (from, to) =>
      readLabel(defaultLabel(from, to, join)).isOk(),
    ),
    { seed: 1 },
  );
});
