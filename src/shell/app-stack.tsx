import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashScreen } from './crash-screen';
import { Scene } from './scene';

function StackScene({ children }: { children: ReactNode }): ReactNode {
  return <Scene isOnTop={useIsFocused()}>{children}</Scene>;
}

export function AppStack(): ReactNode {
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take the map's drags.
        fullScreenGestureEnabled: route.name === 'geo-map' ? false : undefined,
      })}
      screenLayout={({ children }) => <StackScene>{children}</StackScene>}
    />
  );
}
