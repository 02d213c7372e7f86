import { useWindowDimensions } from 'react-native';

import { size } from '@/core/theme';

/** On a wide screen, what would cover the map docks beside it. */
export function useIsDocked(): boolean {
  return useWindowDimensions().width >= size.wideScreen;
}
