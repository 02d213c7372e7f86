import type { QueryClient } from '@tanstack/react-query';
import { okAsync, type Result, type ResultAsync } from 'neverthrow';

import type { Bundle } from '@/features/network/domain/bundle';

import { askFeed, type ContentFeed } from '../domain/content-feed';
import type { Downloads } from '../domain/downloads';
import type { Manifest } from '../domain/manifest';
import type { UpdateFailure } from '../domain/update-failure';
import { refreshManifest } from './manifest-query';
import { activeBundleQuery } from './use-active-bundle';
import type { UpdateServices } from './use-update-services';

/** The bundle that was installed, or null if the active one is the newest. */
export type UpdateResult = Result<Bundle | null, UpdateFailure>;

interface Parts {
  readonly downloads: Downloads;
  readonly feed: ContentFeed;
  readonly queryClient: QueryClient;
  readonly services: UpdateServices;
}

/** Asks the feed, and makes a newer bundle the one that every screen shows. */
export async function runUpdate(
  { downloads, feed, queryClient, services }: Parts,
  onDownload: () => void,
): Promise<UpdateResult> {
  const query = activeBundleQuery(downloads);
  const active = await queryClient.ensureQueryData(query);

  const install = (manifest: Manifest): ResultAsync<Bundle, UpdateFailure> => {
    onDownload();
    return askFeed(services.loadFeedReader)
      .andThen((reader) => reader.fetchBundle(feed, manifest, services.sha256))
      .andThrough(downloads.install)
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
