import { createContext, use, useReducer, type ReactNode } from 'react';

import { CHECK_EVERY_MS } from '../domain/check-schedule';
import type { ContentFeed } from '../domain/content-feed';
import { NoticeAnnouncer } from './notice-announcer';
import { useChecks, type CheckStatus } from './use-checks';
import { CountAskersContext } from './use-frequent-checks';
import { useSilentChecks } from './use-silent-checks';
import { useUpdateServices } from './use-update-services';

interface Updates extends CheckStatus {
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

const sum = (count: number, step: number): number => count + step;

function FeedUpdates({
  feed,
  children,
}: Props & { feed: ContentFeed }): ReactNode {
  const checks = useChecks(feed);
  const [askers, countAskers] = useReducer(sum, 0);
  useSilentChecks(checks, CHECK_EVERY_MS[askers > 0 ? 'frequent' : 'usual']);
  const checkNow = (): void => void checks.run('manual');

  return (
    <UpdatesContext value={{ ...checks.status, checkNow }}>
      <CountAskersContext value={countAskers}>{children}</CountAskersContext>
      <NoticeAnnouncer />
    </UpdatesContext>
  );
}
