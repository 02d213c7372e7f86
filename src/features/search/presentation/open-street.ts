import { router } from 'expo-router';

import type { Street } from '@/features/network/domain/streets';

/** The planner's field that a point chosen on the map will fill. */
export type Choosing = 'from' | 'to';

export function openStreetMap({ id }: Street, choose?: Choosing): void {
  router.navigate({
    pathname: '/geo-map',
    params: { street: id, ...(choose && { choose }) },
  });
}
