import { rmSync } from 'node:fs';
import { join } from 'node:path';

import {
  contentsOf,
  plausibleTables,
  scratchFolder,
} from '../tables/testing/small-tables';
import { dataAsServed } from './feed-data';
import { writeFeed, writeFeedOf } from './write-feed';

const NOW = Date.parse('2027-01-14T08:00:00+03:30');
const HEADER =
  'id,text_fa,text_en,valid_from,valid_until,lines,stations,effect';
const RALLY = 'rally,بسته,Closed,2027-01-14,2027-01-14,,centre,closed';
const CLOSES = 'closes centre from 2027-01-14 00:00 until 2027-01-15 00:00';

const optionsFor = (rows, { edits = {}, ...options } = {}) => ({
  tablesFolder: plausibleTables({
    notices: [HEADER, ...rows].join('\n'),
    ...edits,
  }),
  shippedBundle: 'none',
  accepted: [],
  today: '2027-01-14',
  nowMs: NOW,
  ...options,
});

const publish = (folder, ...given) => writeFeed(folder, optionsFor(...given));

function serving(...given) {
  const folder = scratchFolder();
  publish(folder, ...given);
  return folder;
}

const dated = (period) => RALLY.replace('2027-01-14,2027-01-14', period);
const asText = (row) => row.replace(/closed$/, '');

test.each([
  ['rally-dates', 'lasts 366 days', [], [dated('2027-01-14,2028-01-14')]],
  ['rally-dates', 'lasts 366 days', [], [dated('2026-01-14,2027-01-14')]],
  ['rally-dates', 'lasts 32 days', [], [dated('2027-01-14,2027-02-14')]],
  ['rally-dates', 'lasts 366', [], [asText(dated('2027-01-14,2028-01-14'))]],
  ['rally-dates', 'starts in 364 days', [], [dated('2028-01-14,2028-01-14')]],
  ['rally-dates', 'is over before', [], [dated('2026-01-14,2026-01-14')]],
  ['rally-withdrawn', `rally is withdrawn: it ${CLOSES}`, [RALLY], []],
  ['rally-withdrawn', 'is not over', [dated('2027-02-01,2027-02-01')], []],
  [
    'rally-replaced',
    `closes west from 2027-01-14 00:00 until 2027-01-15 00:00 (was: ${CLOSES})`,
    [RALLY],
    [RALLY.replace('centre', 'west')],
  ],
  [
    'rally-replaced',
    'it says "Lifts are out" (was "Closed")',
    [asText(RALLY)],
    [asText(RALLY).replace('Closed', 'Lifts are out')],
  ],
  [
    'rally-replaced',
    'until 2027-01-14 07:00 (already over)',
    [RALLY],
    [dated('2027-01-14,2027-01-14 07:00')],
  ],
])('%s stops a feed until it is accepted: %s', (name, words, before, rows) => {
  const folder = serving(before);
  const files = contentsOf(folder);
  expect(() => publish(folder, rows)).toThrow(words);
  expect(() => publish(folder, rows)).toThrow(`again with: --accept ${name}`);
  expect(contentsOf(folder)).toEqual(files);

  const { changes } = publish(folder, rows, { accepted: [name] });
  expect(changes.at(-1)).toMatch(new RegExp(`^Accepted: .*\\[${name}\\]$`));
  expect(() => publish(folder, rows)).not.toThrow();
});

test('accepting a change does not accept a year that is mistyped in it', () => {
  const rows = [dated('2027-01-14,2028-01-14')];
  expect(() =>
    publish(serving([RALLY]), rows, { accepted: ['rally-replaced'] }),
  ).toThrow('--accept rally-dates --accept rally-replaced');
});

test('each notice’s fate is printed, and one that is over may go or come back', () => {
  const old = (id) => dated('2027-01-02,2027-01-02').replace('rally', id);
  const folder = serving([RALLY, old('gone'), old('again')]);
  const month = dated('2027-01-14,2027-02-13').replace('rally', 'month');
  const { changes } = publish(folder, [
    RALLY,
    RALLY.replace('rally', 'again'),
    month,
  ]);
  const was =
    'closes centre from 2027-01-02 00:00 until 2027-01-03 00:00 (already over)';
  expect(changes).toEqual([
    'The data is unchanged since version 3',
    `Notice rally is unchanged: it ${CLOSES}`,
    `Notice again is changed: it ${CLOSES} (was: ${was})`,
    'Notice month is added: it closes centre from 2027-01-14 00:00 until 2027-02-14 00:00',
    `Notice gone is withdrawn: it ${was}`,
  ]);
});

test.each([
  ['unreleased', { stations: ['West', 'Far West'] }],
  ['half-typed', { stations: ['35.7,51.38', '35.7,'] }],
])('a notice is published alone while a table has an %s edit', (_, edits) => {
  const folder = serving([]);
  const before = contentsOf(folder);
  const options = optionsFor([RALLY], { edits });
  expect(() => writeFeed(folder, options)).toThrow('npm run feed:notices');

  writeFeedOf(folder, dataAsServed(folder), options);
  const after = contentsOf(folder);
  expect(after['bundle-3.json']).toBe(before['bundle-3.json']);
  expect(JSON.parse(after['manifest.json'])).toEqual({
    ...JSON.parse(before['manifest.json']),
    issuedAt: expect.any(String),
    notices: [expect.objectContaining({ id: 'rally', effect: 'closed' })],
  });
});

test('notices alone need the bundle that the manifest names', () => {
  const folder = serving([]);
  rmSync(join(folder, 'bundle-3.json'));
  expect(() => dataAsServed(folder)).toThrow('bundle-3.json: there is no such');
});

test('each manifest is dated after the last, unless that one’s clock was far ahead', () => {
  const issuedAfter = (nowMs) =>
    Date.parse(publish(serving([], { nowMs }), []).manifest.issuedAt);
  expect(issuedAfter(NOW - 5000)).toBe(NOW);
  expect(issuedAfter(NOW + 5000)).toBe(NOW + 5001);
  expect(issuedAfter(Date.parse('2072-01-14'))).toBe(NOW);
});
