import type { ReactNode } from 'react';

import { BackProvider } from '@/core/navigation/back';
import { RecordsProvider } from '@/core/storage/use-records';
import { BundleContext } from '@/features/network/presentation/use-bundle';
import { PlannerProvider } from '@/features/planner/presentation/use-planner';
import { UnderWayProvider } from '@/features/trip/presentation/use-under-way';
import { QueryProvider } from '@/features/updates/presentation/query-provider';
import { NoticesProvider } from '@/features/updates/presentation/use-known-notices';
import { UpdatesProvider } from '@/features/updates/presentation/use-updates';

import { AppFrame } from './app-frame';
import { AppStack } from './app-stack';
import { ServicesProvider, type AppServices } from './services-provider';
import { useLaunch } from './use-launch';
import { useWarmUp } from './use-warm-up';
import { WarmScreens } from './warm-screens';

// One element, so that a change of settings does not render every screen again.
const screens = (
  <UpdatesProvider>
    <UnderWayProvider>
      <PlannerProvider>
        <BackProvider>
          <AppStack />
          <WarmScreens />
        </BackProvider>
      </PlannerProvider>
    </UnderWayProvider>
  </UpdatesProvider>
);

function LaunchedApp(): ReactNode {
  const launch = useLaunch();
  useWarmUp(launch?.bundle);
  if (!launch) return null;
  return (
    <AppFrame language={launch.language} theme={launch.theme}>
      <BundleContext value={launch.bundle}>{screens}</BundleContext>
    </AppFrame>
  );
}

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <RecordsProvider>
        <QueryProvider>
          <NoticesProvider>
            <LaunchedApp />
          </NoticesProvider>
        </QueryProvider>
      </RecordsProvider>
    </ServicesProvider>
  );
}
