import { err, ok, ResultAsync } from 'neverthrow';

import {
  RECENT_FIX_MS,
  type LocationFailure,
  type LocationSource,
} from '../domain/locate';

// expo-location's web side takes a fix of any age, and its permission request
// waits without limit for a first fix, so this asks the browser itself.

const PERMISSION_DENIED = 1;

function requestFix(
  options: PositionOptions,
): ResultAsync<GeolocationPosition, LocationFailure> {
  return ResultAsync.fromPromise(
    new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, options),
    ),
    (error) =>
      (error as GeolocationPositionError).code === PERMISSION_DENIED
        ? 'denied'
        : 'noFix',
  );
}

export const deviceLocation: LocationSource = {
  // A browser starts the timeout once the rider has answered its prompt.
  askPermission: () =>
    requestFix({ timeout: 1 })
      .map(() => undefined)
      .orElse((failure) => (failure === 'denied' ? err(failure) : ok())),

  readPosition: () =>
    requestFix({ enableHighAccuracy: true, maximumAge: RECENT_FIX_MS }).map(
      ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
    ),
};
