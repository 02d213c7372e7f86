import { decode, encode } from '@googlemaps/polyline-codec';

import type { Position } from './distance';

export type Path = readonly Position[];

/** Of a degree: about 10 m, which is as exact as the streets are drawn. */
export const PATH_DECIMALS = 4;

/** Two or more points of an encoded polyline, each a pair of numbers. */
const POLYLINE = /^(?:(?:[_-~]{0,4}[?-^]){2}){2,}$/;

/** A bundle holds paths as encoded polylines, with a space between them. */
export function packPaths(paths: readonly Path[]): string {
  return paths.map((path) => encode([...path], PATH_DECIMALS)).join(' ');
}

export function unpackPaths(packed: string): Path[] {
  return packed
    .split(' ')
    .map((path) =>
      decode(path, PATH_DECIMALS).map(([lat, lng]) => ({ lat, lng })),
    );
}

export function arePackedPaths(text: string): boolean {
  return text.split(' ').every((path) => POLYLINE.test(path));
}
