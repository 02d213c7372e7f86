import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { useRecordStore } from '@/core/storage/use-records';
import type { Side } from '@/features/advice/domain/end';
import { storeEnds } from '@/features/advice/domain/stored-ends';
import { tripAddress } from '@/features/advice/domain/trip-link';
import type { TripTime } from '@/features/advice/domain/trip-time';
import type { Fix } from '@/features/location/domain/fix';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { recentTripsKind, withRecent } from '../domain/recent-trips';
import {
  isBlank,
  isReadyForText,
  opened,
  otherSide,
  settled,
  SIDES,
  tripBetween,
} from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

interface Planning {
  /** The rider has tried to go on with a time that is none. */
  readonly showsBadTime: boolean;
  plan(): void;
  /** The keyboard's Search key: plans, unless the other field is yet to be filled. */
  submit(side: Side): void;
}

/** `time` is null while the typed time is bad. */
export function usePlan(
  time: Partial<TripTime> | null,
  fix: Fix | null,
): Planning {
  const bundle = useBundle();
  const { edit, read } = useFormStore();
  const recents = useRecordStore(recentTripsKind);
  const [wasRefused, setWasRefused] = useState(false);
  if (wasRefused && time) setWasRefused(false);

  function plan(): void {
    edit((form) => settled(bundle, form, SIDES));
    if (!isReadyForText(read())) Keyboard.dismiss();
    const trip = tripBetween(bundle, read().from.end, read().to.end, fix);
    if (!time) return setWasRefused(true);
    if (!trip || trip === 'same') return;
    router.navigate(tripAddress({ ...trip, ...time }));
    // The rider did not ask for this write, so its failure is not put over a route.
    void recents.change(ONLY_KEY, (stored) =>
      withRecent(stored, storeEnds(bundle, trip)),
    );
  }

  function submit(side: Side): void {
    const next = otherSide(side);
    if (!isBlank(read()[next])) return plan();
    edit((form) => settled(bundle, form, [side]));
    edit((form) => opened(form, form.openSide ?? next));
    if (!isReadyForText(read())) Keyboard.dismiss();
  }

  return { showsBadTime: wasRefused, plan, submit };
}
