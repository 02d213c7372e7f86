import * as fc from 'fast-check';

import { frozenBundle } from '@/testing/frozen-bundle';

import { find } from './find';
import queries from './fixtures/station-queries.json';
import {
  idsFor,
  latinSpellingsOf,
  LAYOUTS,
  onLatinKeys,
  onPersianKeys,
  sameSoundsOf,
  slipsOf,
} from './testing/mistakes';

const { stations } = frozenBundle;
const SEED = 1405;

const casesOf = (queriesOf) =>
  stations.flatMap((station) =>
    queriesOf(station).map((q) => ({ q, first: station.id })),
  );
const missesIn = (cases) =>
  cases.filter(({ q, first }) => idsFor(q)[0] !== first);

describe('what riders type', () => {
  const clear = queries.filter(({ first }) => first);

  test.each([...new Set(clear.map(({ kind }) => kind))])(
    'every query of the kind %s ranks its station first',
    (kind) => {
      expect(missesIn(clear.filter((query) => query.kind === kind))).toEqual(
        [],
      );
    },
  );

  test('with the places beside them, over 95% still lead to that station first', () => {
    const led = clear.filter(
      ({ q, first }) => find(frozenBundle, q)[0].station.id === first,
    );
    expect(led.length / clear.length).toBeGreaterThan(0.95);
  });

  test.each(queries.filter(({ all }) => all))(
    '$q offers every station that fits',
    ({ q, all }) => {
      expect(idsFor(q).slice(0, 5)).toEqual(expect.arrayContaining(all));
    },
  );
});

describe('every station ranks first for', () => {
  test.each([
    ['its own names', (s) => [s.nameFa, s.nameEn]],
    [
      'its names without spaces',
      (s) =>
        [s.nameFa, s.nameEn].map((name) => name.replace(/[ \u200c-]/g, '')),
    ],
    [
      'its names with "station" added',
      (s) => [`ایستگاه مترو ${s.nameFa}`, `${s.nameEn} metro station`],
    ],
    ['other Latin spellings', (s) => latinSpellingsOf(s.nameEn)],
    ['Persian letters that sound the same', (s) => sameSoundsOf(s.nameFa)],
    [
      'the standard layout left on by mistake',
      (s) => [
        onLatinKeys(s.nameFa, LAYOUTS.standard),
        onPersianKeys(s.nameEn, LAYOUTS.standard),
      ],
    ],
    [
      'the legacy layout left on by mistake',
      (s) => [
        onLatinKeys(s.nameFa, LAYOUTS.legacy),
        onPersianKeys(s.nameEn, LAYOUTS.legacy),
      ],
    ],
  ])('%s', (_, queriesOf) => {
    expect(missesIn(casesOf(queriesOf))).toEqual([]);
  });
});

test('every alias finds its station in the first three', () => {
  const lost = casesOf((station) => station.aliases).filter(
    ({ q, first }) => !idsFor(q).slice(0, 3).includes(first),
  );
  expect(lost).toEqual([]);
});

test('over 98% of single slips still rank their station first', () => {
  const slips = casesOf((s) => [...slipsOf(s.nameFa), ...slipsOf(s.nameEn)]);
  const sample = fc.sample(fc.constantFrom(...slips), {
    seed: SEED,
    numRuns: 1500,
  });
  expect(missesIn(sample).length / sample.length).toBeLessThan(0.02);
});

test.each(['7', '۷', '٧', 'هفت', 'هفتم', 'seven', '7th', 'haft'])(
  'a number may be written as %s',
  (seven) => {
    expect(idsFor(`${seven} تیر`)[0]).toBe('shohada-ye-haftom-e-tir');
  },
);

test('a name ranks before an alias, and an alias before an address', () => {
  expect(find(frozenBundle, 'مولوی', { only: 'station' })).toMatchObject([
    { station: { id: 'mowlavi' }, isSimilar: false },
    { station: { id: 'meydan-e-mohammadiyeh' }, alias: 'مولوی' },
    { station: { id: 'mahdiyeh' }, isByAddress: true, isSimilar: true },
  ]);
});

test('a name without its road word ranks before the same old name of another', () => {
  expect(idsFor('Azadi').slice(0, 2)).toEqual(['meydan-e-azadi', 'shademan']);
});

test('a consonant y is not taken for a vowel', () => {
  expect(find(frozenBundle, 'Sayad')[0].station.id).toBe(
    'shahid-sayyad-shirazi',
  );
});

test('a prefix ranks before a word inside a name', () => {
  expect(idsFor('حسین').slice(0, 2)).toEqual(['hossein-abad', 'imam-hossein']);
});

test('a name that is right brings no near misses with it', () => {
  expect(idsFor('Sarbaz')).toEqual(['sarbaz']);
});

test('another bundle is searched by its own names', () => {
  const renamed = { ...stations[0], nameEn: 'Juniper Hill' };
  const bundle = {
    ...frozenBundle,
    stations: [renamed, stations[1]],
    places: [],
  };
  expect(find(bundle, 'juniper')).toMatchObject([{ station: renamed }]);
  expect(idsFor('juniper')).toEqual([]);
});

describe('nonsense', () => {
  test.each([
    '',
    '   ',
    'asdf',
    'qwerty',
    'xyz',
    'zzzz',
    'hello',
    'test',
    'London',
    'lorem ipsum',
    'ققققق',
    'شسیب',
    'پیتزا',
    'میدان فلان',
    '99999',
    '.*',
    '(((',
    '\\',
    '🚇🚇',
  ])('"%s" finds nothing', (query) => {
    expect(idsFor(query)).toEqual([]);
  });

  test.each(['abcdefghijklmnopqrstuvwxyz', 'ابپتثجچحخدذرزژسشصضطظعغفقکگلمنوهی'])(
    'under 1 in 100 random words from %s find anything',
    (alphabet) => {
      const word = fc.string({
        unit: fc.constantFrom(...alphabet),
        minLength: 6,
        maxLength: 12,
      });
      const words = fc.sample(word, {
        seed: SEED,
        numRuns: 400,
        unbiased: true,
      });
      expect(words.filter((q) => idsFor(q).length > 0).length).toBeLessThan(4);
    },
  );

  test('a paste of 10,000 characters finds nothing', () => {
    expect(idsFor('تجریش '.repeat(1700))).toEqual([]);
  });

  test('any text at all gives each station at most once', () => {
    const arabicBlock = fc
      .integer({ min: 0x600, max: 0x6ff })
      .map((code) => String.fromCharCode(code));
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'binary' }),
      fc.string({ unit: arabicBlock }),
    );
    fc.assert(
      fc.property(text, (query) => {
        const ids = idsFor(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});
