import { appendFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeFeed } from '../feed/write-feed';
import { plausibleTables, scratchFolder } from '../tables/testing/small-tables';
import { readFeed } from './read-feed';

function builtFeed() {
  const feedFolder = scratchFolder();
  const shippedBundle = join(feedFolder, 'none');
  writeFeed(feedFolder, {
    tablesFolder: plausibleTables(),
    shippedBundle,
    accepted: [],
    today: '2027-01-06',
  });
  return feedFolder;
}

test('a built feed gives its bundle and its notices', () => {
  expect(readFeed(builtFeed())).toMatchObject({
    bundle: { meta: { version: 3 } },
    notices: [{ id: 'works' }],
  });
});

test.each([
  ['its checksum is not', appendFileSync, 'bundle-3.json', ' '],
  ['manifest.json: it is not JSON', writeFileSync, 'manifest.json', '{'],
  ['at bundleUrl', writeFileSync, 'manifest.json', '{}'],
])('a damaged feed is refused: %s', (cause, write, name, text) => {
  const folder = builtFeed();
  write(join(folder, name), text);
  expect(() => readFeed(folder)).toThrow(cause);
});
