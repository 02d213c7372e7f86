import { createContext } from 'react';

import type { Services } from '@/core/services';
import { useProvided } from '@/core/use-provided';
import type { LateStreets } from '@/features/network/domain/late-streets';

import type { ContentFeed } from '../domain/content-feed';
import type { DownloadServices } from '../domain/downloads';
import type { Notifier } from '../domain/notifier';

export interface UpdateServices extends Services, DownloadServices {
  /** When the data that was shipped in the app was published. */
  readonly bundledDataDate: string;
  /** Null in a build that has no update source. */
  readonly feed: ContentFeed | null;
  readonly lateStreets?: LateStreets;
  readonly notifier: Notifier;
}

export const UpdateServicesContext = createContext<UpdateServices | null>(null);

export function useUpdateServices(): UpdateServices {
  return useProvided(UpdateServicesContext);
}
