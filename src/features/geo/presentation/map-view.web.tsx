import type { ReactNode } from 'react';

import type { MapViewProps } from './map-view-props';
import { MarkerList } from './marker-list';

/** react-native-maps cannot even be imported in a browser. */
export function MapView(props: MapViewProps): ReactNode {
  return <MarkerList {...props} reason="web" />;
}
