import { stationEnd } from '@/features/advice/domain/end';
import { frozenBundle } from '@/testing/frozen-bundle';

import {
  chooseAddress,
  sideChosenIn,
  subjectIn,
  walkAddress,
} from './geo-link';
import { goalOf, pinsOf, riderOf } from './subject';

const FIX = { lat: 35.80165, lng: 51.43349, accuracyMetres: 20 };
const RIDER = { kind: 'rider', stationId: 'tajrish' };
const paramsOf = (address) =>
  Object.fromEntries(new URLSearchParams(address.split('?')[1]));
const subjectAt = (address, fix = null) =>
  subjectIn(frozenBundle, paramsOf(address), fix);

test('a rider’s walk has their position on the map, and in no address', () => {
  const address = walkAddress({ from: RIDER, to: stationEnd('tajrish') });
  expect(address).toBe('/geo-map?from=tajrish&here=from&to=tajrish');
  expect(riderOf(subjectAt(address, FIX))).toBe(FIX);
  expect(pinsOf(subjectAt(address, FIX))).toEqual([]);
  expect(subjectAt(address)).toMatchObject({
    kind: 'station',
    station: { id: 'tajrish' },
  });
});

test('the maps app is never sent where the rider stands', () => {
  const { doors } = subjectAt('?station=tajrish&to=tajrish&here=to', FIX);
  expect(goalOf(frozenBundle, doors)).toBeUndefined();
});

test('a walk all the way has both points', () => {
  expect(pinsOf(subjectAt('?fromPin=35.8,51.43&toPin=35.801,51.431'))).toEqual([
    { lat: 35.8, lng: 51.43 },
    { lat: 35.801, lng: 51.431 },
  ]);
});

test('a choice keeps its side and its street', () => {
  const params = paramsOf(chooseAddress('to', { street: 'الف & ب~2' }));
  expect([sideChosenIn(params), params.street]).toEqual(['to', 'الف & ب~2']);
});

test.each([
  '?street=gone',
  '?station=gone',
  '?station=tajrish&toPin=north',
  '?toPin=35.8,51.43',
])('%s names nothing', (address) => expect(subjectAt(address)).toBeUndefined());
