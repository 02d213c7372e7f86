import {
  grown,
  scaled,
  type Box,
  type Point,
} from '@/features/map/domain/geometry';
import { octagonOfBox } from '@/features/map/domain/occupancy';
import type { Caption } from '@/features/map/domain/place-labels';
import { occupancyOf, occupyDisc } from '@/features/map/domain/room';
import type { Scene } from '@/features/map/domain/scene';
import { textBlocks, type TextBlock } from '@/features/map/domain/text-blocks';

import type { NamedPoint } from './city-diagram';

/** Below this scale a neighbourhood is smaller than its name. */
const NAMED_FROM = 2.5;
/** In pixels. Sparse names read as the ground under the stations. */
const SPACING = 7;

function boxAt({ x, y }: Point, { width, height }: TextBlock): Box {
  const [left, top] = [x - width / 2, y - height / 2];
  return { left, top, right: left + width, bottom: top + height };
}

/** Writes each neighbourhood's name on it, where the network leaves room. */
export function withPlaceNames(
  scene: Scene,
  neighbourhoods: readonly NamedPoint[],
): Scene {
  const { scale, lettering } = scene;
  if (scale < NAMED_FROM) return scene;
  const taken = occupancyOf(scene.strokes, scene.dots);
  for (const badge of scene.badges) occupyDisc(taken, badge);
  for (const { box } of scene.labels) taken.add({ shape: octagonOfBox(box) });

  const captions = neighbourhoods.flatMap((area): Caption[] => {
    const middle = scaled(area, scale);
    for (const block of textBlocks(area.name, lettering)) {
      for (const lines of [0, -1, 1]) {
        const y = middle.y + lines * lettering.lineHeight;
        const box = boxAt({ x: middle.x, y }, block);
        if (taken.blocker(octagonOfBox(grown(box, 2)))) continue;
        taken.add({ shape: octagonOfBox(grown(box, SPACING)) });
        return [{ text: block.text, box, isBold: false, anchor: 'center' }];
      }
    }
    return [];
  });
  return { ...scene, captions };
}
