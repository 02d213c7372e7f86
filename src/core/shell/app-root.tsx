import type { ReactNode } from 'react';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { BundleContext } from '@/features/network/presentation/use-bundle';
import { TimeZoneProvider } from '@/features/network/presentation/use-today';
import { PlannerProvider } from '@/features/planner/presentation/use-planner';

import { useFontsReady } from '../platform/use-fonts-ready';
import { ServicesContext, type Services } from '../services';
import { RecordsProvider } from '../storage/use-records';
import { AppFrame } from './app-frame';
import { AppStack } from './app-stack';

export function AppRoot({ services }: { services: Services }): ReactNode {
  if (!useFontsReady()) return null;
  return (
    <ServicesContext value={services}>
      <RecordsProvider>
        <AppFrame language={services.deviceLanguage}>
          <BundleContext value={shippedBundle}>
            <TimeZoneProvider>
              <PlannerProvider>
                <AppStack />
              </PlannerProvider>
            </TimeZoneProvider>
          </BundleContext>
        </AppFrame>
      </RecordsProvider>
    </ServicesContext>
  );
}
