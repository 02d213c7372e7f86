import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { BackButton } from '@/core/widgets/back-button';
import type { Advice } from '@/features/advice/domain/advice';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { NetworkBackdrop } from '@/features/map/presentation/network-backdrop';
import { RouteMap } from '@/features/map/presentation/route-map';
import { SheetOverMap } from '@/features/map/presentation/sheet-over-map';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import {
  TellSomeone,
  TripActions,
} from '@/features/trip/presentation/trip-actions';
import { TripUnderWay } from '@/features/trip/presentation/trip-under-way';
import type { UnderWay } from '@/features/trip/presentation/use-under-way';

import { ResultActions, ShareResult, TripResult } from './trip-result';
import { legsOf } from './use-guide';

/** One sheet and one map for a trip, before it is started and after. */
export function TripSheet({ shown }: { shown: Advice | UnderWay }): ReactNode {
  const sheet = useRef<ScrollView>(null);
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const isDocked = useIsDocked();
  const isUnderWay = 'trip' in shown;
  const legs = isUnderWay ? shown.trip.legs : legsOf(shown);

  // Another journey, or the guide, opens at the top. Scrolling forces a layout, which the first can skip.
  const showing = isUnderWay
    ? JSON.stringify(shown.trip.start ?? null)
    : `${tripAddress(shown.link)} ${isGuideOpen}`;
  const showed = useRef(showing);
  useLayoutEffect(() => {
    if (showed.current !== showing)
      sheet.current?.scrollTo({ y: 0, animated: false });
    showed.current = showing;
  }, [showing]);

  return (
    <SheetOverMap
      ref={sheet}
      map={
        legs.length > 0 ? (
          <RouteMap
            legs={legs}
            position={isUnderWay ? shown.position : undefined}
          />
        ) : (
          isDocked && <NetworkBackdrop />
        )
      }
      controls={
        <>
          <BackButton />
          {isUnderWay ? (
            <TellSomeone {...shown} />
          ) : (
            <ShareResult advice={shown} />
          )}
        </>
      }
      foot={
        isUnderWay ? (
          <TripActions {...shown} />
        ) : (
          <ResultActions
            advice={shown}
            isGuideOpen={isGuideOpen}
            onGuide={() => setIsGuideOpen(!isGuideOpen)}
          />
        )
      }
    >
      {isUnderWay ? (
        <TripUnderWay {...shown} />
      ) : (
        <TripResult advice={shown} isGuideOpen={isGuideOpen} />
      )}
    </SheetOverMap>
  );
}
