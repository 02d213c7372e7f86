import type { ReactNode } from 'react';

import { RecordsProvider } from '@/core/storage/use-records';
import { BundleContext } from '@/features/network/presentation/use-bundle';
import { TimeZoneProvider } from '@/features/network/presentation/use-today';
import { PlannerProvider } from '@/features/planner/presentation/use-planner';
import { QueryProvider } from '@/features/updates/presentation/query-provider';
import { UpdatesProvider } from '@/features/updates/presentation/use-updates';

import { AppFrame } from './app-frame';
import { AppStack } from './app-stack';
import { ServicesProvider, type AppServices } from './services-provider';
import { useLaunch } from './use-launch';

// One element, so that a change of settings does not render every screen again.
const screens = (
  <UpdatesProvider>
    <TimeZoneProvider>
      <PlannerProvider>
        <AppStack />
      </PlannerProvider>
    </TimeZoneProvider>
  </UpdatesProvider>
);

function LaunchedApp(): ReactNode {
  const launch = useLaunch();
  if (!launch) return null;
  return (
    <AppFrame language={launch.language}>
      <BundleContext value={launch.bundle}>{screens}</BundleContext>
    </AppFrame>
  );
}

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <RecordsProvider>
        <QueryProvider>
          <LaunchedApp />
        </QueryProvider>
      </RecordsProvider>
    </ServicesProvider>
  );
}
