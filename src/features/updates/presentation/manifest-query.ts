import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { ResultAsync } from 'neverthrow';

import { askFeed, FeedError, type ContentFeed } from '../domain/content-feed';
import type { Manifest, ServiceNotice } from '../domain/manifest';
import type { UpdateFailure } from '../domain/update-failure';
import type { UpdateServices } from './use-update-services';

const MANIFEST = 'manifest';
const CACHE_FORMAT = '1';
const NO_NOTICES: readonly ServiceNotice[] = [];

/** A damaged cache reads as an empty one, which the next check fills. */
async function readCache(
  text: string,
  { loadFeedReader }: UpdateServices,
): Promise<PersistedClient> {
  try {
    const cache: PersistedClient = JSON.parse(text);
    const [query] = cache.clientState.queries;
    const { checkManifest } = await loadFeedReader();
    const data = checkManifest(query.state.data)._unsafeUnwrap();
    const queries = [{ ...query, state: { ...query.state, data } }];
    return { ...cache, clientState: { mutations: [], queries } };
  } catch {
    const clientState = { mutations: [], queries: [] };
    return { timestamp: Date.now(), buster: CACHE_FORMAT, clientState };
  }
}

/** Restores the last manifest, then saves each new one until it is stopped. */
export function persistManifest(
  queryClient: QueryClient,
  services: UpdateServices,
): { restored: Promise<void>; stop: () => void } {
  const [stop, restored] = persistQueryClient({
    queryClient,
    buster: CACHE_FORMAT,
    // Each notice carries its own end, so the cache needs none.
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage: services.storage,
      key: 'query-cache',
      throttleTime: 0,
      deserialize: (text) => readCache(text, services),
    }),
    dehydrateOptions: {
      // The default drops a query whose last try failed, and the notices with it.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === MANIFEST && state.data !== undefined,
    },
  });
  return { restored: restored.catch(() => {}), stop };
}

export function refreshManifest(
  queryClient: QueryClient,
  feed: ContentFeed,
  { loadFeedReader }: UpdateServices,
): ResultAsync<Manifest, UpdateFailure> {
  // After the clock is put back, a cached manifest would pass for a fresh one.
  void queryClient.invalidateQueries({
    queryKey: [MANIFEST],
    refetchType: 'none',
  });
  return askFeed(() =>
    queryClient.fetchQuery({
      queryKey: [MANIFEST],
      // The cache would keep an Err as a success, so a failure crosses it thrown.
      queryFn: () =>
        askFeed(loadFeedReader)
          .andThen((reader) => reader.fetchManifest(feed))
          .match(
            (manifest) => manifest,
            (failure) => {
              throw new FeedError(failure);
            },
          ),
    }),
  );
}

/** The notices of the last manifest that was read, whether or not in force. */
export function useKnownNotices(): readonly ServiceNotice[] {
  const { data } = useQuery<Manifest>({
    queryKey: [MANIFEST],
    queryFn: skipToken,
  });
  return data?.notices ?? NO_NOTICES;
}
