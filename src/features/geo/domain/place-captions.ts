import { grown, holds, scaled, type Box } from '@/features/map/domain/geometry';
import { octagonOfBox, type Occupancy } from '@/features/map/domain/occupancy';
import type { Caption } from '@/features/map/domain/place-labels';
import { textBlocks, type Lettering } from '@/features/map/domain/text-blocks';

import { boxAt } from './box-at';
import type { NamedPoint } from './city-diagram';

/** Below this scale a neighbourhood is smaller than its name. */
const NAMED_FROM = 2.5;
/** In pixels. Sparse names read as the ground under the stations. */
const SPACING = 16;

export interface CaptionSetting {
  readonly scale: number;
  readonly window: Box;
  readonly lettering: Lettering;
  /** Gains the room of each name that is placed. */
  readonly taken: Occupancy;
}

/** Writes each neighbourhood's name on it, where there is room. */
export function placeCaptions(
  neighbourhoods: readonly NamedPoint[],
  { scale, window, lettering, taken }: CaptionSetting,
): Caption[] {
  if (scale < NAMED_FROM) return [];
  return neighbourhoods.flatMap((area): Caption[] => {
    const middle = scaled(area, scale);
    if (!holds(window, middle)) return [];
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
}
