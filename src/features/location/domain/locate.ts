import { err, type Result, type ResultAsync } from 'neverthrow';

import type { Position } from '@/features/network/domain/distance';

export type LocationFailure = 'denied' | 'noFix';

export interface LocationSource {
  /** Settles when the rider has answered every prompt, however long that takes. */
  askPermission(): ResultAsync<void, LocationFailure>;
  readPosition(): ResultAsync<Position, LocationFailure>;
}

/** A fix this new answers at once: a rider has walked no way since. */
export const RECENT_FIX_MS = 60_000;

const FIX_LIMIT_MS = 10_000;

/** Fails with `denied`, or `noFix` 10 seconds after permission is given. */
export function locate(
  source: LocationSource,
): PromiseLike<Result<Position, LocationFailure>> {
  return source.askPermission().then((permission) => {
    if (permission.isErr()) return err(permission.error);
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(err('noFix')), FIX_LIMIT_MS);
      void source.readPosition().then((fix) => {
        clearTimeout(timer);
        resolve(fix);
      });
    });
  });
}
