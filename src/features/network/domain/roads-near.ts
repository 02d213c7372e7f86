import { oncePer } from '@/core/domain/once-per';

import type { Bundle, Road } from './bundle';
import type { Position } from './distance';
import { extentAround, extentOver, extentsMeet, type Extent } from './extent';
import { metresToPaths } from './path-distance';
import { runAtOnce, type Steps } from './steps';
import { streetsOf, stretchesOf, type Street, type Stretch } from './streets';

interface RoadStretch {
  readonly road: Road;
  readonly stretch: Stretch;
  /** The road's place in the bundle. */
  readonly at: number;
}

/** The stretches that start in one square, and all the ground that they cover. */
interface Cell {
  readonly members: RoadStretch[];
  extent: Extent;
}

const CELLS_PER_DEGREE = 40;
const ROADS_IN_A_STEP = 150;
/** Further than this, a street's name no longer says where a point is. */
const NEAR_METRES = 500;

function* fileRoads(bundle: Bundle, cells: Map<string, Cell>): Steps<void> {
  const squareOf = (degrees: number): number =>
    Math.floor(degrees * CELLS_PER_DEGREE);
  for (const [at, road] of (bundle.streetMap?.roads ?? []).entries()) {
    if (at % ROADS_IN_A_STEP === 0) yield;
    for (const stretch of stretchesOf(road)) {
      const { extent } = stretch;
      const key = `${squareOf(extent.south)} ${squareOf(extent.west)}`;
      const cell = cells.get(key) ?? { members: [], extent };
      cell.members.push({ road, stretch, at });
      cell.extent = extentOver(cell.extent, extent);
      cells.set(key, cell);
    }
  }
}

const gridOf = oncePer((bundle: Bundle) => {
  const cells = new Map<string, Cell>();
  return { cells, filing: fileRoads(bundle, cells) };
});

/** Decodes and files every road ahead of need. A question finishes what is left. */
export function indexRoads(bundle: Bundle): Steps<void> {
  return gridOf(bundle).filing;
}

/** In the order of their roads. */
export function stretchesMeeting(bundle: Bundle, area: Extent): RoadStretch[] {
  runAtOnce(indexRoads(bundle));
  return [...gridOf(bundle).cells.values()]
    .filter(({ extent }) => extentsMeet(area, extent))
    .flatMap(({ members }) =>
      members.filter(({ stretch }) => extentsMeet(area, stretch.extent)),
    )
    .sort((a, b) => a.at - b.at);
}

export interface NearestStreet {
  readonly street: Street;
  readonly metres: number;
}

/** Nothing when no named road is within 500 m. */
export function nearestStreet(
  bundle: Bundle,
  position: Position,
): NearestStreet | undefined {
  let nearest: Road | undefined;
  let least = NEAR_METRES;
  const near = extentAround(position, NEAR_METRES);
  for (const { road, stretch } of stretchesMeeting(bundle, near)) {
    if (road.name === undefined) continue;
    const metres = metresToPaths(position, stretch.paths);
    if (metres < least) [nearest, least] = [road, metres];
  }
  const street =
    nearest && streetsOf(bundle).find(({ paths }) => paths === nearest.paths);
  return street && { street, metres: Math.round(least) };
}
