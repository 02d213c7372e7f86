import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { ONLY_KEY, type RecordKind } from '@/core/domain/record-kind';
import {
  useChangeRecord,
  useRecords,
  useRecordStore,
} from '@/core/storage/use-records';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { timeOnDate } from '@/features/advice/domain/trip-time';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useCityNow } from '@/features/network/presentation/use-city-now';

import { countdownTo, SOON } from '../../domain/countdown';
import {
  couldBeAboard,
  fitsNetwork,
  isAbout,
  isOver,
  keptFrom,
  lastShownTripKind,
  tripUnderWayKind,
  type KeptTrip,
} from '../../domain/kept-trip';

interface Kept {
  readonly trip: KeptTrip | null;
  /** Now, as the trip's date counts it. */
  readonly time: ServiceTime;
  readonly isLoading: boolean;
}

function useKept(
  kind: RecordKind<KeptTrip>,
  isLive: (trip: KeptTrip, time: ServiceTime) => boolean,
): Kept {
  const bundle = useBundle();
  const now = useCityNow();
  const { items, status } = useRecords(kind);
  const stored = items.at(0);
  const time = stored ? timeOnDate(stored.date, now) : now.time;
  const trip =
    stored && isLive(stored, time) && fitsNetwork(bundle, stored)
      ? stored
      : null;
  return { trip, time, isLoading: status === 'loading' };
}

export function useTripUnderWay(): Kept {
  return useKept(tripUnderWayKind, (trip, time) => !isOver(trip, time));
}

/** A journey that was shown, and has left without being started. */
export function useTripPerhapsBoarded(): KeptTrip | null {
  return useKept(lastShownTripKind, couldBeAboard).trip;
}

interface TripKeeping {
  /** Starts a trip, in place of any other, or stores a correction of it. */
  keep(trip: KeptTrip): void;
  end(): void;
  forgetShown(): void;
}

export function useTripKeeping(): TripKeeping {
  const changeUnderWay = useChangeRecord(tripUnderWayKind);
  const changeShown = useChangeRecord(lastShownTripKind);
  const forgetShown = (): void => void changeShown(ONLY_KEY, () => undefined);
  return {
    keep: (trip) => void changeUnderWay(ONLY_KEY, () => trip).map(forgetShown),
    end: () => void changeUnderWay(ONLY_KEY, () => undefined),
    forgetShown,
  };
}

/** Remembers a journey that is about to leave, unless the one before is still in question. */
export function useRememberShown(advice: Advice): void {
  const store = useRecordStore(lastShownTripKind);
  const now = useCityNow();
  const countdown = countdownTo(advice);
  // A result drawn ahead, or left under another screen, has not been seen.
  const isDue =
    useIsFocused() && countdown.kind === 'ahead' && countdown.wait <= SOON;
  const hasQuestion = useTripPerhapsBoarded() !== null;
  const remember = useEffectEvent(() => {
    const isInQuestion = (stored: KeptTrip): boolean =>
      isAbout(stored, advice.link) &&
      couldBeAboard(stored, timeOnDate(stored.date, now));
    // The rider asked for nothing, so a failure here is not theirs to hear of.
    void store.change(ONLY_KEY, (stored) =>
      stored && isInQuestion(stored) ? stored : (keptFrom(advice) ?? stored),
    );
  });
  const shown = `${tripAddress(advice.link)} ${advice.journey.depart} ${advice.journey.arrive}`;
  useEffect(() => {
    if (isDue) remember();
  }, [isDue, shown, hasQuestion]);
}
