import { err, ok, Result, ResultAsync } from 'neverthrow';

import type { Bundle } from '@/features/network/domain/bundle';
import { readBundleInSteps } from '@/features/network/domain/read-bundle';
import { runWithPauses } from '@/features/network/domain/steps';

import { askFeed, type ContentFeed } from './content-feed';
import type { Download, Sha256 } from './downloads';
import {
  manifestSchema,
  MAX_BUNDLE_BYTES,
  MAX_MANIFEST_BYTES,
  type SentManifest,
} from './manifest';
import type { UpdateFailure } from './update-failure';

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

const parseReply = Result.fromThrowable(
  (bytes: Uint8Array): unknown => JSON.parse(textOf(bytes)),
  (): UpdateFailure => 'notTheFeed',
);

/** Gives it back as it came, so that a later app finds what this one does not know. */
function checkManifest(json: unknown): Result<SentManifest, UpdateFailure> {
  const { success } = manifestSchema.safeParse(json);
  return success ? ok(json as SentManifest) : err('badManifest');
}

function checkBundle(text: string): ResultAsync<Bundle, UpdateFailure> {
  return new ResultAsync(runWithPauses(readBundleInSteps(text))).mapErr(
    ({ kind }) => (kind === 'newerFormat' ? kind : 'badBundle'),
  );
}

function fetchManifest(
  feed: ContentFeed,
): ResultAsync<SentManifest, UpdateFailure> {
  return askFeed(() => feed.fetchManifest(MAX_MANIFEST_BYTES))
    .andThen(parseReply)
    .andThen(checkManifest);
}

function fetchBundle(
  feed: ContentFeed,
  manifest: SentManifest,
  sha256: Sha256,
): ResultAsync<Download, UpdateFailure> {
  return askFeed(() => feed.fetchBundle(manifest.bundleUrl, MAX_BUNDLE_BYTES))
    .andThrough((bytes) =>
      ResultAsync.fromPromise(
        sha256(bytes),
        () => 'badChecksum' as const,
      ).andThen((checksum) =>
        checksum === manifest.checksum.toLowerCase()
          ? ok()
          : err('badChecksum' as const),
      ),
    )
    .map(textOf)
    .andThen((text) => checkBundle(text).map((bundle) => ({ bundle, text })))
    .andThrough(({ bundle }) =>
      bundle.meta.version === manifest.version
        ? ok()
        : err('badBundle' as const),
    );
}

/**
 * Everything that needs the schema library. The app imports only its type, and
 * gets it from `DownloadServices.loadFeedReader`, so that none of it runs at start-up.
 */
export const feedReader = {
  checkBundle,
  fetchManifest,
  fetchBundle,
};

export type FeedReader = typeof feedReader;
