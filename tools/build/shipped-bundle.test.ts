import { readFileSync } from 'node:fs';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { nearestStation } from '@/features/network/domain/distance';

import { SHIPPED_BUNDLE, TABLES_FOLDER } from '../command';
import { buildBundle } from './build-bundle';
import operatorTrains from './fixtures/operator-trains.json';
import { sha256 } from './sha256';

const shipped = readFileSync(SHIPPED_BUNDLE, 'utf8');

test('the shipped bundle is up to date (if not, run npm run data:build)', () => {
  expect(sha256(shipped)).toBe(sha256(buildBundle(TABLES_FOLDER).text));
});

test('the bundle is at most 400 kB, and its timetable at most 40 kB', () => {
  expect(Buffer.byteLength(shipped)).toBeLessThanOrEqual(400_000);
  expect(JSON.stringify(shippedBundle.timetable).length).toBeLessThanOrEqual(
    40_000,
  );
});

// The fixture digests a separate reading of the operator's workbooks.
test.each(Object.entries(operatorTrains))(
  'line %s has exactly the trains of the operator’s workbook',
  (lineId, expected) => {
    const trains = shippedBundle.timetable
      .filter((pattern) => pattern.lineId === lineId)
      .flatMap(({ express, stationIds, offsets, starts }) =>
        Object.entries(starts).flatMap(([day, times]) =>
          times.map((start) => {
            const calls = stationIds.map(
              (id, at) => `${id}@${start + offsets[at]}`,
            );
            return [lineId, day, express ? 'express' : 'local', ...calls].join(
              ' ',
            );
          }),
        ),
      );
    const line = shippedBundle.lines.find(({ id }) => id === lineId);
    expect({
      timetableDate: line.timetableDate,
      trains: trains.length,
      sha256: sha256(trains.sort().join('\n')),
    }).toEqual(expected);
  },
);

test('every place names the station that measuring to all of them finds', () => {
  for (const place of shippedBundle.places) {
    const { station, metres } = nearestStation(shippedBundle.stations, place);
    expect([place.nearestStationId, place.distanceM]).toEqual([
      station.id,
      metres,
    ]);
  }
});
