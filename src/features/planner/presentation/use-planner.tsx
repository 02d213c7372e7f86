import { router } from 'expo-router';
import { useMemo } from 'react';

import type { Side } from '@/features/advice/domain/trip-link';

import { filled, opened } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

export { PlannerProvider } from './use-trip-form';

/** Each opens the planner with one field filled in, keeping the other. */
interface Planner {
  /** A place comes with its nearest station. */
  planFrom(stationId: string, placeId?: string): void;
  planTo(stationId: string, placeId?: string): void;
}

export function usePlanner(): Planner {
  const { edit } = useFormStore();
  return useMemo(() => {
    const opener = (side: Side) => (stationId: string, placeId?: string) => {
      edit((form) => opened(filled(form, side, { stationId, placeId }), null));
      if (router.canDismiss()) router.dismissTo('/plan');
      else router.navigate('/plan');
    };
    return { planFrom: opener('from'), planTo: opener('to') };
  }, [edit]);
}
