import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  type PersistQueryClientOptions,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { ResultAsync } from 'neverthrow';

import type { KeyValueStore } from '@/core/storage/key-value-store';

import { askFeed, FeedError, type ContentFeed } from '../domain/content-feed';
import type { SentManifest, ServiceNotice } from '../domain/manifest';
import { isOlder } from '../domain/manifest-order';
import { isWholeNotice, noticesIn } from '../domain/service-notices';
import type { UpdateFailure } from '../domain/update-failure';
import type { UpdateServices } from './use-update-services';

const MANIFEST = 'manifest';
const CACHE_FORMAT = '1';

/** A damaged cache reads as an empty one, which the next check fills. */
function readCache(text: string): PersistedClient {
  try {
    const cache: PersistedClient = JSON.parse(text);
    const [query] = cache.clientState.queries;
    const manifest = query.state.data as SentManifest;
    if (manifest.version > 0 && noticesIn(manifest).every(isWholeNotice)) {
      return { ...cache, clientState: { mutations: [], queries: [query] } };
    }
  } catch {}
  const clientState = { mutations: [], queries: [] };
  return { timestamp: Date.now(), buster: CACHE_FORMAT, clientState };
}

/** Keeps the last manifest on the device, as it came, so that its notices act offline. */
export function manifestPersistence(
  storage: KeyValueStore,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    buster: CACHE_FORMAT,
    // Each notice carries its own end, so the cache needs none.
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      storage,
      key: 'query-cache',
      throttleTime: 0,
      deserialize: readCache,
    }),
    dehydrateOptions: {
      // The default drops a query whose last try failed, and the notices with it.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === MANIFEST && state.data !== undefined,
    },
  };
}

/** Another browser tab may have stored a later one, which this must not write over. */
export async function rereadManifest(
  queryClient: QueryClient,
  storage: KeyValueStore,
): Promise<void> {
  const options = { queryClient, ...manifestPersistence(storage) };
  // If it cannot be read, the one in memory stands.
  await persistQueryClientRestore(options).catch(() => {});
}

/** Gives the feed's manifest, or the one held if that is the later. */
export function refreshManifest(
  queryClient: QueryClient,
  feed: ContentFeed,
  { clock, loadFeedReader }: UpdateServices,
): ResultAsync<SentManifest, UpdateFailure> {
  const held = queryClient.getQueryData<SentManifest>([MANIFEST]);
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
            (sent) => (held && isOlder(sent, held, clock.now()) ? held : sent),
            (failure) => {
              throw new FeedError(failure);
            },
          ),
    }),
  );
}

export function useManifestNotices(): readonly ServiceNotice[] {
  const { data } = useQuery<SentManifest>({
    queryKey: [MANIFEST],
    queryFn: skipToken,
  });
  return noticesIn(data);
}
