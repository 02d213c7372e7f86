import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLanguage } from '@/core/i18n/use-language';

import { clamp } from '../domain/camera';
import type { Diagram } from '../domain/diagram';
import { networkScene } from '../domain/network-scene';
import type { Scene } from '../domain/scene';

export interface SceneLook {
  readonly diagram: Diagram;
  readonly featuredIds?: readonly string[];
  /** Adds to the scene. A new function places no name again. */
  readonly decorate: (scene: Scene) => Scene;
}

/** Names follow the rider's text size, up to double. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, 2);
}

export function useScene(
  { diagram, featuredIds, decorate }: SceneLook,
  scale: number,
  viewportWidth: number,
): Scene {
  const language = useLanguage();
  const textScale = useTextScale();
  const plain = useMemo(
    () =>
      networkScene(diagram, {
        scale,
        language,
        textScale,
        viewportWidth,
        featuredIds,
      }),
    [diagram, scale, language, textScale, viewportWidth, featuredIds],
  );
  return useMemo(() => decorate(plain), [decorate, plain]);
}
