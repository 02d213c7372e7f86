import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashScreen } from './crash-screen';
import { sceneLayout } from './scene-layout';

export function AppStack(): ReactNode {
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        // From iOS 26 a swipe anywhere goes back, which would take the map's drags.
        fullScreenGestureEnabled: route.name === 'geo-map' ? false : undefined,
      })}
      screenLayout={sceneLayout}
    />
  );
}
