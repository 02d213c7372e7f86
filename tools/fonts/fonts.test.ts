import { readFileSync, readdirSync } from 'node:fs';

import bundle from '@assets/bundle.json';
import icons from '@assets/fonts/icons.json';

import { LATIN, PERSIAN } from './characters';

it('has every icon that the data names, or else run `npm run fonts`', () => {
  const named = bundle.facilities.map(({ icon }) => icon);
  expect(named.filter((icon) => !Object.hasOwn(icons, icon))).toEqual([]);
});

it('keeps every character of the app’s own words', () => {
  const folder = 'src/core/i18n/catalogues';
  const words = readdirSync(folder).map((name) =>
    readFileSync(`${folder}/${name}`, 'utf8'),
  );
  const kept = new Set(`${LATIN}${PERSIAN}\n`);
  expect([...new Set(words.join(''))].filter((one) => !kept.has(one))).toEqual(
    [],
  );
});
