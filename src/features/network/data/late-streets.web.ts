import type { LateStreets } from '../domain/late-streets';

/** The streets are an eighth of the site, and its first screen draws none. */
export const lateStreets: LateStreets | undefined = {
  areNeededAtOnce: globalThis.location.pathname.includes('/geo-map'),
  load: async () => (await import('./street-file')).streetMap,
};
