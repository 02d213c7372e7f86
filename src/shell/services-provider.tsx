import type { ReactNode } from 'react';

import { ServicesContext } from '@/core/services';
import type { LocationSource } from '@/features/location/domain/locate';
import { LocationContext } from '@/features/location/presentation/use-location-source';
import {
  UpdateServicesContext,
  type UpdateServices,
} from '@/features/updates/presentation/use-update-services';

/** Everything that the app asks of the device or the outside world. */
export interface AppServices extends UpdateServices {
  readonly location: LocationSource;
}

interface Props {
  readonly services: AppServices;
  readonly children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <UpdateServicesContext value={services}>
        <LocationContext value={services.location}>{children}</LocationContext>
      </UpdateServicesContext>
    </ServicesContext>
  );
}
