import { readFileSync } from 'node:fs';

import { frozenBundle } from '@/testing/frozen-bundle';

import { trainsOf } from '../build/stop-patterns';
import { directionsOf, startOf } from '../review/directions';
import { tablesOf } from '../tables/testing/bundle-tables';
import { scratchFolder, smallTables } from '../tables/testing/small-tables';
import { timetableText } from '../tables/timetable-table';
import { writeFeed } from './write-feed';

/** Each example table in the manual is a block that names its file. */
const blocks = [
  ...readFileSync('docs/publishing.md', 'utf8').matchAll(
    /```csv (\S+)\.csv\n([^`]*)\n```/g,
  ),
];
const examples = {};
for (const [, name, text] of blocks) {
  examples[name] = [examples[name], text].filter(Boolean).join('\n');
}

const startingAt = (train, start) => ({
  ...train,
  calls: train.calls.map((call) => ({
    ...call,
    time: call.time - startOf(train) + start,
  })),
});

/** Stands in for the operator's workbooks, which the manual says to import. */
function imported(service, lineIds, trainsIn) {
  return frozenBundle.lines
    .filter(({ id }) => lineIds.split(' ').includes(id))
    .map((line) => {
      const usual = directionsOf(
        line,
        trainsOf(frozenBundle.timetable, line.id),
      );
      const text = timetableText(usual.flatMap(trainsIn), line.stationIds);
      return [`special-services/${service}/${line.id}`, text];
    });
}

const extra =
  (starts) =>
  ({ trains }) =>
    starts.map((start) => startingAt(trains.at(-1), start));
const workbooks = Object.fromEntries([
  ...imported('nowruz', '1 2 3 4 5 6 7', ({ trains }) =>
    trains.filter((_, at) => at % 3 > 0),
  ),
  ...imported('ghadr', '1 2 3 4 6 7', extra([1410, 1470, 1530, 1590])),
  ...imported('summer', '1 2 3 4 6 7', (direction) =>
    direction.dayType === 'FRI_HOL' ? [] : extra([270, 290, 310])(direction),
  ),
]);

test('the manual’s unusual days build together, and only the four months are doubted', () => {
  const tablesFolder = smallTables(
    { ...workbooks, ...examples },
    tablesOf(frozenBundle),
  );
  const folder = scratchFolder();
  const options = {
    tablesFolder,
    shippedBundle: 'none',
    accepted: ['summer-dates'],
    nowMs: Date.parse('2027-01-06'),
    today: '2027-01-06',
  };
  const { manifest, changes } = writeFeed(folder, options);
  expect(changes.filter((line) => line.startsWith('Notice'))).toEqual([
    'Notice rally is added: it closes meydan-e-azadi from 2027-02-11 06:00 until 2027-02-11 14:00',
    'Notice parand is added: it suspends all of line 1-parand from 2027-06-04 00:00 until 2027-06-05 00:00',
  ]);
  const { specialServices } = JSON.parse(
    readFileSync(`${folder}/${manifest.bundleUrl}`, 'utf8'),
  );
  expect(specialServices.map(({ id, effect }) => `${id} ${effect}`)).toEqual([
    'nowruz replaces',
    'ghadr-19 adds',
    'ghadr-21 adds',
    'ghadr-23 adds',
    'derby adds',
    'summer adds',
  ]);
  expect(specialServices[4].timetable).toMatchObject([
    { lineId: '5', starts: { FRI_HOL: [1370, 1380] } },
  ]);
});
