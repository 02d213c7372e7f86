import { createContext, use } from 'react';

export const ShownContext = createContext(true);

/** False on a screen that another covers, or in a tab that is not open. */
export function useIsShown(): boolean {
  return use(ShownContext);
}
