import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { onEachOpening } from '@/core/platform/on-each-opening';

import type { ContentFeed } from '../domain/content-feed';
import type { UpdateFailure } from '../domain/update-failure';
import { NoticeAnnouncer } from './notice-announcer';
import { runUpdate } from './run-update';
import { useDownloads } from './use-active-bundle';
import { useReportUpdate, type CheckKind } from './use-report-update';
import { useUpdateServices } from './use-update-services';

/** A phone may keep the app alive for days, so a good check lasts only this long. */
const RECHECK_AFTER_MS = 60 * 60_000;

interface Status {
  readonly phase: 'idle' | 'checking' | 'downloading';
  /** Why the last check failed, if it did. */
  readonly failure?: UpdateFailure;
}

interface Updates extends Status {
  checkNow(): void;
}

const UpdatesContext = createContext<Updates | null>(null);

/** Null in a build that has no update source. */
export function useUpdates(): Updates | null {
  return use(UpdatesContext);
}

interface Props {
  readonly children: ReactNode;
}

export function UpdatesProvider({ children }: Props): ReactNode {
  const { feed } = useUpdateServices();
  return feed ? <FeedUpdates feed={feed}>{children}</FeedUpdates> : children;
}

function FeedUpdates({
  feed,
  children,
}: Props & { feed: ContentFeed }): ReactNode {
  const services = useUpdateServices();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const downloads = useDownloads();
  // It starts busy, because the launch check is about to begin.
  const [status, setStatus] = useState<Status>({ phase: 'checking' });
  const isRunning = useRef(false);
  const nextSilentCheck = useRef(0);

  // The rider may change language while a check runs.
  const report = useReportUpdate();
  const latestReport = useRef(report);
  useEffect(() => {
    latestReport.current = report;
  });

  async function check(kind: CheckKind): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ phase: 'checking' });
    const result = await runUpdate(
      { downloads, feed, queryClient, services },
      () => setStatus({ phase: 'downloading' }),
    );
    isRunning.current = false;
    const failure = result.isErr() ? result.error : undefined;
    nextSilentCheck.current = failure
      ? 0
      : services.clock.now() + RECHECK_AFTER_MS;
    setStatus({ phase: 'idle', failure });
    // Each opening tries again after a failure, but need not repeat its banner.
    const isOldNews =
      kind === 'silent' && failure && failure === status.failure;
    if (!isOldNews) latestReport.current(result, kind);
  }

  const checkIfDue = useEffectEvent(() => {
    if (services.clock.now() >= nextSilentCheck.current) void check('silent');
  });

  useEffect(() => {
    if (isRestoring) return;
    const stopOpening = onEachOpening(() => checkIfDue());
    let wasOnline = true;
    const stopListening = services.connectivity.subscribe((isOnline) => {
      if (isOnline && !wasOnline) checkIfDue();
      wasOnline = isOnline;
    });
    return () => {
      stopOpening();
      stopListening();
    };
  }, [isRestoring, services]);

  return (
    <UpdatesContext value={{ ...status, checkNow: () => void check('manual') }}>
      {children}
      <NoticeAnnouncer />
    </UpdatesContext>
  );
}
