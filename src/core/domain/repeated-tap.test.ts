import { isRepeatedTap } from './repeated-tap';

const bin = {
  controlId: 'bin',
  screenId: 'favourites',
  at: 1000,
  point: { x: 300, y: 200 },
  isDeliberate: true,
};
const zoom = { ...bin, controlId: 'zoom', isDeliberate: false };
const after = (ms, tap, changes = {}) => ({
  ...tap,
  at: tap.at + ms,
  ...changes,
});

it.each([
  ['the same control', bin, after(150, bin)],
  ['the same control by keyboard', bin, after(150, bin, { point: null })],
  ['the bin that moved up', bin, after(150, bin, { controlId: 'next-bin' })],
  ['a bin that the first tap brought up', zoom, after(150, bin)],
  [
    'the screen that the first tap opened',
    zoom,
    after(150, zoom, { controlId: 'times', screenId: 'station' }),
  ],
  ['whatever was behind a dialog', bin, after(150, zoom)],
])('drops a second tap on %s', (_, last, tap) => {
  expect(isRepeatedTap(last, tap)).toBe(true);
});

it.each([
  ['on an ordinary control', zoom, after(100, zoom)],
  ['half a second later', bin, after(500, bin)],
  [
    'on the row below',
    bin,
    after(100, bin, { controlId: 'next-bin', point: { x: 300, y: 244 } }),
  ],
  [
    'on another control by keyboard',
    { ...zoom, point: null },
    after(100, bin, { point: null }),
  ],
])('keeps a second tap %s', (_, last, tap) => {
  expect(isRepeatedTap(last, tap)).toBe(false);
});
