import { Navigator } from 'expo-router';
import type { ReactNode } from 'react';

import { CrashScreen } from './crash-screen';
import { Scenes } from './scenes';

export function AppStack(): ReactNode {
  return (
    <Navigator unstable_screenErrorBoundary={CrashScreen}>
      <Scenes />
    </Navigator>
  );
}
