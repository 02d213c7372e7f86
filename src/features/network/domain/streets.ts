import { oncePer } from '@/core/domain/once-per';

import type { Bundle, Road } from './bundle';
import type { Position } from './distance';
import { metresToPaths } from './path-distance';
import { type Path, type Shape, unpackShape } from './paths';
import { ROAD_CLASSES, type RoadClass } from './road-class';

/** A road with a name. Namesakes that do not meet are different streets. */
export interface Street extends Road {
  /** Its name, and its place among its namesakes if it is not the longest. */
  readonly id: string;
  readonly name: string;
  /** The largest class that any of it has. */
  readonly roadClass: RoadClass;
}

/** Reads no geometry. Empty when the bundle has no street map. */
export const streetsOf = oncePer((bundle: Bundle): readonly Street[] => {
  const counts = new Map<string, number>();
  const streets: Street[] = [];
  for (const { name, nameEn, aliases, paths } of bundle.streetMap?.roads ??
    []) {
    const roadClass = ROAD_CLASSES.find((each) => paths[each]);
    if (name === undefined || !roadClass) continue;
    const place = (counts.get(name) ?? 0) + 1;
    counts.set(name, place);
    const id = place === 1 ? name : `${name}~${place}`;
    streets.push({ id, name, nameEn, aliases, roadClass, paths });
  }
  return streets;
});

/** With no id, the streets are not read, and so not parsed. */
export function findStreet(
  bundle: Bundle,
  id: string | null | undefined,
): Street | undefined {
  return id ? streetsOf(bundle).find((street) => street.id === id) : undefined;
}

/** The part of a road that has one class. */
export interface Stretch extends Shape {
  readonly roadClass: RoadClass;
}

/** Decoded when first asked for. */
const stretchesIn = oncePer((packed: Road['paths']) => {
  const stretches: Stretch[] = [];
  for (const roadClass of ROAD_CLASSES) {
    const paths = packed[roadClass];
    if (paths) stretches.push({ roadClass, ...unpackShape(paths) });
  }
  return stretches;
});

export function stretchesOf(road: Road): readonly Stretch[] {
  return stretchesIn(road.paths);
}

/** In no order, and with both carriageways of a divided road. */
export function pathsOf(road: Road): Path[] {
  return stretchesOf(road).flatMap(({ paths }) => paths);
}

export function metresToStreet(from: Position, street: Street): number {
  return metresToPaths(from, pathsOf(street));
}
