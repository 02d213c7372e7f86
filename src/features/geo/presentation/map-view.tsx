import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type * as GoogleMapModule from './google-map';
import type { MapViewProps } from './map-view-props';
import { MarkerList } from './marker-list';

/** Google's map, or its markers as a list: without a key the SDK would crash. */
export function MapView(props: MapViewProps): ReactNode {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS];
  if (hasKey !== true) return <MarkerList {...props} reason="noKey" />;
  // Importing the library starts its native module, so wait until it is needed.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { GoogleMap } = require('./google-map') as typeof GoogleMapModule;
  return <GoogleMap {...props} />;
}
