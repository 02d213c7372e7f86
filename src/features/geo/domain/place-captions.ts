import type { Language } from '@/core/domain/language';
import {
  grown,
  holds,
  scaled,
  scaledBox,
  type Box,
} from '@/features/map/domain/geometry';
import { octagonOfBox, type Occupancy } from '@/features/map/domain/occupancy';
import type { Caption } from '@/features/map/domain/place-labels';
import { textBlocks, type Lettering } from '@/features/map/domain/text-blocks';
import { placeNameIn } from '@/features/network/domain/place-name';

import { boxAt } from './box-at';
import type { PlacedArea } from './city-diagram';

/** Below this scale a neighbourhood is smaller than its name. */
const NAMED_FROM = 2.5;
/** In pixels. Sparse names read as the ground under the stations. */
const SPACING = 16;

export interface CaptionSetting {
  readonly scale: number;
  readonly window: Box;
  readonly language: Language;
  readonly lettering: Lettering;
  /** Gains the room of each name that is placed. */
  readonly taken: Occupancy;
}

/** Writes each neighbourhood's name on it, where there is room. */
export function placeCaptions(
  neighbourhoods: readonly PlacedArea[],
  { scale, window, language, lettering, taken }: CaptionSetting,
): Caption[] {
  if (scale < NAMED_FROM) return [];
  const onGrid = scaledBox(window, 1 / scale);
  const inView = neighbourhoods.filter((area) => holds(onGrid, area));
  return inView.flatMap((area): Caption[] => {
    const middle = scaled(area, scale);
    const name = placeNameIn(language, area.place);
    for (const block of textBlocks(name, lettering)) {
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
