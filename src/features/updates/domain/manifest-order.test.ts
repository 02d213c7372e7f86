import { isOlder } from './manifest-order';

const NOW = Date.parse('2027-01-09T08:00:00+03:30');
const issue = (version, day?) => ({
  version,
  issuedAt: day && `${day}T07:00:00+03:30`,
});
const held = issue(5, '2027-01-08');

it.each([
  ['an earlier copy', issue(5, '2027-01-07'), held, true],
  ['a copy from before manifests were dated', issue(5), held, true],
  ['an earlier version', issue(4, '2027-01-07'), held, true],
  ['an earlier version, where neither is dated', issue(4), issue(5), true],
  ['the same copy', held, held, false],
  ['a later copy', issue(5, '2027-01-09'), held, false],
  ['the same version, where neither is dated', issue(5), issue(5), false],
  ['a higher version from a slow clock', issue(6, '2027-01-07'), held, false],
  ['new notices over a restored version', issue(4, '2027-01-09'), held, false],
  ['what follows a clock set years ahead', held, issue(5, '2072-01-08'), false],
])('tells the order of %s', (_, sent, before, expected) => {
  expect(isOlder(sent, before, NOW)).toBe(expected);
});
