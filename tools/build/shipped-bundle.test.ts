import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { nearestStation } from '@/features/network/domain/distance';

import { SHIPPED_BUNDLE, TABLES_FOLDER } from '../command';
import { buildBundle } from './build-bundle';
import { sha256 } from './sha256';

const shipped = readFileSync(SHIPPED_BUNDLE, 'utf8');

test('the shipped bundle is up to date (if not, run npm run data:build)', () => {
  expect(sha256(shipped)).toBe(sha256(buildBundle(TABLES_FOLDER).text));
});

test('the bundle is at most 1 MB, and its timetable at most 40 kB', () => {
  expect(Buffer.byteLength(shipped)).toBeLessThanOrEqual(1_000_000);
  expect(JSON.stringify(shippedBundle.timetable).length).toBeLessThanOrEqual(
    40_000,
  );
});

test('the streets and entrances are at most 130 kB gzipped', () => {
  const { streetMap, entrances } = shippedBundle;
  const packed = gzipSync(JSON.stringify({ streetMap, entrances }));
  expect(packed.length).toBeLessThanOrEqual(130_000);
});

test('every place names the station that measuring to all of them finds', () => {
  for (const place of shippedBundle.places) {
    const { station, metres } = nearestStation(shippedBundle.stations, place);
    expect([place.nearestStationId, place.distanceM]).toEqual([
      station.id,
      metres,
    ]);
  }
});
