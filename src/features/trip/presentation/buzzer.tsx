import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Vibration } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { onEachOpening } from '@/core/platform/on-each-opening';

import { rideAboutToEnd } from '../domain/instruction';
import type { Trip } from '../domain/trip';

const AWAKE_TAG = 'trip under way';
/** Android reads it as waits and buzzes, iOS as waits and a browser as buzzes and waits: each gives three or more. */
const PATTERN = [400, 400, 400, 400, 400, 400];

/** Keeps the screen awake, and vibrates one stop before each getting off. */
export function Buzzer({
  trip,
  time,
}: {
  trip: Trip;
  time: ServiceTime;
}): null {
  useEffect(() => {
    // A browser may refuse, and drops its lock whenever the page is hidden.
    const keepAwake = (): void =>
      void activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);
    keepAwake();
    const stop = onEachOpening(keepAwake);
    return () => {
      stop();
      void deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
    };
  }, []);

  const stationId = rideAboutToEnd(trip, time)?.toStationId;
  useEffect(() => {
    if (stationId) Vibration.vibrate(PATTERN);
  }, [stationId]);
  return null;
}
