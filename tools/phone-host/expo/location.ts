import type { Machine } from '../machine';
import { permission } from './permission';

const ACCURACY_METRES = 20;

export function location({ js, loop, device: { position } }: Machine): object {
  const answer = js.later(() => permission(position !== undefined));
  const fix = js.later(() => {
    if (!position) throw new Error('Not authorized to use location services');
    const { lat: latitude, lng: longitude } = position;
    return {
      coords: { latitude, longitude, accuracy: ACCURACY_METRES },
      timestamp: loop.date,
    };
  });
  return {
    getForegroundPermissionsAsync: answer,
    requestForegroundPermissionsAsync: answer,
    enableNetworkProviderAsync: js.later(() => {}),
    getLastKnownPositionAsync: fix,
  };
}
