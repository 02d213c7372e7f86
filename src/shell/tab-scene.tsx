import type { ReactNode } from 'react';

/** Phones detach a closed tab by themselves. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  return children;
}
