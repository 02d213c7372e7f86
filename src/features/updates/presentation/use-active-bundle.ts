import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRecordStore } from '@/core/storage/use-records';
import type { Bundle } from '@/features/network/domain/bundle';

import { downloadPointerKind } from '../domain/download-pointer';
import { createDownloads, type Downloads } from '../domain/downloads';
import { useLateStreets } from './use-late-streets';
import { useUpdateServices } from './use-update-services';

export function useDownloads(): Downloads {
  const services = useUpdateServices();
  const pointers = useRecordStore(downloadPointerKind);
  return useMemo(
    () => createDownloads(services, pointers),
    [services, pointers],
  );
}

/** Its contents are too large for AsyncStorage, so only its pointer persists. */
export function activeBundleQuery(
  downloads: Downloads,
): UseQueryOptions<Bundle> {
  return queryOptions<Bundle>({
    queryKey: ['activeBundle'],
    queryFn: downloads.openActive,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Undefined until storage has said which bundle is active. */
export function useActiveBundle(): Bundle | undefined {
  return useLateStreets(useQuery(activeBundleQuery(useDownloads())).data);
}
