import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { err, ok, ResultAsync } from 'neverthrow';

import type { LocationSource } from '../domain/locate';

export const deviceLocation: LocationSource = {
  askPermission: () =>
    ResultAsync.fromPromise(
      requestForegroundPermissionsAsync(),
      () => 'denied' as const,
    ).andThen(({ granted }) => (granted ? ok() : err('denied' as const))),

  readPosition: () =>
    ResultAsync.fromPromise(
      // Offline, only the satellite receiver gives a fix; this turns it on.
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      () => 'noFix' as const,
    ).map(({ coords }) => ({ lat: coords.latitude, lng: coords.longitude })),
};
