import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ContentFeed } from '../domain/content-feed';
import type { UpdateFailure } from '../domain/update-failure';
import { runUpdate, type RefusedBundles } from './run-update';
import { useDownloads } from './use-active-bundle';
import { useReportUpdate, type CheckKind } from './use-report-update';
import { useUpdateServices } from './use-update-services';

export interface CheckStatus {
  readonly phase: 'idle' | 'checking' | 'downloading';
  /** When the last finished check began. */
  readonly startedAt?: number;
  /** Why the last check failed, if it did. */
  readonly failure?: UpdateFailure;
}

export interface Checks {
  readonly status: CheckStatus;
  run(kind: CheckKind): Promise<void>;
}

/** Runs one check at a time, and reports each. */
export function useChecks(feed: ContentFeed): Checks {
  const services = useUpdateServices();
  const queryClient = useQueryClient();
  const downloads = useDownloads();
  // It starts busy, because the launch check is about to begin.
  const [status, setStatus] = useState<CheckStatus>({ phase: 'checking' });
  const isRunning = useRef(false);
  const refusedBundles = useRef<RefusedBundles>(new Map());

  // The rider may change language while a check runs.
  const report = useReportUpdate();
  const latestReport = useRef(report);
  useEffect(() => {
    latestReport.current = report;
  });

  async function run(kind: CheckKind): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    const startedAt = services.clock.now();
    const enter = (phase: CheckStatus['phase']): void =>
      setStatus((last) => ({ phase, startedAt: last.startedAt }));
    const refused = refusedBundles.current;
    if (kind === 'manual') refused.clear();
    enter('checking');
    const result = await runUpdate(
      { downloads, feed, queryClient, refused, services },
      () => enter('downloading'),
    );
    isRunning.current = false;
    const failure = result.isErr() ? result.error : undefined;
    setStatus({ phase: 'idle', startedAt, failure });
    latestReport.current(result, kind);
  }

  return { status, run };
}
