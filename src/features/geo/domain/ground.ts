import type { Box } from '@/features/map/domain/geometry';
import type { Ground, GroundLayer } from '@/features/map/domain/scene';
import type { Bundle } from '@/features/network/domain/bundle';
import { AREA_KINDS } from '@/features/network/domain/road-class';
import { stretchesOf, type Street } from '@/features/network/domain/streets';

import { METRES_PER_UNIT } from './city-diagram';
import {
  areasInView,
  outlinesIn,
  type Outline,
  type RoadInView,
} from './land-in-view';
import { classesShownAt, roadWidthAt } from './road-looks';

/** In pixels, for both sides together. */
const ROAD_EDGES = 1.4;
/** Wider than a metro line, which often runs over the street. */
const HIGHLIGHT_MARGIN = 13;

const pathDataOf = (outlines: readonly Outline[]): string =>
  outlines.map(({ d }) => d).join('');

interface View {
  readonly scale: number;
  /** On the grid. */
  readonly box: Box;
  readonly roads: readonly RoadInView[];
  readonly highlighted: Street | undefined;
}

/** One layer for each kind of area and class of road, however many are in view. */
export function groundOf(bundle: Bundle, view: View): Ground {
  const { scale, box, roads, highlighted } = view;
  const areas = AREA_KINDS.map((kind): GroundLayer => ({
    id: kind,
    d: pathDataOf(areasInView(bundle, box, kind)),
    colour: kind,
  }));
  const surfaces = classesShownAt(scale)
    .reverse()
    .map((roadClass) => ({
      id: roadClass,
      d: pathDataOf(
        roads.flatMap((it) => (it.roadClass === roadClass ? it.outlines : [])),
      ),
      colour: roadClass === 'expressway' ? roadClass : ('road' as const),
      width: roadWidthAt(scale, roadClass),
    }));
  // All edges go under all surfaces, so that roads join where they cross.
  const edges = surfaces.map(({ id, d, width }): GroundLayer => ({
    id: `${id}-edge`,
    d,
    colour: 'roadEdge',
    width: width + ROAD_EDGES,
  }));
  const layers = [...areas, ...edges, ...surfaces];
  if (highlighted) {
    layers.push({
      id: 'highlight',
      d: pathDataOf(stretchesOf(highlighted).flatMap(outlinesIn(bundle))),
      colour: 'brand',
      width: roadWidthAt(scale, highlighted.roadClass) + HIGHLIGHT_MARGIN,
      opacity: 0.55,
    });
  }
  return {
    scale: scale / METRES_PER_UNIT,
    layers: layers.filter(({ d }) => d !== ''),
  };
}
