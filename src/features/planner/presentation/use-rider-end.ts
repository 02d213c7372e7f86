import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useIsShown } from '@/core/navigation/use-is-shown';
import type { Fix } from '@/features/location/domain/fix';
import { useFix } from '@/features/location/presentation/use-fix';
import { nearestStation } from '@/features/network/domain/distance';
import { useBundle } from '@/features/network/presentation/use-bundle';

import {
  awaitsRider,
  filled,
  isBlank,
  SIDES,
  withRiderAt,
} from '../domain/trip-form';
import { useForm, useFormStore } from './use-trip-form';

/** True from the planner's opening until From has held something, so that Clear clears. */
function useIsFromUntouched(): boolean {
  const isShown = useIsShown();
  const isEmpty = useForm(({ from }) => isBlank(from));
  const [isTouched, setIsTouched] = useState(false);
  const isTouchedNow = isShown && (isTouched || !isEmpty);
  if (isTouched !== isTouchedNow) setIsTouched(isTouchedNow);
  return isShown && !isTouchedNow;
}

/**
 * Fills an empty From with where the rider stands, if they have allowed that
 * before, and keeps such an end at their nearest station. Gives their fix.
 */
export function useRiderEnd(): Fix | null {
  const { stations } = useBundle();
  const { edit, read } = useFormStore();
  const isUntouched = useIsFromUntouched();
  const fillsFrom = useForm((form) => isUntouched && awaitsRider(form));
  const hasRider = useForm((form) =>
    SIDES.some((side) => form[side].end?.kind === 'rider'),
  );
  const fix = useFix(fillsFrom || hasRider);
  const stationId = fix && nearestStation(stations, fix).station.id;
  useEffect(() => {
    if (!stationId) return;
    if (!fillsFrom) return edit((form) => withRiderAt(form, stationId));
    if (read().openSide === 'from') Keyboard.dismiss();
    edit((form) => filled(form, 'from', { kind: 'rider', stationId }));
  }, [stationId, fillsFrom, edit, read]);
  return fix;
}
