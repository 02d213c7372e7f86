import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { frozenBundle } from '@/testing/frozen-bundle';

import { buildBundle } from '../build/build-bundle';
import { smallTables } from '../tables/testing/small-tables';
import { gtfsZip } from './gtfs-zip';

function feedOf(bundle) {
  const options = { header: true, skipEmptyLines: true };
  return Object.fromEntries(
    Object.entries(unzipSync(gtfsZip(bundle))).map(([name, bytes]) => [
      name.replace('.txt', ''),
      Papa.parse(strFromU8(bytes), options).data,
    ]),
  );
}

const lines = (rows) => rows.map((row) => Object.values(row).join(' '));
const { bundle } = buildBundle(smallTables());
const small = feedOf(bundle);

test('each type of day is a service, and holidays run Friday’s', () => {
  expect(lines(small.calendar)).toEqual([
    'SAT_WED 1 1 1 0 0 1 1 20270106 20270320',
    'THU 0 0 0 1 0 0 0 20270106 20270320',
    'FRI_HOL 0 0 0 0 1 0 0 20270106 20270320',
  ]);
  expect(lines(small.calendar_dates)).toEqual([
    'SAT_WED 20270123 2',
    'FRI_HOL 20270123 1',
    'THU 20270211 2',
    'FRI_HOL 20270211 1',
  ]);
});

test('a change takes its walk, or two minutes within a line', () => {
  expect(
    lines(small.transfers).filter((row) => row.startsWith('centre')),
  ).toEqual([
    'centre:1 centre:1 2 120',
    'centre:2 centre:2 2 120',
    'centre:1 centre:2 2 240',
    'centre:2 centre:1 2 240',
  ]);
});

test('a short train past midnight is signed for where it ends', () => {
  const trip = small.trips.find((it) => it.service_id === 'FRI_HOL');
  expect(trip).toMatchObject({ trip_headsign: 'مرکزی', direction_id: '0' });
  const calls = small.stop_times.filter((it) => it.trip_id === trip.trip_id);
  expect(calls.map((it) => `${it.stop_id} ${it.departure_time}`)).toEqual([
    'west:1 23:58:00',
    'centre:1 24:01:00',
  ]);
});

test('the same bundle gives the same bytes', () => {
  expect(gtfsZip(bundle)).toEqual(gtfsZip(bundle));
});

test('a feed that would cover no day is refused', () => {
  expect(() => gtfsZip({ ...bundle, holidaysUntil: '2026-01-01' })).toThrow(
    'cover no day',
  );
});

test('the real feed holds every train, with unique keys and no loose reference', () => {
  const feed = feedOf(frozenBundle);
  const starts = frozenBundle.timetable.flatMap((it) =>
    Object.values(it.starts).flat(),
  );
  expect(feed.trips).toHaveLength(starts.length);

  const keys = (rows, ...fields) => {
    const all = new Set(rows.map((row) => fields.map((it) => row[it]).join()));
    expect(all.size).toBe(rows.length);
    return all;
  };
  const loose = (rows, field, known) =>
    rows.filter((row) => !known.has(row[field]));
  const ofType = (type) => feed.stops.filter((it) => it.location_type === type);
  const platforms = keys(ofType('0'), 'stop_id');
  const services = keys(feed.calendar, 'service_id');
  keys(feed.stops, 'stop_id');
  keys(feed.stop_times, 'trip_id', 'stop_sequence');
  keys(feed.transfers, 'from_stop_id', 'to_stop_id');
  keys(feed.calendar_dates, 'service_id', 'date');
  keys(feed.translations, 'table_name', 'field_value');
  expect([
    ...loose(ofType('0'), 'parent_station', keys(ofType('1'), 'stop_id')),
    ...loose(feed.routes, 'agency_id', keys(feed.agency, 'agency_id')),
    ...loose(feed.trips, 'route_id', keys(feed.routes, 'route_id')),
    ...loose(feed.trips, 'service_id', services),
    ...loose(feed.calendar_dates, 'service_id', services),
    ...loose(feed.stop_times, 'trip_id', keys(feed.trips, 'trip_id')),
    ...loose(feed.stop_times, 'stop_id', platforms),
    ...loose(feed.transfers, 'from_stop_id', platforms),
    ...loose(feed.transfers, 'to_stop_id', platforms),
  ]).toEqual([]);
});
