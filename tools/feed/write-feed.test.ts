import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { readBundle } from '@/features/network/domain/read-bundle';
import { manifestSchema } from '@/features/updates/domain/manifest';

import {
  contentsOf,
  scratchFolder,
  plausibleTables,
} from '../tables/testing/small-tables';
import { writeFeed } from './write-feed';

const publish = (
  feedFolder,
  edits = {},
  shippedBundle = join(feedFolder, 'none'),
) =>
  writeFeed(feedFolder, {
    tablesFolder: plausibleTables(edits),
    shippedBundle,
    accepted: [],
    today: '2027-01-06',
    nowMs: Date.parse('2027-01-06T10:00:00Z'),
  });

const renamed = { stations: ['West', 'Far West'] };

test('the manifest names a valid bundle by the hash of its bytes', () => {
  const folder = scratchFolder();
  publish(folder);
  const files = contentsOf(folder);
  const bundle = files['bundle-3.json'];
  expect(readBundle(bundle).isOk()).toBe(true);
  expect(manifestSchema.parse(JSON.parse(files['manifest.json']))).toEqual({
    version: 3,
    publishedAt: '2027-01-06T12:00:00+03:30',
    checksum: createHash('sha256').update(bundle).digest('hex'),
    bundleUrl: 'bundle-3.json',
    issuedAt: '2027-01-06T10:00:00.000Z',
    notices: [
      {
        id: 'works',
        textFa: 'تعمیرات',
        textEn: 'Works',
        validFrom: '2027-01-14T14:30:00+03:30',
        validUntil: '2027-01-21T00:00:00+03:30',
        lineIds: ['1'],
        stationIds: ['west', 'east'],
      },
    ],
  });
});

test('a notice needs no new version', () => {
  const folder = scratchFolder();
  const { checksum } = publish(folder, { notices: [/\n.*/, ''] }).manifest;
  expect(publish(folder).manifest).toMatchObject({
    checksum,
    notices: [{ id: 'works' }],
  });
});

test('a new version leaves the old bundle for phones that are fetching it', () => {
  const folder = scratchFolder();
  publish(folder);
  publish(folder, { ...renamed, release: ['3,', '4,'] });
  expect(Object.keys(contentsOf(folder)).sort()).toEqual([
    'bundle-3.json',
    'bundle-4.json',
    'manifest.json',
  ]);
});

test('the feed may not differ from the shipped bundle of its version', () => {
  const shipped = scratchFolder();
  publish(shipped);
  expect(() =>
    publish(scratchFolder(), renamed, join(shipped, 'bundle-3.json')),
  ).toThrow('the version is still 3');
});

test('a first run into an empty folder compares with the shipped bundle', () => {
  const shipped = scratchFolder();
  publish(shipped);
  const next = (edits) =>
    publish(
      scratchFolder(),
      { ...edits, release: ['3,', '4,'] },
      join(shipped, 'bundle-3.json'),
    );
  expect(next(renamed).changes.slice(0, 2)).toEqual([
    'Changes since version 3:',
    '  Station west is renamed from West (غربی) to Far West (غربی)',
  ]);
  expect(() => next({ places: [/\np2.*/, ''] })).toThrow('--accept places');
});

const notice = (rest, header = 'effect') => ({
  notices: `id,text_fa,text_en,valid_from,valid_until,lines,stations,${header}
n,چرا?? بسته,Closed?? Yes,2027-01-14,${rest}`,
});

test.each([
  [',centre,closed', 'closes centre'],
  ['1,centre,Closed', 'closes centre on line 1'],
  ['1,,suspended', 'suspends all of line 1'],
  ['1,east west,suspended', 'suspends line 1 between east and west'],
  ['1,,', 'is text only, about line 1, and changes no route,'],
])('a notice on %s is read back as: %s', (cells, words) => {
  const { changes } = publish(scratchFolder(), notice(`2027-01-14,${cells}`));
  expect(changes.at(-1)).toBe(
    `Notice n is added: it ${words} from 2027-01-14 00:00 until 2027-01-15 00:00`,
  );
});

test('an effect that the app does not know leaves its notice as text', () => {
  const { manifest } = publish(scratchFolder());
  const later = {
    ...manifest,
    notices: [{ ...manifest.notices[0], effect: 'slow' }],
  };
  expect(manifestSchema.parse(later)).toEqual(manifest);
});

const longNotices = Array.from(
  { length: 70 },
  (_, at) => `\nn${at},ن,${'x'.repeat(900)},2027-01-14,2027-01-20,,`,
).join('');

test.each([
  ['the version is still 3', renamed],
  ['the version is still 3', { release: ['01-06', '01-07'] }],
  ['the tables are only version 2', { release: ['3,', '2,'] }],
  [
    'it was published on 2027-01-06, after',
    { release: ['3,2027-01-06', '4,2027-01-05'] },
  ],
  [
    'row 2: stations is "west oast". "oast" is unknown',
    { notices: ['east', 'oast'] },
  ],
  ['row 2: valid_until: Must be later', { notices: ['01-20', '01-13'] }],
  [
    'row 2: valid_from is "2027-01-14 14:30Z"',
    { notices: ['14:30', '14:30Z'] },
  ],
  ['closed needs the stations', notice('2027-01-14,1,,closed')],
  [
    'north is on none of the notice’s lines',
    notice('2027-01-14,1,north,closed'),
  ],
  ['line 2 calls at none', notice('2027-01-14,1 2,west,closed')],
  ['suspended needs the lines', notice('2027-01-14,,west east,suspended')],
  ['takes the two stations', notice('2027-01-14,1,west,suspended')],
  ['north is not on line 1', notice('2027-01-14,1,west north,suspended')],
  ['Write one of closed, suspended', notice('2027-01-14,1,,shut')],
  ['name its column effect', notice('2027-01-14,1,,suspended', 'efect')],
  ['lasts 366 days at most', notice('2072-01-14,1,,suspended')],
  ['Its letters were lost', { notices: ['تعمیرات', '??????? ?? 1'] }],
  [
    '--accept line-1-thu',
    { 'timetables/1': [/\nTHU.*/g, ''], release: ['3,', '4,'] },
  ],
  ['over the limit of 64000', { notices: [/$/, longNotices] }],
])('a refusal leaves the feed as it was: %s', (message, edits) => {
  const folder = scratchFolder();
  publish(folder);
  const before = contentsOf(folder);
  expect(() => publish(folder, edits)).toThrow(message);
  expect(contentsOf(folder)).toEqual(before);
});
