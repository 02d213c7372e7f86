import { oncePer } from '@/core/domain/once-per';
import {
  boxAround,
  boxesMeet,
  type Box,
  type Point,
} from '@/features/map/domain/geometry';
import type { Bundle, Road } from '@/features/network/domain/bundle';
import { extentsMeet, type Extent } from '@/features/network/domain/extent';
import { unpackShape, type Shape } from '@/features/network/domain/paths';
import type { AreaKind, RoadClass } from '@/features/network/domain/road-class';
import { stretchesMeeting } from '@/features/network/domain/roads-near';

import { cityOf, METRES_PER_UNIT } from './city-diagram';

/** A road's line or an area's ring, on the grid. */
export interface Outline {
  readonly points: readonly Point[];
  readonly box: Box;
  /** As path data in whole metres, so that it serves every zoom. */
  readonly d: string;
}

export interface RoadInView {
  readonly road: Road;
  readonly roadClass: RoadClass;
  readonly outlines: readonly Outline[];
}

function pathData(points: readonly Point[]): string {
  let [d, lastX, lastY] = ['', 0, 0];
  for (const point of points) {
    const x = Math.round(point.x * METRES_PER_UNIT);
    const y = Math.round(point.y * METRES_PER_UNIT);
    d += `${d ? 'l' : 'M'}${x - lastX} ${y - lastY}`;
    lastX = x;
    lastY = y;
  }
  return d;
}

/** A shape is put on the grid when it first comes into view. */
export const outlinesIn = oncePer((bundle: Bundle) =>
  oncePer(({ paths }: Shape): readonly Outline[] =>
    paths.map((path) => {
      const points = path.map(cityOf(bundle).project);
      return { points, box: boxAround(points), d: pathData(points) };
    }),
  ),
);

function extentOf(bundle: Bundle, view: Box): Extent {
  const { positionAt } = cityOf(bundle);
  const { lat: north, lng: west } = positionAt({ x: view.left, y: view.top });
  const corner = positionAt({ x: view.right, y: view.bottom });
  return { north, west, south: corner.lat, east: corner.lng };
}

/** The roads of some classes that reach into a grid box, class by class. */
export function roadsInView(
  bundle: Bundle,
  view: Box,
  classes: readonly RoadClass[],
): RoadInView[] {
  const near = stretchesMeeting(bundle, extentOf(bundle, view));
  const outlinesOf = outlinesIn(bundle);
  return classes.flatMap((roadClass) =>
    near
      .filter(({ stretch }) => stretch.roadClass === roadClass)
      .map(({ road, stretch }) => ({
        road,
        roadClass,
        outlines: outlinesOf(stretch).filter(({ box }) => boxesMeet(view, box)),
      })),
  );
}

export const areasOf = oncePer((bundle: Bundle) =>
  (bundle.streetMap?.areas ?? []).map(({ kind, rings }) => ({
    kind,
    ...unpackShape(rings),
  })),
);

export function areasInView(
  bundle: Bundle,
  view: Box,
  kind: AreaKind,
): Outline[] {
  const extent = extentOf(bundle, view);
  return areasOf(bundle)
    .filter((area) => area.kind === kind && extentsMeet(extent, area.extent))
    .flatMap(outlinesIn(bundle));
}
