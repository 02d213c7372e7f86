import type { Box } from './geometry';
import type { Scene } from './scene';

/** The land under a diagram that is to scale, where a rider may roam between stations. */
export interface Terrain {
  /** In grid units. */
  readonly bounds: Box;
  /** The closest zoom, in pixels per grid unit. */
  readonly closest: number;
  /** Adds what lies in a window of the scene. */
  readonly under: (scene: Scene, window: Box) => Scene;
}
