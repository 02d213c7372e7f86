import type { Language } from '@/core/domain/language';
import {
  boxesMeet,
  scaledBox,
  distanceBetween,
  holds,
  scaled,
  type Point,
} from '@/features/map/domain/geometry';
import type { Caption } from '@/features/map/domain/place-labels';
import { lengthOf, pointAlong } from '@/features/map/domain/polyline';
import { octagonsAlong } from '@/features/map/domain/room';
import { textWidth } from '@/features/map/domain/text-width';
import type { Road } from '@/features/network/domain/bundle';
import { placeNameIn } from '@/features/network/domain/place-name';

import { boxAt } from './box-at';
import type { RoadInView } from './land-in-view';
import type { CaptionSetting } from './place-captions';
import { ROAD_LOOKS } from './road-looks';

// All lengths are in pixels.
/** Between the spots that are tried along a road. */
const STEP = 45;
/** A name stands once in each square of this side. The squares are fixed, so a pan moves no name. */
const TILE = 320;
/** Between two of one name in neighbouring squares. */
const REPEAT = 170;
/** Around a name, so that the map stays mostly streets. */
const AIR = 7;
/** From the middle of a metro line to the edge of a name beside it. */
const BESIDE_TRACK = 7;
/** A stretch whose ends are closer than this share of its length is too bent to write on. */
const STRAIGHT = 0.985;

/** From its left end to its right. */
type Baseline = readonly [Point, Point];

/** Straight stretches of a line. */
function baselinesOn(points: readonly Point[], width: number): Baseline[] {
  const spare = lengthOf(points) - width;
  const baselines: Baseline[] = [];
  for (let along = (spare / 2) % STEP; along <= spare; along += STEP) {
    const [a, b] = [along, along + width].map((it) => pointAlong(points, it));
    if (distanceBetween(a, b) < STRAIGHT * width) continue;
    baselines.push(a.x <= b.x ? [a, b] : [b, a]);
  }
  return baselines;
}

function shifted([a, b]: Baseline, up: number): Baseline {
  const share = up / distanceBetween(a, b);
  const [x, y] = [(b.y - a.y) * share, (a.x - b.x) * share];
  return [
    { x: a.x + x, y: a.y + y },
    { x: b.x + x, y: b.y + y },
  ];
}

const middleOf = ([a, b]: Baseline): Point => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

function repeats(a: Point, b: Point): boolean {
  const tileOf = (pixels: number): number => Math.floor(pixels / TILE);
  const sharesTile = tileOf(a.x) === tileOf(b.x) && tileOf(a.y) === tileOf(b.y);
  return sharesTile || distanceBetween(a, b) < REPEAT;
}

function nameOf(
  { name, nameEn }: Road,
  language: Language,
): string | undefined {
  // On a map it goes without saying that a street is one.
  return (
    name &&
    placeNameIn(language, { name, nameEn }).replace(/^خیابان | Street$/, '')
  );
}

/** Writes each road's name along it, or beside the metro line over it. Earlier roads choose first. */
export function streetCaptions(
  roads: readonly RoadInView[],
  { scale, window, language, lettering, taken }: CaptionSetting,
): Caption[] {
  const reach = lettering.fontSize / 2;
  const sides = [0, reach + BESIDE_TRACK, -reach - BESIDE_TRACK];
  const isFree = ([a, b]: Baseline): boolean =>
    !octagonsAlong(a, b, reach).some(taken.blocker);
  const written = new Map<string, Point[]>();
  const captions: Caption[] = [];

  function write(text: string, width: number, baseline: Baseline): void {
    const middle = middleOf(baseline);
    const others = written.get(text) ?? [];
    if (!holds(window, middle)) return;
    if (others.some((other) => repeats(other, middle))) return;
    const spot = sides.map((up) => shifted(baseline, up)).find(isFree);
    if (!spot) return;
    const [a, b] = spot;
    for (const shape of octagonsAlong(a, b, reach + AIR)) taken.add({ shape });
    written.set(text, [...others, middle]);
    captions.push({
      text,
      box: boxAt(middleOf(spot), { width, height: lettering.lineHeight }),
      isBold: false,
      anchor: 'center',
      turn: Math.round((Math.atan2(b.y - a.y, b.x - a.x) * 180) / Math.PI),
    });
  }

  const onGrid = scaledBox(window, 1 / scale);
  for (const { road, roadClass, outlines } of roads) {
    if (scale < ROAD_LOOKS[roadClass].namedFrom) continue;
    const near = outlines.filter(({ box }) => boxesMeet(onGrid, box));
    const text = near.length > 0 && nameOf(road, language);
    if (!text) continue;
    const width = textWidth(text) * lettering.fontSize;
    for (const { points } of near) {
      const line = points.map((point) => scaled(point, scale));
      for (const baseline of baselinesOn(line, width)) {
        write(text, width, baseline);
      }
    }
  }
  return captions;
}
