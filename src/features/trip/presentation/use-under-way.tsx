import { createContext, use, useEffect, type ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { ONLY_KEY } from '@/core/domain/record-kind';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { timeOnDate } from '@/features/network/domain/night';
import { useToday } from '@/features/network/presentation/use-today';
import { useSetting } from '@/features/preferences/presentation/use-settings';
import { useFrequentChecks } from '@/features/updates/presentation/use-frequent-checks';

import { keptUp } from '../domain/keep-up';
import { positionAt, type Position } from '../domain/position';
import { isOver, type Trip } from '../domain/trip';
import { fitsNetwork, tripUnderWayKind } from '../domain/trip-record';
import { Buzzer } from './buzzer';

export interface UnderWay {
  readonly trip: Trip;
  /** The city's time now, as the trip's date counts it. */
  readonly time: ServiceTime;
  readonly position: Position;
}

const UnderWayContext = createContext<UnderWay | 'loading' | null>(null);

/** The one trip under way, as every screen shows it. */
export function useUnderWay(): UnderWay | 'loading' | null {
  return use(UnderWayContext);
}

/** Keeps the trip true to the news on whichever screen the rider is. */
export function UnderWayProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const store = useRecordStore(tripUnderWayKind);
  const { items, status } = useRecords(tripUnderWayKind);
  const disruptions = useDisruptions();
  const { city } = useToday();
  const isBuzzing = useSetting('buzzesBeforeStop');
  const { bundle } = disruptions;
  const stored = items.at(0);
  const time = stored ? timeOnDate(stored.date, city) : city.time;
  const trip =
    stored && fitsNetwork(bundle, stored) && !isOver(bundle, stored, time)
      ? keptUp(disruptions, stored, time)
      : null;
  const position = trip && positionAt(bundle, trip, time);
  const isTravelling = position !== null && position.kind !== 'arrived';
  useFrequentChecks(isTravelling);

  useEffect(() => {
    if (!trip || trip === stored) return;
    // If this fails, the next minute works the way on out again.
    void store.change(ONLY_KEY, (now) =>
      JSON.stringify(now) === JSON.stringify(stored) ? trip : now,
    );
  }, [store, stored, trip]);

  const underWay = trip && position && { trip, time, position };
  return (
    <UnderWayContext value={status === 'loading' ? status : underWay}>
      {children}
      {trip && isTravelling && isBuzzing && <Buzzer trip={trip} time={time} />}
    </UnderWayContext>
  );
}
