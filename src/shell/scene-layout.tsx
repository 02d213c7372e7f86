import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Scene } from './scene';

function FocusedScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isOnTop={useIsFocused()}>{children}</Scene>;
}

/** The `screenLayout` of the phones' stock navigators. */
export function sceneLayout(screen: { children: ReactNode }): ReactElement {
  return <FocusedScene>{screen.children}</FocusedScene>;
}
