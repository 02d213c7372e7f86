import { err, ok, ResultAsync } from 'neverthrow';

import { RECENT_FIX_MS, type LocationSource } from '../domain/locate';

// expo-location's web side takes a fix of any age, and its permission request
// waits without limit for a first fix, so this asks the browser itself.

const PERMISSION_DENIED = 1;

const isDenial = (error: unknown): boolean =>
  (error as GeolocationPositionError).code === PERMISSION_DENIED;

const queryPermission = async (): Promise<PermissionStatus> =>
  navigator.permissions.query({ name: 'geolocation' });

export const deviceLocation: LocationSource = {
  // A browser starts the timeout once the rider has answered its prompt.
  askPermission: () =>
    ResultAsync.fromPromise(
      new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(resolve, reject, {
          timeout: 1,
        }),
      ),
      isDenial,
    )
      .map(() => undefined)
      .orElse((isDenied) => (isDenied ? err('denied' as const) : ok())),

  // Safari before 16 cannot say, and so is never read unasked.
  hasPermission: () =>
    queryPermission().then(
      ({ state }) => state === 'granted',
      () => false,
    ),

  watch(report) {
    const id = navigator.geolocation.watchPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy } }) =>
        report(ok({ lat, lng, accuracyMetres: accuracy })),
      // A watch outlives any other error, and may yet give a fix.
      (error) => isDenial(error) && report(err('denied')),
      { enableHighAccuracy: true, maximumAge: RECENT_FIX_MS },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
