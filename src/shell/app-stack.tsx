import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashScreen } from './crash-screen';

export function AppStack(): ReactNode {
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false }}
    />
  );
}
