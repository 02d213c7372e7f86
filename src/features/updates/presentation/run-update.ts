import type { QueryClient } from '@tanstack/react-query';
import { errAsync, okAsync, type Result, type ResultAsync } from 'neverthrow';

import type { Bundle } from '@/features/network/domain/bundle';

import { askFeed, type ContentFeed } from '../domain/content-feed';
import type { Downloads } from '../domain/downloads';
import type { SentManifest } from '../domain/manifest';
import { isFaultOfBundle, type UpdateFailure } from '../domain/update-failure';
import { refreshManifest, rereadManifest } from './manifest-query';
import { activeBundleQuery } from './use-active-bundle';
import type { UpdateServices } from './use-update-services';

/** The bundle that was installed, or null if the active one is the newest. */
export type UpdateResult = Result<Bundle | null, UpdateFailure>;

/** By checksum: the same bytes would be refused again, at a cost in data. */
export type RefusedBundles = Map<string, UpdateFailure>;

interface Parts {
  readonly downloads: Downloads;
  readonly feed: ContentFeed;
  readonly queryClient: QueryClient;
  readonly refused: RefusedBundles;
  readonly services: UpdateServices;
}

/** Asks the feed, and makes a newer bundle the one that every screen shows. */
export async function runUpdate(
  { downloads, feed, queryClient, refused, services }: Parts,
  onDownload: () => void,
): Promise<UpdateResult> {
  const query = activeBundleQuery(downloads);
  const active = await queryClient.ensureQueryData(query);
  await rereadManifest(queryClient, services.storage);

  const install = (
    manifest: SentManifest,
  ): ResultAsync<Bundle, UpdateFailure> => {
    const refusal = refused.get(manifest.checksum);
    if (refusal) return errAsync(refusal);
    onDownload();
    return askFeed(services.loadFeedReader)
      .andThen((reader) => reader.fetchBundle(feed, manifest, services.sha256))
      .orTee((failure) => {
        if (isFaultOfBundle(failure)) refused.set(manifest.checksum, failure);
      })
      .andThrough(downloads.install)
      .map(({ bundle }) => bundle)
      .andTee((bundle) => queryClient.setQueryData(query.queryKey, bundle));
  };

  return refreshManifest(queryClient, feed, services).andThen((manifest) => {
    const ahead = manifest.version - active.meta.version;
    if (ahead > 0) return install(manifest);
    return ahead === 0 && downloads.mayLackFields(active)
      ? install(manifest).map(() => null)
      : okAsync(null);
  });
}
