import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { useRecordStore } from '@/core/storage/use-records';
import type { Side } from '@/features/advice/domain/end';
import { storeEnds } from '@/features/advice/domain/stored-ends';
import { tripAddress } from '@/features/advice/domain/trip-link';
import type { TripTime } from '@/features/advice/domain/trip-time';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { recentTripsKind, withRecent } from '../domain/recent-trips';
import {
  isBlank,
  isReadyForText,
  opened,
  otherSide,
  settled,
  tripIn,
} from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

interface Planning {
  /** The rider has tried to go on with a time that is none. */
  readonly showsBadTime: boolean;
  plan(): void;
  /** The keyboard's Search key: plans, unless the other field is yet to be filled. */
  submit(side: Side): void;
}

/** `time` is null while the typed time is bad. The functions outlast its changes. */
export function usePlan(time: Partial<TripTime> | null): Planning {
  const bundle = useBundle();
  const { edit, read } = useFormStore();
  const recents = useRecordStore(recentTripsKind);
  const [wasRefused, setWasRefused] = useState(false);
  if (wasRefused && time) setWasRefused(false);
  const latestTime = useRef(time);
  useEffect(() => {
    latestTime.current = time;
  });

  const plan = useCallback(() => {
    edit((form) => settled(bundle, form, ['from', 'to']));
    if (!isReadyForText(read())) Keyboard.dismiss();
    const trip = tripIn(bundle, read());
    if (!latestTime.current) return setWasRefused(true);
    if (!trip) return;
    router.navigate(tripAddress({ ...trip, ...latestTime.current }));
    // The rider did not ask for this write, so its failure is not put over a route.
    void recents.change(ONLY_KEY, (stored) =>
      withRecent(stored, storeEnds(bundle, trip)),
    );
  }, [bundle, edit, read, recents]);

  const submit = useCallback(
    (side: Side) => {
      const next = otherSide(side);
      if (!isBlank(read()[next])) return plan();
      edit((form) => settled(bundle, form, [side]));
      edit((form) => opened(form, form.openSide ?? next));
      if (!isReadyForText(read())) Keyboard.dismiss();
    },
    [bundle, edit, read, plan],
  );

  return { showsBadTime: wasRefused, plan, submit };
}
