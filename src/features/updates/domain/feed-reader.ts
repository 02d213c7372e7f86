import { err, ok, Result, ResultAsync } from 'neverthrow';

import type { Bundle } from '@/features/network/domain/bundle';
import { readBundle } from '@/features/network/domain/read-bundle';

import { askFeed, type ContentFeed } from './content-feed';
import type { Sha256 } from './downloads';
import {
  manifestSchema,
  MAX_BUNDLE_BYTES,
  MAX_MANIFEST_BYTES,
  type Manifest,
} from './manifest';
import type { UpdateFailure } from './update-failure';

const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

const parseReply = Result.fromThrowable(
  (bytes: Uint8Array): unknown => JSON.parse(textOf(bytes)),
  (): UpdateFailure => 'notTheFeed',
);

function checkManifest(json: unknown): Result<Manifest, UpdateFailure> {
  const parsed = manifestSchema.safeParse(json);
  return parsed.success ? ok(parsed.data) : err('badManifest');
}

function checkBundle(text: string): Result<Bundle, UpdateFailure> {
  return readBundle(text).mapErr(({ kind }) =>
    kind === 'newerFormat' ? kind : 'badBundle',
  );
}

function fetchManifest(
  feed: ContentFeed,
): ResultAsync<Manifest, UpdateFailure> {
  return askFeed(() => feed.fetchManifest(MAX_MANIFEST_BYTES))
    .andThen(parseReply)
    .andThen(checkManifest);
}

function fetchBundle(
  feed: ContentFeed,
  manifest: Manifest,
  sha256: Sha256,
): ResultAsync<Bundle, UpdateFailure> {
  return askFeed(() => feed.fetchBundle(manifest.bundleUrl, MAX_BUNDLE_BYTES))
    .andThrough((bytes) =>
      ResultAsync.fromPromise(
        sha256(bytes),
        () => 'badChecksum' as const,
      ).andThen((checksum) =>
        checksum === manifest.checksum ? ok() : err('badChecksum' as const),
      ),
    )
    .andThen((bytes) => checkBundle(textOf(bytes)))
    .andThrough(({ meta }) =>
      meta.version === manifest.version ? ok() : err('badBundle' as const),
    );
}

/**
 * Everything that needs the schema library. The app imports only its type, and
 * gets it from `DownloadServices.loadFeedReader`, so that none of it runs at start-up.
 */
export const feedReader = {
  checkManifest,
  checkBundle,
  fetchManifest,
  fetchBundle,
};

export type FeedReader = typeof feedReader;
