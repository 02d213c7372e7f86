import { err, ok, type Result, type ResultAsync } from 'neverthrow';

import { isApproximate, type Fix } from './fix';

export type LocationFailure = 'denied' | 'noFix';
export type Located = Result<Fix, LocationFailure>;

export interface LocationSource {
  /** Settles when the rider has answered every prompt, however long that takes. */
  askPermission(): ResultAsync<void, LocationFailure>;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Reports each fix, or that no more will come. Gives the way to stop. */
  watch(report: (located: Located) => void): () => void;
}

/** A fix this new answers at once: a rider has walked no way since. */
export const RECENT_FIX_MS = 30_000;

const FIX_LIMIT_MS = 10_000;

/** The first fix that is accurate enough, or else the best of 10 seconds. */
function bestFix(source: LocationSource): Promise<Located> {
  let answer: (located: Located) => void;
  const answered = new Promise<Located>((resolve) => (answer = resolve));
  let best: Fix | undefined;
  const end = (failure: LocationFailure): void =>
    answer(best ? ok(best) : err(failure));

  const timer = setTimeout(end, FIX_LIMIT_MS, 'noFix');
  const stop = source.watch((located) =>
    located.match((fix) => {
      if (!best || fix.accuracyMetres <= best.accuracyMetres) best = fix;
      if (!isApproximate(fix)) answer(ok(fix));
    }, end),
  );
  return answered.finally(() => {
    clearTimeout(timer);
    stop();
  });
}

/** Fails with `denied`, or `noFix` 10 seconds after permission is given. */
export async function locate(source: LocationSource): Promise<Located> {
  const permission = await source.askPermission();
  return permission.isErr() ? err(permission.error) : bestFix(source);
}

/** The same without a prompt: `denied` unless permission has been given. */
export async function locateUnasked(source: LocationSource): Promise<Located> {
  return (await source.hasPermission()) ? bestFix(source) : err('denied');
}
