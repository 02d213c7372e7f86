import { toLatinDigits } from '@/core/domain/digits';

import type { Bundle } from './bundle';
import { nearestStation, type Position } from './distance';

const MAX_LENGTH = 2000;

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
/** In a maps app's link, the marked point before the middle of the view. */
const IN_A_LINK = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:mlat|lat|latitude)=${DECIMAL}&(?:mlon|lng|lon|longitude)=${DECIMAL}`,
  `[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?${DECIMAL},[+ ]?${DECIMAL}`,
  `(?:geo:|@|[?&]ll=|/)${DECIMAL},[+ ]?${DECIMAL}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Degrees with a fraction, or with minutes and perhaps seconds, and perhaps a side. */
const ANGLE = String.raw`(-?\d{1,3}(?:[.,/]\d+°?|° ?\d\d?(?:\.\d+)?'(?: ?\d\d?(?:\.\d+)?")?)(?: ?[NSEW])?)`;
const TYPED = new RegExp(`^[([]?${ANGLE}(?: ?[,;] ?| )${ANGLE}[)\\]]?$`, 'i');

function plain(text: string): string {
  return toLatinDigits(text)
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/%2C|[،٬]/gi, ',')
    .replace(/٫/g, '.')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function degreesIn(angle: string): number {
  const parts = angle.replace(/[,/]/, '.').match(/[\d.]+/g) ?? [];
  const size = parts.reduce(
    (sum, part, at) => sum + Number(part) / 60 ** at,
    0,
  );
  return /^-|[SW]$/i.test(angle) ? -size : size;
}

/**
 * The position in typed or pasted text: two numbers, or a maps app's link.
 * Programs differ on which number is first, so the order nearer the network wins.
 */
export function positionIn(bundle: Bundle, text: string): Position | undefined {
  if (text.length > MAX_LENGTH || !/[0-9۰-۹٠-٩]/.test(text)) return undefined;
  const tidied = plain(text);
  const patterns = /geo:|https?:/i.test(tidied) ? IN_A_LINK : [TYPED];
  const match = patterns.map((it) => it.exec(tidied)).find(Boolean);
  if (!match) return undefined;
  const [first, second] = match.slice(1).map(degreesIn);
  const away = (position: Position): number =>
    nearestStation(bundle.stations, position).metres;
  return [
    { lat: first, lng: second },
    { lat: second, lng: first },
  ]
    .filter(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180)
    .sort((a, b) => away(a) - away(b))[0];
}
