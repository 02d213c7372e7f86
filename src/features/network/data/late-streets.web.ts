import type { LateStreets } from '../domain/late-streets';
import { shippedBundle } from './shipped-bundle';

/**
 * The streets are an eighth of the site, and its first screen draws none. Where
 * the data has any, the build leaves their field in the bundle, with no value.
 */
export const lateStreets: LateStreets | undefined =
  'streetMap' in shippedBundle
    ? {
        areNeededAtOnce: globalThis.location.pathname.includes('/geo-map'),
        load: async () => (await import('./street-file')).streetMap,
      }
    : undefined;
