import { oneLinePerNumber } from '@/features/network/domain/lookup';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import {
  facilitiesAt,
  NO_FILTER,
  passesFilter,
  reportedFacilities,
} from './station-filter';

const passes = (lineIds, facilityCodes, filter) =>
  passesFilter(bundle, { lineIds, facilityCodes }, { ...NO_FILTER, ...filter });

it('passes a station on any one of the chosen lines', () => {
  expect(passes(['2', '7'], [], { lineNumbers: [1, 2] })).toBe(true);
  expect(passes(['3'], [], { lineNumbers: [1, 2] })).toBe(false);
});

it("counts a branch as its parent's line", () => {
  expect(passes(['1-parand'], [], { lineNumbers: [1] })).toBe(true);
  expect(oneLinePerNumber(bundle.lines).map(({ id }) => id)).toEqual([
    ...'1234567',
  ]);
});

it('asks for every chosen facility, and a chosen line as well', () => {
  const facilityCodes = ['atm', 'lift'];
  expect(passes(['1'], ['lift', 'wifi', 'atm'], { facilityCodes })).toBe(true);
  expect(passes(['1'], ['atm'], { facilityCodes })).toBe(false);
  expect(
    passes(['1'], facilityCodes, { facilityCodes, lineNumbers: [2] }),
  ).toBe(false);
});

it("offers only facilities that some station has, in the bundle's order", () => {
  const stations = [{ facilityCodes: ['wifi'] }, { facilityCodes: ['lift'] }];
  const codesOf = (facilities) => facilities.map(({ code }) => code);
  expect(codesOf(reportedFacilities({ ...bundle, stations }))).toEqual([
    'lift',
    'wifi',
  ]);
  expect(
    codesOf(facilitiesAt(bundle, { facilityCodes: ['wifi', 'lift'] })),
  ).toEqual(['lift', 'wifi']);
});
