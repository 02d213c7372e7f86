import type { Bundle } from '@/features/network/domain/bundle';
import type { ServiceNotice } from '@/features/updates/domain/manifest';

/** What the app would hold: a bundle, and the last manifest's notices. */
export interface Source {
  readonly bundle: Bundle;
  readonly notices: readonly ServiceNotice[];
}

/** Throws, naming the cause, when the question is wrong. */
export type Question = (source: Source, body: unknown) => object;
