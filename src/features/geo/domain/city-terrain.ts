import type { Language } from '@/core/domain/language';
import {
  grown,
  holds,
  scaled,
  scaledBox,
  type Box,
  type Point,
} from '@/features/map/domain/geometry';
import { octagonOfBox, type Occupancy } from '@/features/map/domain/occupancy';
import { occupancyOf, occupyDisc } from '@/features/map/domain/room';
import {
  ENTRANCE_SIDE,
  letteringFor,
  type Scene,
} from '@/features/map/domain/scene';
import type { Terrain } from '@/features/map/domain/terrain';
import type { Bundle } from '@/features/network/domain/bundle';
import type { Street } from '@/features/network/domain/streets';

import { cityOf, METRES_PER_UNIT } from './city-diagram';
import { groundOf } from './ground';
import { roadsInView } from './land-in-view';
import { placeCaptions } from './place-captions';
import { classesShownAt } from './road-looks';
import { streetCaptions } from './street-captions';

/** A metre to a pixel: the streets are no more exact. */
const CLOSEST_SCALE = 150;
/** Further out, a station's dot hides its entrances. */
const ENTRANCES_FROM = 45;
const ROAMING_METRES = 8000;
/** In pixels: a wide road's edge shows before its middle does. */
const ROAD_REACH = 12;
const CAPTION_SIZE = { en: 11, fa: 11.5 };

function roomTakenIn(scene: Scene, window: Box): Occupancy {
  const taken = occupancyOf(scene.strokes, scene.dots, grown(window, 100));
  for (const badge of scene.badges) occupyDisc(taken, badge);
  for (const { box } of scene.labels) taken.add({ shape: octagonOfBox(box) });
  for (const entrance of scene.entrances ?? []) {
    occupyDisc(taken, { ...entrance, radius: ENTRANCE_SIDE / 2 });
  }
  return taken;
}

/** In pixels. One that would lie on another, or on a station's dot, waits for a closer zoom. */
function entrancesApart(
  entrances: readonly Point[],
  stops: readonly Point[],
  scale: number,
  window: Box,
): Point[] {
  const near = scaledBox(grown(window, 100), 1 / scale);
  const inWindow = (points: readonly Point[]): Point[] =>
    points
      .filter((point) => holds(near, point))
      .map((point) => scaled(point, scale));
  const drawn = inWindow(stops);
  return inWindow(entrances).filter(({ x, y }) => {
    const isClear = drawn.every(
      (other) =>
        Math.max(Math.abs(other.x - x), Math.abs(other.y - y)) >= ENTRANCE_SIDE,
    );
    if (isClear) drawn.push({ x, y });
    return isClear;
  });
}

interface Options {
  readonly language: Language;
  /** The rider's text size, as a factor. */
  readonly textScale: number;
  readonly highlighted?: Street;
}

/** The streets, parks, water, entrances and names that lie under the lines. */
export function cityTerrain(bundle: Bundle, options: Options): Terrain {
  const { language, textScale, highlighted } = options;
  const { diagram, neighbourhoods, entrances } = cityOf(bundle);
  const lettering = letteringFor(language, CAPTION_SIZE[language] * textScale);
  return {
    bounds: grown(diagram.bounds, ROAMING_METRES / METRES_PER_UNIT),
    closest: CLOSEST_SCALE,
    entrancesIn: (scale, window) =>
      scale < ENTRANCES_FROM
        ? []
        : entrancesApart(entrances, diagram.stops, scale, window),
    under(scene, window, named) {
      const { scale } = scene;
      const box = scaledBox(grown(window, ROAD_REACH), 1 / scale);
      const roads = roadsInView(bundle, box, classesShownAt(scale));
      const taken = roomTakenIn(scene, named);
      const setting = { scale, window: named, language, lettering, taken };
      return {
        ...scene,
        ground: groundOf(bundle, { scale, box, roads, highlighted }),
        captionLettering: lettering,
        captions: [
          ...streetCaptions(roads, setting),
          ...placeCaptions(neighbourhoods, setting),
        ],
      };
    },
  };
}
