import type { Box, Point } from './geometry';
import type { Scene } from './scene';

/** The land under a diagram that is to scale, where a rider may roam between stations. */
export interface Terrain {
  /** In grid units. */
  readonly bounds: Box;
  /** The closest zoom, in pixels per grid unit. */
  readonly closest: number;
  /** In a window of the scene. Stations' names keep clear of them. */
  readonly entrancesIn: (scale: number, window: Box) => readonly Point[];
  /** Adds what lies in a window of the scene, and names what is in a smaller one. */
  readonly under: (scene: Scene, window: Box, named: Box) => Scene;
}
