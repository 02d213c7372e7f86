import { router } from 'expo-router';

import type { End, TripEnds } from '@/features/advice/domain/end';

import { filled, opened, SIDES } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

export { PlannerProvider } from './use-trip-form';

/** Each opens the planner with the ends given filled in, keeping any other. */
interface Planner {
  planFrom(end: End): void;
  planTo(end: End): void;
  planTrip(ends: Partial<TripEnds>): void;
}

export function usePlanner(): Planner {
  const { edit } = useFormStore();
  function planTrip(ends: Partial<TripEnds>): void {
    edit((before) =>
      SIDES.reduce(
        (form, side) => (ends[side] ? filled(form, side, ends[side]) : form),
        opened(before, null),
      ),
    );
    if (router.canDismiss()) router.dismissTo('/plan');
    else router.navigate('/plan');
  }
  return {
    planFrom: (from) => planTrip({ from }),
    planTo: (to) => planTrip({ to }),
    planTrip,
  };
}
