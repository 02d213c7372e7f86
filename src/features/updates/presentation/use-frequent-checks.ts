import { createContext, use, useEffect } from 'react';

/** Counts the parts of the app that want frequent checks, up or down by one. */
export const CountAskersContext = createContext<
  ((step: 1 | -1) => void) | null
>(null);

/** Has the feed asked every 3 minutes, in place of every 15, while it is wanted. */
export function useFrequentChecks(isWanted: boolean): void {
  const countAskers = use(CountAskersContext);
  useEffect(() => {
    if (!isWanted || !countAskers) return;
    countAskers(1);
    return () => countAskers(-1);
  }, [isWanted, countAskers]);
}
