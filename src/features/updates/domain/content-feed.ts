import { ResultAsync } from 'neverthrow';

import type { UpdateFailure } from './update-failure';

/** The static host. Each call gives a file's exact bytes, or rejects. */
export interface ContentFeed {
  fetchManifest(maxBytes: number): Promise<Uint8Array<ArrayBuffer>>;
  fetchBundle(
    bundleUrl: string,
    maxBytes: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
}

export class FeedError extends Error {
  constructor(readonly failure: UpdateFailure) {
    super(failure);
  }
}

/** Makes a failure a value. One that names no cause is a lost connection. */
export function askFeed<Reply>(
  request: () => Promise<Reply>,
): ResultAsync<Reply, UpdateFailure> {
  return ResultAsync.fromThrowable(request, (error) =>
    error instanceof FeedError ? error.failure : 'noConnection',
  )();
}
