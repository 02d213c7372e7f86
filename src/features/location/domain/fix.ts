import type { Position } from '@/features/network/domain/distance';

/** Where the rider stands. It is held in memory alone, and never stored or sent. */
export interface Fix extends Position {
  readonly accuracyMetres: number;
}

/** Well under half the way between two stations. */
export const ACCURATE_ENOUGH_METRES = 200;

export function isApproximate({ accuracyMetres }: Fix): boolean {
  return accuracyMetres > ACCURATE_ENOUGH_METRES;
}
