import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';

const open: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};
// Unlike `display: none`, this keeps the tab's layout and scroll position.
const closed: CSSProperties = { ...open, contentVisibility: 'hidden' };

/** A browser only covers a closed tab, where the keyboard could still go. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <div style={isFocused ? open : closed}>{children}</div>;
}
