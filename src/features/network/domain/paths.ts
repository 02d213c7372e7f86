import { decode, encode } from '@googlemaps/polyline-codec';

import type { Position } from './distance';
import type { Extent } from './extent';

export type Path = readonly Position[];

/** Of a degree: about 10 m, which is as exact as the streets are drawn. */
export const PATH_DECIMALS = 4;

/** Two or more points of an encoded polyline, each a pair of numbers. */
const POLYLINE = /^(?:(?:[_-~]{0,4}[?-^]){2}){2,}$/;

/** A bundle holds paths as encoded polylines, with a space between them. */
export function packPaths(paths: readonly Path[]): string {
  return paths.map((path) => encode([...path], PATH_DECIMALS)).join(' ');
}

/** Paths, and the extent that tells at a glance whether they are far away. */
export interface Shape {
  readonly paths: readonly Path[];
  readonly extent: Extent;
}

export function unpackShape(packed: string): Shape {
  const extent = { south: 90, west: 180, north: -90, east: -180 };
  const paths = packed.split(' ').map((path) =>
    decode(path, PATH_DECIMALS).map((pair) => {
      const lat = pair[0];
      const lng = pair[1];
      if (lat < extent.south) extent.south = lat;
      if (lat > extent.north) extent.north = lat;
      if (lng < extent.west) extent.west = lng;
      if (lng > extent.east) extent.east = lng;
      return { lat, lng };
    }),
  );
  return { paths, extent };
}

export function arePackedPaths(text: string): boolean {
  return text.split(' ').every((path) => POLYLINE.test(path));
}
