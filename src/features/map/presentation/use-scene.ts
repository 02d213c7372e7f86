import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLanguage } from '@/core/i18n/use-language';

import { clamp } from '../domain/camera';
import type { Diagram } from '../domain/diagram';
import { networkScene } from '../domain/network-scene';
import type { Scene } from '../domain/scene';
import type { Terrain } from '../domain/terrain';
import type { Windows } from '../domain/window';

export interface SceneLook {
  readonly diagram: Diagram;
  readonly featuredIds?: readonly string[];
  readonly terrain?: Terrain;
  /** Adds to the scene. A new function places no name again. */
  readonly decorate?: (scene: Scene) => Scene;
}

/** Names follow the rider's text size, up to double. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, 2);
}

export function useScene(
  { diagram, featuredIds, terrain, decorate }: SceneLook,
  scale: number,
  viewportWidth: number,
  windows: Windows,
): Scene {
  const language = useLanguage();
  const textScale = useTextScale();
  // With no terrain the scene is whole, so that a pan places no name again.
  const part = terrain && windows;
  const plain = useMemo(() => {
    const options = { scale, language, textScale, viewportWidth, featuredIds };
    if (!terrain || !part) return networkScene(diagram, options);
    const entrances = terrain.entrancesIn(scale, part.drawn);
    const near = { ...options, window: part.drawn, entrances };
    return terrain.under(networkScene(diagram, near), part.drawn, part.named);
  }, [
    diagram,
    scale,
    language,
    textScale,
    viewportWidth,
    featuredIds,
    terrain,
    part,
  ]);
  return decorate ? decorate(plain) : plain;
}
