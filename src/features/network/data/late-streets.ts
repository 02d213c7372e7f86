import type { LateStreets } from '../domain/late-streets';

/** A phone has its streets in the bundle, since it downloads nothing to start. */
export const lateStreets: LateStreets | undefined = undefined;
