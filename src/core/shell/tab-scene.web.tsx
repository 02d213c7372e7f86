import { useIsFocused } from 'expo-router';
import { useDeferredValue, type CSSProperties, type ReactNode } from 'react';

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
  // Closing lags a frame, so a tab drawn ahead is laid out and a tap waits less.
  const wasFocused = useDeferredValue(isFocused, true);
  return <div style={isFocused || wasFocused ? open : closed}>{children}</div>;
}
