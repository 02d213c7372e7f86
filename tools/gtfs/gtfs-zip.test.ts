import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { addDays, serviceDayOn } from '@/features/network/domain/calendar';
import { frozenBundle } from '@/testing/frozen-bundle';

import { buildBundle } from '../build/build-bundle';
import { smallTables } from '../tables/testing/small-tables';
import { gtfsZip } from './gtfs-zip';

const PUBLISHER = 'https://guide.example/metro/';

function feedOf(bundle, addresses = { publisherUrl: PUBLISHER }) {
  const options = { header: true, skipEmptyLines: true };
  return Object.fromEntries(
    Object.entries(unzipSync(gtfsZip(bundle, addresses))).map(
      ([name, bytes]) => [
        name.replace('.txt', ''),
        Papa.parse(strFromU8(bytes), options).data,
      ],
    ),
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
    'THU 20270211 2',
    'FRI_HOL 20270123 1',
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

test('the feed states its dates', () => {
  expect(small.feed_info).toMatchObject([
    { feed_start_date: '20270106', feed_end_date: '20270320' },
  ]);
});

test('the publisher’s address is its own, never the operator’s', () => {
  expect(small.feed_info[0].feed_publisher_url).toBe(PUBLISHER);
  expect(small.agency[0].agency_url).toBe('https://metro.tehran.ir');
  const unnamed = Object.keys(feedOf(bundle, {}));
  expect(Object.keys(small).filter((it) => !unnamed.includes(it))).toEqual([
    'translations',
    'feed_info',
  ]);
});

test('each credit is an attribution, in both languages', () => {
  const credits = [
    { labelFa: 'ایستگاه‌ها، آزاد', labelEn: 'Stations, "open"' },
  ];
  const { attributions, translations } = feedOf({ ...bundle, credits });
  expect(lines(attributions)).toEqual(['ایستگاه‌ها، آزاد 1']);
  expect(lines(translations)).toContain(
    'attributions organization_name en Stations, "open" ایستگاه‌ها، آزاد',
  );
  expect(() =>
    gtfsZip({ ...bundle, credits: [{ labelFa: '@A1', labelEn: 'A' }] }),
  ).toThrow('"@A1" as a formula');
});

test('a name that a spreadsheet would run is refused', () => {
  const city = { ...bundle.city, nameEn: '=1+1' };
  expect(() => gtfsZip({ ...bundle, city })).toThrow('"=1+1" as a formula');
});

test('on every date, the feed runs the trains that the special services leave', () => {
  const trainsOn = (lineId) =>
    frozenBundle.timetable.filter((it) => it.lineId === lineId);
  const once = (start) => ({
    SAT_WED: [start],
    THU: [],
    FRI_HOL: [start, start + 9],
  });
  const special = (id, effect, lineIds, fromDate, untilDate, timetable) => ({
    id,
    effect,
    lineIds,
    fromDate,
    untilDate,
    timetable,
  });
  const specialServices = [
    special(
      'thin',
      'replaces',
      ['1-parand', '5-hashtgerd'],
      '2027-03-18',
      '2027-03-27',
      [{ ...trainsOn('1-parand')[0], starts: once(600) }],
    ),
    special('none', 'replaces', ['1-parand'], '2027-04-01', '2027-04-01', []),
    special('night', 'adds', ['1-parand'], '2027-03-26', '2027-03-29', [
      { ...trainsOn('1-parand')[1], starts: once(1500) },
    ]),
  ];
  const timetable = ['1-parand', '5-hashtgerd', '4-mehrabad'].flatMap(trainsOn);
  const feed = feedOf({ ...frozenBundle, timetable, specialServices });
  for (let date = '2027-03-15'; date < '2027-04-05'; date = addDays(date, 1)) {
    const weekday = new Date(date)
      .toLocaleString('en', { weekday: 'long', timeZone: 'UTC' })
      .toLowerCase();
    const running = new Set(
      feed.calendar
        .filter((it) => it[weekday] === '1')
        .map((it) => it.service_id),
    );
    for (const it of feed.calendar_dates) {
      if (it.date !== date.replaceAll('-', '')) continue;
      running[it.exception_type === '1' ? 'add' : 'delete'](it.service_id);
    }
    const active = specialServices.filter(
      (it) => it.fromDate <= date && date <= it.untilDate,
    );
    const replaced = active
      .filter((it) => it.effect === 'replaces')
      .flatMap((it) => it.lineIds);
    const { dayType } = serviceDayOn(frozenBundle, date);
    const expected = timetable
      .filter((it) => !replaced.includes(it.lineId))
      .concat(active.flatMap((it) => it.timetable))
      .flatMap((it) => it.starts[dayType].map(() => it.lineId));
    const routes = feed.trips
      .filter((it) => running.has(it.service_id))
      .map((it) => it.route_id);
    expect([date, routes.sort()]).toEqual([date, expected.sort()]);
  }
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
