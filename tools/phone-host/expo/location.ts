import type { Machine } from '../machine';
import { emit } from './classes';
import { permission } from './permission';

const ACCURACY_METRES = 20;
const FIRST_FIX_MS = 300;

/** expo-location. It knows no last position until a watch has found one. */
export function location({ js, loop, device: { position } }: Machine): object {
  const answer = js.later(() => permission(position !== undefined));
  const watches = new Map<number, number>();
  let isFound = false;
  const fix = (): object => ({
    coords: {
      latitude: position?.lat,
      longitude: position?.lng,
      accuracy: ACCURACY_METRES,
    },
    timestamp: loop.date,
  });

  const module = {
    getForegroundPermissionsAsync: answer,
    requestForegroundPermissionsAsync: answer,
    enableNetworkProviderAsync: js.later(() => {}),
    getLastKnownPositionAsync: js.later(() => (isFound ? fix() : null)),
    watchPositionImplAsync: js.later((watchId: number) => {
      if (!position) throw new Error('Not authorized to use location services');
      const report = (): void => {
        isFound = true;
        const event = js.copy({ watchId, location: fix() });
        emit(module, 'Expo.locationChanged', event);
      };
      watches.set(watchId, js.after(FIRST_FIX_MS, report));
    }),
    removeWatchAsync: js.later((watchId: number) =>
      loop.cancel(watches.get(watchId) ?? 0),
    ),
  };
  return module;
}
