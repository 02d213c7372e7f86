import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { writeFiles } from '../tables/files';
import { contentsOf, scratchFolder } from '../tables/testing/small-tables';
import { appLinkFiles } from './app-link-files';
import { pageInFolder, refuseClash, screenPaths } from './screen-pages';
import { readSite } from './site-address';
import { refuseOtherFolder, replaceSite } from './site-folder';

test.each([
  ['https://guide.example', ''],
  ['https://guide.example/', ''],
  ['https://Guide.example/city/metro', '/city/metro'],
  [' https://guide.example/metro/index.html ', '/metro'],
])('the site %s is in the folder "%s"', (typed, folder) => {
  const site = readSite(typed);
  expect(site.folder).toBe(folder);
  expect(site.url.href).toBe(`https://guide.example${folder}/`);
});

test.each([
  ['guide.example/metro', 'Write it like'],
  ['http://guide.example/', 'only over HTTPS'],
  ['https://me:secret@guide.example/', 'Leave out any password'],
  ['https://guide.example/?metro', 'Leave out any password'],
  ['https://guide.example/my metro/', 'Latin letters'],
])('the site %s is refused: %s', (typed, advice) => {
  expect(() => readSite(typed)).toThrow(advice);
});

const paths = screenPaths({ stations: [{ id: 'west' }] });

test('each screen has a path, and each station its own', () => {
  expect(paths).toEqual(
    expect.arrayContaining(['/plan', '/route', '/station/west']),
  );
  expect(paths.filter((path) => !/^[/a-z-]+$/.test(path))).toEqual([]);
});

test('a folder that the router would cut out of a screen’s path is refused', () => {
  expect(() => refuseClash('/geo', paths)).toThrow('address /geo-map');
  expect(() => refuseClash('/metro', paths)).not.toThrow();
});

test('the page’s addresses get the folder once', () => {
  const page =
    'href="/a.svg" url(/b.woff2) src="/m/_expo/c.js" href="https://d"';
  expect(pageInFolder(page, '/m')).toBe(
    'href="/m/a.svg" url(/m/b.woff2) src="/m/_expo/c.js" href="https://d"',
  );
});

test('the signing ids give the two files, for the site’s folder alone', () => {
  const withColons = Array(32).fill('AB').join(':');
  const files = appLinkFiles('org.guide', '/metro', {
    ANDROID_CERT_SHA256: `${withColons}, ${'ab'.repeat(32)}`,
    APPLE_TEAM_ID: 'ABCDE12345',
  });
  expect(files.map(([name, text]) => [name, JSON.parse(text)])).toEqual([
    [
      '.well-known/assetlinks.json',
      [
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: 'org.guide',
            sha256_cert_fingerprints: [withColons, withColons],
          },
        },
      ],
    ],
    [
      '.well-known/apple-app-site-association',
      {
        applinks: {
          details: [
            {
              appIDs: ['ABCDE12345.org.guide'],
              components: [{ '/': '/metro/*' }],
            },
          ],
        },
      },
    ],
  ]);
  expect(appLinkFiles('org.guide', '', {})).toEqual([]);
});

test.each([
  ['ANDROID_CERT_SHA256', Array(20).fill('AB').join(':')],
  ['APPLE_TEAM_ID', 'My Team'],
])('a mistaken %s is refused', (name, value) => {
  expect(() => appLinkFiles('a.b', '', { [name]: value })).toThrow(name);
});

function folderWith(...names) {
  const folder = scratchFolder();
  writeFiles(names.map((name) => [join(folder, name), '']));
  return folder;
}

test('a new site takes the old one’s place, and leaves its feed and its repository', () => {
  const folder = folderWith('_expo/old.js', 'feed/manifest.json', '.git/HEAD');
  refuseOtherFolder(folder);
  replaceSite(folder, folderWith('_expo/new.js'));
  expect(Object.keys(contentsOf(folder)).sort()).toEqual([
    '.git/HEAD',
    '_expo/new.js',
    'feed/manifest.json',
  ]);
});

test('a folder that holds only a feed takes a site, and one that holds more does not', () => {
  const folder = folderWith('feed/manifest.json');
  refuseOtherFolder(folder);
  mkdirSync(join(folder, 'photos'));
  expect(() => refuseOtherFolder(folder)).toThrow('holds photos');
});
