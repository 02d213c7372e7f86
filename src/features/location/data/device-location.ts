import {
  Accuracy,
  enableNetworkProviderAsync,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { err, ok, ResultAsync } from 'neverthrow';

import { RECENT_FIX_MS, type LocationSource } from '../domain/locate';

/** Well under half the way between two stations. */
const ACCURATE_ENOUGH_METRES = 200;

async function isAllowed(): Promise<boolean> {
  const { granted } = await requestForegroundPermissionsAsync();
  // Android's "turn on location" dialog. Declined, the satellites may still do.
  if (granted) await enableNetworkProviderAsync().catch(() => undefined);
  return granted;
}

const freshFix = (accuracy: Accuracy): Promise<LocationObject> =>
  getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });

async function quickestFix(): Promise<LocationObject> {
  const known = await getLastKnownPositionAsync({
    maxAge: RECENT_FIX_MS,
    requiredAccuracy: ACCURATE_ENOUGH_METRES,
  });
  // Indoors only masts and Wi-Fi answer in time; offline only satellites do.
  return known ?? Promise.any([Accuracy.Balanced, Accuracy.High].map(freshFix));
}

export const deviceLocation: LocationSource = {
  askPermission: () =>
    ResultAsync.fromPromise(isAllowed(), () => 'denied' as const).andThen(
      (granted) => (granted ? ok() : err('denied' as const)),
    ),

  readPosition: () =>
    ResultAsync.fromPromise(quickestFix(), () => 'noFix' as const).map(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
    ),
};
