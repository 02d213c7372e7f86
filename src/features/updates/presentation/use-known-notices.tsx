import { createContext, type ReactNode } from 'react';

import { useProvided } from '@/core/use-provided';

import type { ServiceNotice } from '../domain/manifest';
import { useManifestNotices } from './manifest-query';

const NoticesContext = createContext<readonly ServiceNotice[] | null>(null);

/** Watches the query once, for the many parts of each screen that ask. */
export function NoticesProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <NoticesContext value={useManifestNotices()}>{children}</NoticesContext>
  );
}

/** The notices of the last manifest that was read, whether or not in force. */
export function useKnownNotices(): readonly ServiceNotice[] {
  return useProvided(NoticesContext);
}
