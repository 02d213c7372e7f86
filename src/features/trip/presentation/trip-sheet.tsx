import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { RouteMap } from '@/features/map/presentation/route-map';
import { SheetOverMap } from '@/features/map/presentation/sheet-over-map';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { KeptTrip } from '../domain/kept-trip';
import { progressAt } from '../domain/progress';
import { TripResult } from './plan/trip-result';
import { TripUnderWay } from './under-way/trip-under-way';

interface Props {
  readonly advice: Advice;
  /** The trip under way, if this result is about it. */
  readonly trip: KeptTrip | null;
  readonly time: ServiceTime;
}

/** One sheet and one map for a trip, before it is started and after. */
export function TripSheet({ advice, trip, time }: Props): ReactNode {
  const bundle = useBundle();
  const sheet = useRef<ScrollView>(null);
  const progress = trip && progressAt(bundle, trip.legs, time);
  const position = progress?.leftStationId
    ? { stationId: progress.leftStationId, nextStationId: progress.stationId }
    : (progress ?? undefined);

  // Another trip opens on its answer. Scrolling forces a layout, which the first can skip.
  const showing = trip ? 'under way' : tripAddress(advice.link);
  const shown = useRef(showing);
  useLayoutEffect(() => {
    if (shown.current !== showing)
      sheet.current?.scrollTo({ y: 0, animated: false });
    shown.current = showing;
  }, [showing]);

  return (
    <SheetOverMap
      ref={sheet}
      map={
        <RouteMap legs={(trip ?? advice.journey).legs} position={position} />
      }
    >
      {trip ? (
        <TripUnderWay trip={trip} ends={advice.ends} time={time} />
      ) : (
        <TripResult advice={advice} sheet={sheet} />
      )}
    </SheetOverMap>
  );
}
