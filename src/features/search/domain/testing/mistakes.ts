import { frozenBundle } from '@/testing/frozen-bundle';

import { find } from '../find';

export const idsFor = (query: string) =>
  find(frozenBundle, query, { only: 'station' }).map(
    ({ station }) => station.id,
  );

const ROWS = [
  'qwertyuiop',
  'asdfghjkl',
  'zxcvbnm',
  'ضصثقفغعهخحجچ',
  'شسیبلاتنمکگ',
  'ظطزرذدپو',
];

function keysBeside(letter: string) {
  const row = ROWS.find((keys) => keys.includes(letter)) ?? '';
  const at = row.indexOf(letter);
  return [row[at - 1], row[at + 1]].filter(Boolean);
}

/** Every way to drop, double, swap or mistype one letter. */
export function slipsOf(name: string) {
  const text = name.toLowerCase();
  return [...text].flatMap((letter, at) => {
    if (!/\p{L}/u.test(letter)) return [];
    const [before, after] = [text.slice(0, at), text.slice(at + 1)];
    return [
      before + after,
      before + letter + letter + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...keysBeside(letter).map((key) => before + key + after),
    ];
  });
}

/** The name with each rule applied alone, and with all of them applied. */
function variantsOf(name: string, rules: [RegExp, string][]) {
  const all = rules.reduce((text, rule) => text.replace(...rule), name);
  const variants = [all, ...rules.map((rule) => name.replace(...rule))];
  return [...new Set(variants)].filter((variant) => variant !== name);
}

export const latinSpellingsOf = (name: string) =>
  variantsOf(name.toLowerCase(), [
    [/gh/g, 'q'],
    [/ou/g, 'oo'],
    [/ou/g, 'u'],
    [/ow/g, 'o'],
    [/ey/g, 'ei'],
    [/iyeh\b/g, 'ieh'],
    [/eh\b/g, 'e'],
    [/-(y?e) /g, '$1 '],
    [/-y?e /g, ' '],
    [/-e /g, '-i '],
    [/([a-z])\1/g, '$1'],
    [/\bimam/g, 'emam'],
    [/(?<=[^aeiou ])i(?=[^aeiouy])/g, 'ee'],
    [/i\b/g, 'y'],
    [/v/g, 'w'],
    [/kh/g, 'x'],
    [/abad/g, ' abad'],
  ]);

export const sameSoundsOf = (name: string) =>
  ['سص', 'صس', 'ثس', 'تط', 'طت', 'زذ', 'زظ', 'ضز', 'قغ', 'غق', 'حه', 'عا']
    .filter(([letter]) => name.includes(letter))
    .map(([letter, other]) => name.replace(letter, other));

// Written out apart from the search's own tables, so that each checks the other.
const KEYS =
  "اh بf پm تj ثe ج[ چ] حp خo دn ذb رv زc ژC سs شa صw ضq طx ظz عu غy فt قr ک; گ' لg مl نk و, هi یd آH ئS";
const keyOf = Object.fromEntries(KEYS.split(' ').map((pair) => [...pair]));

export const LAYOUTS: Record<string, Record<string, string>> = {
  standard: keyOf,
  legacy: { ...keyOf, پ: '\\', ئ: 'm' },
};

export const onLatinKeys = (name: string, layout: Record<string, string>) =>
  [...name.replace(/\u200c/g, ' ')].map((key) => layout[key] ?? key).join('');

export const onPersianKeys = (name: string, layout: Record<string, string>) =>
  [...name.toLowerCase()]
    .map((key) => Object.keys(layout).find((fa) => layout[fa] === key) ?? key)
    .join('');
