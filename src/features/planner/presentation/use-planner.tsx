import { router } from 'expo-router';
import {
  createContext,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { useProvided } from '@/core/use-provided';

import {
  stationEnd,
  type Side,
  type TripEnd,
  type TripEnds,
} from '../domain/trip-end';

type SetEnds = Dispatch<SetStateAction<TripEnds>>;

// Two contexts, so that screens which only fill the planner never re-render.
const EndsContext = createContext<TripEnds | null>(null);
const SetEndsContext = createContext<SetEnds | null>(null);

export function PlannerProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [ends, setEnds] = useState<TripEnds>({ from: null, to: null });
  return (
    <SetEndsContext value={setEnds}>
      <EndsContext value={ends}>{children}</EndsContext>
    </SetEndsContext>
  );
}

export function useTripEnds(): readonly [TripEnds, SetEnds] {
  return [useProvided(EndsContext), useProvided(SetEndsContext)];
}

/** Each opens the planner with one field filled in, keeping the other. */
interface Planner {
  planFrom(stationId: string): void;
  planTo(stationId: string): void;
  planToPlace(placeName: string, stationId: string, metres: number): void;
}

export function usePlanner(): Planner {
  const setEnds = useProvided(SetEndsContext);
  return useMemo(() => {
    const open = (side: Side, end: TripEnd): void => {
      setEnds((ends) => ({ ...ends, [side]: end }));
      if (router.canDismiss()) router.dismissTo('/plan');
      else router.navigate('/plan');
    };
    return {
      planFrom: (stationId) => open('from', stationEnd(stationId)),
      planTo: (stationId) => open('to', stationEnd(stationId)),
      planToPlace: (placeName, stationId, metres) =>
        open('to', { source: 'place', placeName, stationId, metres }),
    };
  }, [setEnds]);
}
