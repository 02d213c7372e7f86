import type { Language } from '@/core/domain/language';

import type { Diagram } from './diagram';
import { wholeMap } from './framing';
import type { Size } from './geometry';
import { networkScene } from './network-scene';
import type { Picture } from './scene';
import { windowShownBy } from './window';

/** The whole network fitted into a picture. */
export function networkPicture(
  diagram: Diagram,
  size: Size,
  language: Language,
  featuredIds: readonly string[],
): Picture {
  const area = { left: 0, top: 0, right: size.width, bottom: size.height };
  const camera = wholeMap(diagram, area);
  const { scale } = camera;
  const scene = networkScene(diagram, {
    scale,
    language,
    textScale: 1,
    viewportWidth: size.width,
    featuredIds,
  });
  return { scene, window: windowShownBy(camera, size) };
}
