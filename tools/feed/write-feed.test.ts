import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { readBundle } from '@/features/network/domain/read-bundle';
import { manifestSchema } from '@/features/updates/domain/manifest';

import {
  contentsOf,
  scratchFolder,
  smallTables,
} from '../tables/testing/small-tables';
import { writeFeed } from './write-feed';

const publish = (
  feedFolder,
  edits = {},
  shippedBundle = join(feedFolder, 'none'),
) => writeFeed({ feedFolder, tablesFolder: smallTables(edits), shippedBundle });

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
  const { checksum } = publish(folder);
  expect(publish(folder, { notices: [/\n.*/, ''] })).toMatchObject({
    checksum,
    notices: [],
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

const longNotices = Array.from(
  { length: 70 },
  (_, at) => `\nn${at},ن,${'x'.repeat(900)},2027-01-14,2027-01-20,,`,
).join('');

test.each([
  ['the version is still 3', renamed],
  ['the version is still 3', { release: ['01-06', '01-07'] }],
  ['the tables are only version 2', { release: ['3,', '2,'] }],
  ['it was published on 2027-01-06, after', { release: ['3,2027', '4,2026'] }],
  [
    'row 2: stations is "west oast". "oast" is unknown',
    { notices: ['east', 'oast'] },
  ],
  ['row 2: valid_until: Must be later', { notices: ['01-20', '01-13'] }],
  [
    'row 2: valid_from is "2027-01-14 14:30Z"',
    { notices: ['14:30', '14:30Z'] },
  ],
  ['over the limit of 64000', { notices: [/$/, longNotices] }],
])('a refusal leaves the feed as it was: %s', (message, edits) => {
  const folder = scratchFolder();
  publish(folder);
  const before = contentsOf(folder);
  expect(() => publish(folder, edits)).toThrow(message);
  expect(contentsOf(folder)).toEqual(before);
});
