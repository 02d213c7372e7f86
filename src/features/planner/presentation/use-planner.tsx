import { router } from 'expo-router';
import { useMemo } from 'react';

import type { End, Side } from '@/features/advice/domain/end';

import { filled, opened } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

export { PlannerProvider } from './use-trip-form';

/** Each opens the planner with one field filled in, keeping the other. */
interface Planner {
  planFrom(end: End): void;
  planTo(end: End): void;
}

export function usePlanner(): Planner {
  const { edit } = useFormStore();
  return useMemo(() => {
    const opener = (side: Side) => (end: End) => {
      edit((form) => opened(filled(form, side, end), null));
      if (router.canDismiss()) router.dismissTo('/plan');
      else router.navigate('/plan');
    };
    return { planFrom: opener('from'), planTo: opener('to') };
  }, [edit]);
}
