import {
  Accuracy,
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationSubscription,
} from 'expo-location';
import { err, ok, ResultAsync } from 'neverthrow';

import { ACCURATE_ENOUGH_METRES, type Fix } from '../domain/fix';
import {
  RECENT_FIX_MS,
  type Located,
  type LocationSource,
} from '../domain/locate';

/** High accuracy takes masts and Wi-Fi as well as satellites, whichever answer. */
const EVERY_FIX = {
  accuracy: Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

async function isAllowed(): Promise<boolean> {
  const { granted } = await requestForegroundPermissionsAsync();
  // Android's "turn on location" dialog. Declined, the satellites may still do.
  if (granted) await enableNetworkProviderAsync().catch(() => undefined);
  return granted;
}

/** iOS gives a negative accuracy to a position that is none. */
function fixOf({ coords }: LocationObject): Fix | null {
  const { latitude: lat, longitude: lng, accuracy } = coords;
  return accuracy !== null && accuracy >= 0
    ? { lat, lng, accuracyMetres: accuracy }
    : null;
}

/** iOS opens a watch with whatever it last had. Android's times may be the satellites'. */
function isFromCache({ timestamp }: LocationObject): boolean {
  return (
    process.env.EXPO_OS === 'ios' && Date.now() - timestamp > RECENT_FIX_MS
  );
}

async function startWatch(
  report: (located: Located) => void,
): Promise<LocationSubscription | void> {
  const known = await getLastKnownPositionAsync({
    maxAge: RECENT_FIX_MS,
    requiredAccuracy: ACCURATE_ENOUGH_METRES,
  });
  const knownFix = known && fixOf(known);
  if (knownFix) return report(ok(knownFix));
  return watchPositionAsync(EVERY_FIX, (location) => {
    const fix = fixOf(location);
    if (fix && !isFromCache(location)) report(ok(fix));
  });
}

export const deviceLocation: LocationSource = {
  askPermission: () =>
    ResultAsync.fromPromise(isAllowed(), () => 'denied' as const).andThen(
      (granted) => (granted ? ok() : err('denied' as const)),
    ),

  hasPermission: () =>
    getForegroundPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    ),

  watch(report) {
    const started = startWatch(report).catch(() => report(err('noFix')));
    return () => void started.then((watch) => watch?.remove());
  },
};
